import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { HistoryEntry } from '../../domain/history';
import type { Delivery, Employee } from '../../domain/types';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../styles';
import { joinDetails } from '../../utils/joinDetails';
import { Banner, Card, CardGroup, DetailRow, SectionHeader, Text } from '../ui';
import { DeliveryLineRow } from './DeliveryLineRow';
import { DisputeBanner } from './DisputeBanner';
import { PreviousRevisions } from './PreviousRevisions';
import { RecordBadge } from './RecordBadge';
import { RecordBanner } from './RecordBanner';
import { SignatureImage } from './SignatureImage';

/** Five decimal digits of a degree are about one meter. */
const COORDINATE_DIGIT_COUNT = 5;

interface DeliveryDetailProps extends Pick<HistoryEntry, 'unsentState' | 'signatureFileName'> {
  delivery: Delivery;
  employee: Pick<Employee, 'name' | 'registrationNo'>;
  timeZone: string;
}

/** The complete record of a delivery, as the children of a scrollable Screen. */
export function DeliveryDetail(props: DeliveryDetailProps) {
  const { delivery, employee, timeZone, unsentState } = props;
  const { t } = useTranslation(['ppeFile', 'common', 'confirmation', 'deliveries']);
  const { formatTimestamp, formatTimestampDate } = useFormatters();
  const { lines, lat, lng, voiding } = delivery;
  const isEffective = voiding === null && unsentState?.status !== 'failed';
  const isPriorRecord = delivery.confirmMethod === 'prior_record';
  // Nobody knows the time of day of a prior record.
  const formatDeliveredAt = isPriorRecord ? formatTimestampDate : formatTimestamp;
  const location =
    lat === null || lng === null
      ? t('locationNotCaptured')
      : [lat, lng].map(degrees => degrees.toFixed(COORDINATE_DIGIT_COUNT)).join(', ');

  return (
    <>
      <View style={styles.summary}>
        <View style={styles.summaryTexts}>
          <Text variant="subtitle">{employee.name}</Text>
          <Text variant="secondary" color="textSecondary">
            {formatDeliveredAt(delivery.deliveredAt, timeZone)}
          </Text>
        </View>
        <RecordBadge delivery={delivery} unsentState={unsentState} />
      </View>
      <RecordBanner voiding={voiding} unsentState={unsentState} timeZone={timeZone} />
      <DisputeBanner
        disputeNote={delivery.disputeNote}
        disputedAt={delivery.disputedAt}
        timeZone={timeZone}
      />
      {isPriorRecord && (
        <Banner tone="neutral" icon="history" message={t('deliveries:priorRecord.description')} />
      )}
      {delivery.isBeforeTermination && (
        <Banner
          tone="neutral"
          icon="account-clock-outline"
          title={t('confirmation:record.beforeTermination')}
          message={t('confirmation:record.beforeTerminationDetail')}
        />
      )}

      <SectionHeader
        title={t('delivery.items')}
        detail={t('common:itemCount', { count: lines.length })}
      />
      <CardGroup testID="delivery-lines">
        {lines.map(line => (
          <DeliveryLineRow key={line.id} {...{ line, timeZone, isEffective }} />
        ))}
      </CardGroup>

      {!isPriorRecord && (
        <>
          <SectionHeader title={t('delivery.confirmation')} />
          <ConfirmationCard {...props} />
        </>
      )}
      <PreviousRevisions revisions={delivery.previousRevisions} timeZone={timeZone} />

      <SectionHeader title={t('delivery.record')} />
      <CardGroup testID="delivery-record">
        <DetailRow label={t('field.registrationNo')} value={employee.registrationNo} />
        <DetailRow label={t('field.unit')} value={delivery.unitName} />
        <DetailRow label={t('field.jobTitle')} value={delivery.jobTitle} />
        <DetailRow label={t('field.recordedBy')} value={delivery.recordedBy.name} />
        <DetailRow
          label={t('field.recordedAt')}
          value={formatTimestamp(delivery.recordedAt, timeZone)}
        />
        {!isPriorRecord && <DetailRow label={t('field.location')} value={location} />}
      </CardGroup>
    </>
  );
}

function ConfirmationCard({
  delivery,
  employee,
  timeZone,
  signatureFileName,
}: DeliveryDetailProps) {
  const { t } = useTranslation(['ppeFile', 'confirmation']);
  const { formatTimestamp } = useFormatters();
  const { acknowledgement, confirmChannel, confirmedAt, confirmState, linkIssuedBy } = delivery;
  return (
    <Card>
      <View style={styles.paragraph}>
        <Text variant="caption" color="textSecondary">
          {t('delivery.acknowledgementVersion', { version: acknowledgement.version })}
        </Text>
        <Text variant="secondary">{acknowledgement.text}</Text>
      </View>
      {(confirmChannel === 'signature' || delivery.signatureFileUrl !== null) && (
        <SignatureImage
          delivery={delivery}
          employeeName={employee.name}
          signatureFileName={signatureFileName}
        />
      )}
      {confirmChannel !== null && confirmedAt !== null && (
        <View accessible>
          <Text variant="label" align="center">
            {t(`delivery.channel.${confirmChannel}`)}
          </Text>
          <Text variant="secondary" color="textSecondary" align="center">
            {joinDetails(employee.name, formatTimestamp(confirmedAt, timeZone))}
          </Text>
          {linkIssuedBy && (
            <Text variant="secondary" color="textSecondary" align="center">
              {t('confirmation:record.linkIssuedBy', { name: linkIssuedBy.name })}
            </Text>
          )}
        </View>
      )}
      {confirmState !== 'confirmed' && (
        <Banner tone="neutral" icon="clock-outline" message={t('delivery.awaitingConfirmation')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summaryTexts: { flex: 1 },
  paragraph: { gap: spacing.xs },
});
