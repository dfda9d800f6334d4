import { useTranslation } from 'react-i18next';

import { DUE_TONES } from '../../components/ppe/dueTones';
import { Badge } from '../../components/ui';
import { getCertificateState } from '../../domain/catalog';
import type { PpeItem } from '../../domain/types';
import { selectDueContext, useAppSelector } from '../../store';

/** Marks an archived item or a certificate that needs attention, and otherwise renders nothing. */
export function PpeItemBadge({ item }: { item: PpeItem }) {
  const { t } = useTranslation('catalog');
  const { status, daysLeft } = getCertificateState(item, useAppSelector(selectDueContext));

  if (item.archived) {
    return <Badge icon="archive-outline" label={t('archived')} />;
  }
  if (status !== 'overdue' && status !== 'dueSoon') {
    return null;
  }
  return (
    <Badge
      tone={DUE_TONES[status]}
      icon="certificate-outline"
      label={
        status === 'overdue'
          ? t('certificate.expired')
          : t('certificate.expiresIn', { count: daysLeft })
      }
    />
  );
}
