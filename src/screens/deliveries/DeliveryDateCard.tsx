import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationStatus } from '../../components/deliveries/LocationStatus';
import type { DeliveryLocation } from '../../components/deliveries/useDeliveryLocation';
import { CardGroup, DatePickerDialog, IconTile, ListRow } from '../../components/ui';
import type { CalendarDate } from '../../domain/types';
import { useFormatters } from '../../hooks/useFormatters';
import { selectToday, useAppSelector } from '../../store';

interface DeliveryDateCardProps {
  date: CalendarDate;
  location?: DeliveryLocation;
  onChange: (date: CalendarDate) => void;
}

export function DeliveryDateCard({ date, location, onChange }: DeliveryDateCardProps) {
  const { t } = useTranslation('deliveries');
  const { formatDate } = useFormatters();
  const today = useAppSelector(selectToday);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <CardGroup>
        <ListRow
          title={date === today ? t('todayWithDate', { date: formatDate(date) }) : formatDate(date)}
          subtitle={location && <LocationStatus location={location} />}
          leading={<IconTile icon="calendar" tone="neutral" />}
          showChevron
          onPress={() => setIsPickerOpen(true)}
        />
      </CardGroup>
      <DatePickerDialog
        visible={isPickerOpen}
        title={t('date')}
        value={date}
        maximumDate={today}
        onChange={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
