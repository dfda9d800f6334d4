import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/ui';
import type { PpeFile } from '../../../domain/types';
import { useFormatters } from '../../../hooks/useFormatters';
import { selectIsCompanyArchived, selectToday, useAppSelector } from '../../../store';
import { VoidStatusChangeSheet } from './VoidStatusChangeSheet';

/** Renders nothing when `file` has no scheduled status change. */
export function ScheduledChangeBanner({ file }: { file: PpeFile }) {
  const { t } = useTranslation(['status', 'common', 'domain']);
  const { formatShortDate } = useFormatters();
  const today = useAppSelector(selectToday);
  const isArchived = useAppSelector(selectIsCompanyArchived);
  const [cancelledChangeId, setCancelledChangeId] = useState<string>();
  const change = file.scheduledStatusChange;

  return (
    <>
      {change && (
        <Banner
          testID="scheduled-change"
          icon="calendar-clock"
          title={t('scheduled.title')}
          message={t('scheduled.message', {
            status: t(`domain:employeeStatus.${change.to}`),
            date: formatShortDate(change.effectiveDate, today),
          })}
          action={
            isArchived
              ? undefined
              : {
                  label: t('common:actions.cancel'),
                  isShort: true,
                  onPress: () => setCancelledChangeId(change.id),
                }
          }
        />
      )}
      {cancelledChangeId !== undefined && (
        <VoidStatusChangeSheet
          employee={file.employee}
          statusChangeId={cancelledChangeId}
          recordKind="scheduledChange"
          onClose={() => setCancelledChangeId(undefined)}
        />
      )}
    </>
  );
}
