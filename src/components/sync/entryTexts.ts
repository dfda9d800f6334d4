import type { TFunction } from 'i18next';

import type { QueueEntry } from '../../domain/queueEntry';

/** Returns the kind of `entry` as the user knows it. A delivery may only replace lines. */
export function getDisplayedKind(entry: QueueEntry) {
  return entry.kind === 'delivery' && entry.input.lines.every(line => line.replacedLine)
    ? 'replacement'
    : entry.kind;
}

export function getEntryTitle(t: TFunction<'sync'>, entry: QueueEntry): string {
  const isPriorRecord = entry.kind === 'delivery' && entry.input.confirmMethod === 'prior_record';
  return t(`entry.${isPriorRecord ? 'priorRecord' : getDisplayedKind(entry)}`, {
    name: entry.employeeName,
  });
}

function formatItems(t: TFunction<'sync'>, items: { itemName: string }[]): string | undefined {
  return items.length > 1 ? t('entry.itemCount', { count: items.length }) : items[0]?.itemName;
}

/** Returns what `entry` records, as the arguments of joinDetails. */
export function getEntryDetails(t: TFunction<'sync'>, entry: QueueEntry): (string | undefined)[] {
  switch (entry.kind) {
    case 'delivery':
      return [formatItems(t, entry.lines), entry.signatureFileName ? t('entry.signed') : undefined];
    case 'return':
      return [entry.line.itemName];
    case 'signature':
      return [formatItems(t, entry.items)];
    case 'employee':
      return [entry.employee.registrationNo, entry.employee.jobTitle];
  }
}
