import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Card, IconTile, Text } from '../../components/ui';
import { getCalendarDate } from '../../domain/dates';
import type { CalendarDate, Company, DeliveredItem, UnconfirmedDelivery } from '../../domain/types';
import { useFormatters } from '../../hooks/useFormatters';
import { borderWidths, createThemedStyles, radius, spacing } from '../../styles';
import { ConfirmationActions } from './ConfirmationActions';

interface PendingDeliveryCardProps {
  company: Company;
  delivery: UnconfirmedDelivery;
  today: CalendarDate;
}

/** Everything that the employee confirms: the items, their certificates and the acknowledgement. */
export function PendingDeliveryCard({ company, delivery, today }: PendingDeliveryCardProps) {
  const { t } = useTranslation('myPpe');
  const { formatShortDate } = useFormatters();
  const styles = useStyles();
  const date = getCalendarDate(delivery.deliveredAt, company.timeZone);

  return (
    <Card testID="pending-delivery" style={styles.card}>
      <View style={styles.heading}>
        <IconTile icon="package-variant-closed-check" />
        <View style={styles.headingTexts}>
          <Text role="heading" variant="heading">
            {t('pending.title')}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {t(date === today ? 'pending.deliveredToday' : 'pending.deliveredOn', {
              name: delivery.recordedBy.name,
              date: formatShortDate(date, today),
            })}
          </Text>
        </View>
      </View>
      {delivery.revision > 1 && <Banner icon="pencil-outline" message={t('pending.revised')} />}
      <View style={styles.items}>
        {delivery.lines.map(line => (
          <ItemRow key={line.id} line={line} />
        ))}
      </View>
      <Text variant="secondary" color="textSecondary">
        {delivery.acknowledgementText}
      </Text>
      <ConfirmationActions company={company} delivery={delivery} />
    </Card>
  );
}

function ItemRow({ line: { quantity, itemName, size, certificateNo } }: { line: DeliveredItem }) {
  const { t } = useTranslation(['myPpe', 'ppeFile']);
  const styles = useStyles();
  return (
    <View accessible style={styles.item}>
      <Text style={styles.itemName}>
        <Text variant="bodyStrong">{t('pending.quantity', { quantity })}</Text>{' '}
        {size === null ? itemName : t('pending.itemWithSize', { itemName, size })}
      </Text>
      {certificateNo !== '' && (
        <Text variant="secondary" color="textSecondary">
          {t('ppeFile:line.certificate', { certificateNo })}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: spacing.lg, borderWidth: borderWidths.thick, borderColor: colors.primary },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  headingTexts: { flex: 1 },
  items: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.tile,
    backgroundColor: colors.background,
  },
  item: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  itemName: { flexShrink: 1 },
}));
