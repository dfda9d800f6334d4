import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionTile, showToast } from '../../../components/ui';
import { getReturnableLines } from '../../../domain/employeeSummary';
import type { PpeFile, StatusChange } from '../../../domain/types';
import { selectDueContext, useAppSelector } from '../../../store';
import { ChangeStatusSheet } from './ChangeStatusSheet';
import { TerminationReturnSheet } from './TerminationReturnSheet';

/** Opens the Change status sheet, which after a termination leads to the returns. */
export function StatusTile({ file }: { file: PpeFile }) {
  const { t } = useTranslation('status');
  const dueContext = useAppSelector(selectDueContext);
  const [step, setStep] = useState<'status' | 'returns'>();
  const returnableLines = getReturnableLines(file, dueContext);
  const closeSheet = () => setStep(undefined);

  function finishStatusChange({ to, state }: StatusChange, message: string) {
    if (to === 'terminated' && state === 'applied' && returnableLines.length > 0) {
      // The next sheet states the result, because a toast would cover its button.
      setStep('returns');
    } else {
      showToast({ tone: 'success', message });
      closeSheet();
    }
  }

  return (
    <>
      <ActionTile
        label={t('tile')}
        icon="account-switch-outline"
        onPress={() => setStep('status')}
      />
      {step === 'status' && (
        <ChangeStatusSheet
          file={file}
          returnableLineCount={returnableLines.length}
          onSaved={finishStatusChange}
          onClose={closeSheet}
        />
      )}
      {step === 'returns' && (
        <TerminationReturnSheet
          employee={file.employee}
          lines={returnableLines}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
