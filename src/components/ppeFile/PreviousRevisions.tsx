import { useTranslation } from 'react-i18next';

import type { DeliveryRevision } from '../../domain/types';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/joinDetails';
import { Card, SectionHeader, Text } from '../ui';
import { DeliveredItemList } from './DeliveredItemList';
import { DisputeBanner } from './DisputeBanner';

interface PreviousRevisionsProps {
  /** Oldest first. */
  revisions: DeliveryRevision[];
  timeZone: string;
}

/** The content of a delivery before each edit, newest first. */
export function PreviousRevisions({ revisions, timeZone }: PreviousRevisionsProps) {
  const { t } = useTranslation('confirmation');
  const { formatTimestamp, formatTimestampDate } = useFormatters();
  if (revisions.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('revisions.title')} />
      {[...revisions].reverse().map(({ revision, deliveredAt, lines, ...edit }) => (
        <Card key={revision} testID="previous-revision">
          <Text variant="label" color="textSecondary">
            {joinDetails(
              t('revisions.name', { revision }),
              formatTimestampDate(deliveredAt, timeZone),
            )}
          </Text>
          <DeliveredItemList lines={lines} />
          <DisputeBanner
            disputeNote={edit.disputeNote}
            disputedAt={edit.disputedAt}
            timeZone={timeZone}
          />
          <Text variant="secondary" color="textSecondary">
            {t('revisions.editedBy', {
              name: edit.revisedBy.name,
              time: formatTimestamp(edit.revisedAt, timeZone),
            })}
          </Text>
        </Card>
      ))}
    </>
  );
}
