import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { EmployeeDelivery } from '../../domain/dashboard';
import { countDaysBetween, getCalendarDate } from '../../domain/dates';
import { selectDueContext, useAppSelector } from '../../store';
import { formatItemLabel } from '../ppeFile/recordTexts';
import { Avatar, Badge, IconTile, ListRow, Text } from '../ui';

interface UnconfirmedDeliveryRowProps extends EmployeeDelivery {
  /** What the row's title names: the employee in a list of many, or the state in their own file. */
  heading: 'employee' | 'state';
}

/** A pending or disputed delivery with the days since it was delivered. It opens the detail. */
export function UnconfirmedDeliveryRow({
  employee,
  delivery,
  heading,
}: UnconfirmedDeliveryRowProps) {
  const { t } = useTranslation('confirmation');
  const { t: translatePpeFile } = useTranslation('ppeFile');
  const navigation = useNavigation();
  const { today, timeZone } = useAppSelector(selectDueContext);
  const dayCount = countDaysBetween(getCalendarDate(delivery.deliveredAt, timeZone), today);
  const isDisputed = delivery.confirmState === 'disputed';
  const state = isDisputed ? 'disputed' : 'pending';
  const tone = isDisputed ? 'warning' : 'neutral';
  const stateTile = <IconTile icon={isDisputed ? 'message-alert-outline' : 'draw'} tone={tone} />;
  const age = dayCount > 0 ? t('age.days', { count: dayCount }) : t('age.today');

  return (
    <ListRow
      testID={`${state}-delivery-row`}
      leading={heading === 'employee' ? <Avatar name={employee.name} /> : stateTile}
      title={heading === 'employee' ? employee.name : t(`card.${state}`)}
      subtitle={delivery.lines
        .map(line => formatItemLabel(translatePpeFile, line.itemName, line.quantity))
        .join(', ')}
      subtitleLineCount={2}
      badge={<Badge tone={tone} icon="clock-outline" label={age} />}
      onPress={() =>
        navigation.navigate('DeliveryDetail', { employeeId: employee.id, deliveryId: delivery.id })
      }
    >
      {isDisputed && (
        <Text variant="secondary" color="warning" numberOfLines={3}>
          {t('dispute.quote', { note: delivery.disputeNote })}
        </Text>
      )}
    </ListRow>
  );
}
