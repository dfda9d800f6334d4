import { useTranslation } from 'react-i18next';

import { countDaysBetween } from '../../domain/dates';
import { getDocumentStatus } from '../../domain/documents';
import type { Document } from '../../domain/types';
import { selectDueContext, useAppSelector } from '../../store';
import { Badge } from '../ui';

/** Renders nothing for a document that needs no attention. */
export function DocumentStatusBadge(document: Pick<Document, 'archived' | 'expiryDate'>) {
  const { t } = useTranslation('documents');
  const context = useAppSelector(selectDueContext);
  const status = getDocumentStatus(document, context);
  if (status === 'archived' || status === 'expired') {
    return (
      <Badge label={t(`status.${status}`)} tone={status === 'expired' ? 'danger' : 'neutral'} />
    );
  }
  if (status === 'valid' || document.expiryDate === null) {
    return null;
  }
  const count = countDaysBetween(context.today, document.expiryDate);
  const label = count === 0 ? t('status.expiringToday') : t('status.expiring', { count });
  return <Badge label={label} tone="warning" />;
}
