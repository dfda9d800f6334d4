import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReturnDetailSheet } from '../../components/ppeFile/ReturnDetailSheet';
import { Button } from '../../components/ui';
import type { UnsentState } from '../../domain/history';
import type { Company, PpeReturn } from '../../domain/types';
import { useVoidReturnMutation } from '../../store/api';
import { VoidSheet } from './VoidSheet';
import { FailedEntryActions } from '../../components/sync/FailedEntryActions';
import { useFailedEntryActions } from '../../components/sync/useFailedEntryActions';
import { selectFailedEntry, useAppSelector } from '../../store';

interface ReturnRecordSheetsProps {
  company: Company;
  ppeReturn: PpeReturn;
  unsentState?: UnsentState;
  onClose: () => void;
}

/** The detail sheet of a return, which leads to the sheet that voids it. */
export function ReturnRecordSheets({ company, ...detailProps }: ReturnRecordSheetsProps) {
  const { ppeReturn, unsentState, onClose } = detailProps;
  const { t } = useTranslation('ppeFile');
  const [voidReturn] = useVoidReturnMutation();
  const [isVoidSheetOpen, setIsVoidSheetOpen] = useState(false);
  const canVoid = !company.archived && !unsentState && ppeReturn.voiding === null;
  const failedEntry = useAppSelector(state => selectFailedEntry(state, ppeReturn.id));
  const { handlers, sheet } = useFailedEntryActions();

  if (sheet) {
    return sheet;
  }
  if (isVoidSheetOpen) {
    return (
      <VoidSheet
        recordKind="return"
        onVoid={voidInput =>
          voidReturn({ companyId: company.id, returnId: ppeReturn.id, voidInput }).unwrap()
        }
        onClose={onClose}
      />
    );
  }
  return (
    <ReturnDetailSheet
      {...detailProps}
      timeZone={company.timeZone}
      footer={
        failedEntry ? (
          <FailedEntryActions entry={failedEntry} handlers={handlers} />
        ) : (
          canVoid && (
            <Button
              variant="dangerText"
              size="medium"
              icon="cancel"
              label={t('void.return.action')}
              onPress={() => setIsVoidSheetOpen(true)}
            />
          )
        )
      }
    />
  );
}
