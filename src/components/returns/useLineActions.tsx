import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LineInUse } from '../../domain/types';
import { selectPpeFile, useAppSelector, useAppStore } from '../../store';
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
  /** Null until the user has picked them. */
  lines: LineInUse[] | null;
}

/** Opens the Replace and Return sheets. Render `lineActionSheets` once in the calling screen. */
export function useLineActions() {
  const { t } = useTranslation(['returns', 'deliveries']);
  const store = useAppStore();
  const [action, setAction] = useState<LineAction | null>(null);
  const file = useAppSelector(state => action && selectPpeFile(state, action.employeeId));

  const openAction = useCallback(
    (kind: LineAction['kind'], { employeeId, lineId }: LineActionTarget) => {
      const { employee, linesInUse = [] } = selectPpeFile(store.getState(), employeeId) ?? {};
      const lines = linesInUse.filter(line => lineId === undefined || line.id === lineId);
      if (kind === 'replacement' && employee?.status === 'terminated') {
        showToast({ tone: 'danger', message: t('deliveries:terminated.title') });
      } else if (lines.length === 0) {
        showToast({ tone: 'info', message: t(lineId ? 'lineClosed' : 'nothingInUse') });
      } else {
        setAction({ kind, employeeId, lines: lines.length === 1 ? lines : null });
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

  function renderSheets() {
    if (!action || !file) {
      return null;
    }
    if (action.lines === null) {
      return (
        <LinePickerSheet
          title={t(`picker.${action.kind}`)}
          lines={file.linesInUse}
          onSelect={lines => setAction({ ...action, lines })}
          onClose={closeAction}
        />
      );
    }
    const ActionSheet = action.kind === 'replacement' ? ReplaceSheet : ReturnSheet;
    return <ActionSheet file={file} lines={action.lines} onClose={closeAction} />;
  }

  return { openReplacement, openReturn, lineActionSheets: renderSheets() };
}
