import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../../components/form';
import { Button, Sheet, showToast } from '../../../components/ui';
import { createLineClosing, getClosingFields, type LineClosing } from '../../../domain/lineClosing';
import type { Employee, LineInUse } from '../../../domain/types';
import { useClock } from '../../../hooks/useClock';
import { enqueueReturns, selectDueContext, useAppDispatch, useAppSelector } from '../../../store';
import { getFirstName } from '../../../utils/getFirstName';
import { TerminationReturnRow, type TerminationReturn } from './TerminationReturnRow';

interface TerminationReturnSheetProps {
  employee: Employee;
  lines: LineInUse[];
  onClose: () => void;
}

/** Returns the `lines` of a terminated employee in one step. It is open while it is mounted. */
export function TerminationReturnSheet({ employee, lines, onClose }: TerminationReturnSheetProps) {
  const { t } = useTranslation(['status', 'returns']);
  const dispatch = useAppDispatch();
  const clock = useClock();
  const dueContext = useAppSelector(selectDueContext);
  const [drafts, setDrafts] = useState<TerminationReturn[]>(() =>
    lines.map(line => ({ ...createLineClosing(line, 'terminated', dueContext), isIncluded: true })),
  );
  // The button stays pressable while the sheet animates out.
  const isSaved = useRef(false);
  const closings = drafts.filter(draft => draft.isIncluded);

  const createInput = (closing: LineClosing) => ({
    ...getClosingFields(closing),
    id: closing.returnId,
    returnedAt: clock.getTimestampForDate(null, closing.line.deliveredAt),
  });

  async function saveReturns() {
    if (isSaved.current) {
      return;
    }
    // Another device may have closed a line since the sheet opened.
    const inputs = closings
      .filter(closing => lines.some(line => line.id === closing.line.id))
      .map(createInput);
    try {
      await dispatch(enqueueReturns({ employeeId: employee.id, inputs }));
      isSaved.current = true;
      showToast({ tone: 'success', message: t('returns:return.saved', { count: inputs.length }) });
      onClose();
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <Sheet
      visible
      title={t('returns.title')}
      subtitle={t('returns.instruction', { name: getFirstName(employee.name) })}
      onClose={onClose}
      footer={
        <>
          {closings.length > 0 && (
            <Button
              label={t('returns:return.save', { count: closings.length })}
              onPress={saveReturns}
            />
          )}
          <Button variant="text" size="medium" label={t('returns.skip')} onPress={onClose} />
        </>
      }
    >
      {drafts.map(draft => (
        <TerminationReturnRow
          key={draft.returnId}
          draft={draft}
          onChange={changed => setDrafts(drafts.map(other => (other === draft ? changed : other)))}
        />
      ))}
    </Sheet>
  );
}
