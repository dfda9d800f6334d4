import { getLineDueStatus, type DueContext } from './dueState';
import { getOutstandingLines } from './employeeSummary';
import { isLineDue } from './lineClosing';
import { compareText } from './search';
import type {
  Alert,
  AlertCounts,
  AlertKind,
  AlertUrgency,
  CalendarDate,
  LineInUse,
  PpeFile,
  PpeItem,
} from './types';

const OPEN_STATE = { state: 'open', notifiedAt: null } as const;

function listReplacementAlerts(file: PpeFile, context: DueContext): Alert[] {
  const { id, name, status, companyId } = file.employee;
  return getOutstandingLines(file, context).flatMap(line => {
    const { ppeItemId, itemName, category, certificateNo, dueReplaceDate: dueDate } = line;
    if (dueDate === null || !isLineDue(line, context)) {
      return [];
    }
    const item = { ppeItemId, itemName, category, certificateNo };
    const employee = { id, name, status };
    return {
      ...OPEN_STATE,
      ...item,
      kind: 'replacement_due',
      id: line.id,
      refId: line.id,
      companyId,
      dueDate,
      employee,
    };
  });
}

function listCertificateAlerts(files: PpeFile[], items: PpeItem[], context: DueContext): Alert[] {
  return items.flatMap(({ id, name, category, certificateNo, certificateExpiry, companyId }) => {
    const limit = context.dueSoonLimitsByItemId.get(id) ?? context.dueSoonLimit;
    const hasItemInUse = (file: PpeFile) => file.linesInUse.some(line => line.ppeItemId === id);
    if (certificateExpiry === null || certificateExpiry > limit || !files.some(hasItemInUse)) {
      return [];
    }
    const item = { ppeItemId: id, itemName: name, category, certificateNo };
    return {
      ...OPEN_STATE,
      ...item,
      kind: 'certificate_expiry',
      id,
      refId: id,
      companyId,
      dueDate: certificateExpiry,
      employee: null,
    };
  });
}

/** Returns the alerts that the server would hold open for `files`, by due date, for offline use. */
export function deriveOpenAlerts(files: PpeFile[], items: PpeItem[], context: DueContext): Alert[] {
  return [
    ...listCertificateAlerts(files, items, context),
    ...files.flatMap(file => listReplacementAlerts(file, context)),
  ].sort((first, second) => compareText(first.dueDate, second.dueDate));
}

export interface AlertFilter {
  kind?: AlertKind;
  urgency?: AlertUrgency;
}

export function filterAlerts(
  alerts: Alert[],
  { kind, urgency }: AlertFilter,
  today: CalendarDate,
): Alert[] {
  return alerts.filter(
    alert =>
      (kind === undefined || alert.kind === kind) &&
      (urgency === undefined || urgency === (alert.dueDate < today ? 'overdue' : 'upcoming')),
  );
}

export function countAlerts(alerts: Alert[], today: CalendarDate): AlertCounts {
  const countKind = (kind: AlertKind) => ({
    overdue: filterAlerts(alerts, { kind, urgency: 'overdue' }, today).length,
    upcoming: filterAlerts(alerts, { kind, urgency: 'upcoming' }, today).length,
  });
  return {
    replacementDue: countKind('replacement_due'),
    certificateExpiry: countKind('certificate_expiry'),
    documentExpiry: countKind('document_expiry'),
  };
}

/** Removes from the server's `counts` the alerts of `closedLines`, which it still holds as open. */
export function subtractClosedLines(
  counts: AlertCounts,
  closedLines: LineInUse[],
  context: DueContext,
): AlertCounts {
  const statuses = closedLines.map(line => getLineDueStatus(line, context));
  const overdueCount = statuses.filter(status => status === 'overdue').length;
  const dueSoonCount = statuses.filter(status => status === 'dueSoon').length;
  return {
    ...counts,
    replacementDue: {
      overdue: Math.max(0, counts.replacementDue.overdue - overdueCount),
      upcoming: Math.max(0, counts.replacementDue.upcoming - dueSoonCount),
    },
  };
}
