import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DueContext } from '../../domain/dueState';
import { getOutstandingLines } from '../../domain/employeeSummary';
import type { LineInUse, PpeFile } from '../../domain/types';
import { selectDueContext, selectPpeFile, useAppSelector, useAppStore } from '../../store';
import { ConfirmationLinkSheet } from '../confirmation/ConfirmationLinkSheet';
import { useLinkOffer } from '../confirmation/useLinkOffer';
import { showToast } from '../ui';
import { LinePickerSheet } from './LinePickerSheet';
import { ReplaceSheet } from './ReplaceSheet';
import { ReturnSheet } from './ReturnSheet';

export interface LineActionTarget {
  employeeId: string;
  /** When omitted, the user picks among the employee's lines in use. */
  lineId?: string;
}

interface LineAction {
  kind: 'replacement' | 'return';
  employeeId: string;
  lines: LineInUse[];
  /** True while `lines` are the candidates from which the user picks. */
  isPicking: boolean;
}

function findTargetLines(file: PpeFile, lineId: string | undefined, context: DueContext) {
  return lineId === undefined
    ? getOutstandingLines(file, context)
    : file.linesInUse.filter(line => line.id === lineId);
}

/** Opens the Replace and Return sheets. Render `lineActionSheets` once in the calling screen. */
export function useLineActions() {
  const { t } = useTranslation(['returns', 'deliveries']);
  const store = useAppStore();
  const [action, setAction] = useState<LineAction | null>(null);
  const [linkTarget, setLinkTarget] = useState<{ employeeId: string; deliveryId: string }>();
  const shouldOfferLink = useLinkOffer();
  const file = useAppSelector(state => {
    const target = action ?? linkTarget;
    return target && selectPpeFile(state, target.employeeId);
  });

  const openAction = useCallback(
    (kind: LineAction['kind'], { employeeId, lineId }: LineActionTarget) => {
      const state = store.getState();
      const targetFile = selectPpeFile(state, employeeId);
      const lines = targetFile ? findTargetLines(targetFile, lineId, selectDueContext(state)) : [];
      if (kind === 'replacement' && targetFile?.employee.status === 'terminated') {
        showToast({ tone: 'danger', message: t('deliveries:terminated.title') });
      } else if (lines.length === 0) {
        showToast({ tone: 'info', message: t(lineId ? 'lineClosed' : 'nothingInUse') });
      } else {
        setAction({ kind, employeeId, lines, isPicking: lines.length > 1 });
      }
    },
    [store, t],
  );
  const openReplacement = useCallback(
    (target: LineActionTarget) => openAction('replacement', target),
    [openAction],
  );
  const openReturn = useCallback(
    (target: LineActionTarget) => openAction('return', target),
    [openAction],
  );
  const closeAction = useCallback(() => setAction(null), []);

  function finishOnlineRequest(employeeId: string, deliveryId: string) {
    closeAction();
    if (shouldOfferLink(employeeId)) {
      setLinkTarget({ employeeId, deliveryId });
    }
  }

  function renderSheets() {
    if (linkTarget && file) {
      return (
        <ConfirmationLinkSheet
          file={file}
          deliveryId={linkTarget.deliveryId}
          onClose={() => setLinkTarget(undefined)}
        />
      );
    }
    if (!action || !file) {
      return null;
    }
    if (action.isPicking) {
      return (
        <LinePickerSheet
          title={t(`picker.${action.kind}`)}
          lines={action.lines}
          onSelect={lines => setAction({ ...action, lines, isPicking: false })}
          onClose={closeAction}
        />
      );
    }
    const sheetProps = { file, lines: action.lines, onClose: closeAction };
    return action.kind === 'return' ? (
      <ReturnSheet {...sheetProps} />
    ) : (
      <ReplaceSheet
        {...sheetProps}
        onRequestSaved={deliveryId => finishOnlineRequest(action.employeeId, deliveryId)}
      />
    );
  }

  return { openReplacement, openReturn, lineActionSheets: renderSheets() };
}
