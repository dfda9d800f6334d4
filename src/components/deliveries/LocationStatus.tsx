import { useTranslation } from 'react-i18next';

import { StatusNote } from './StatusNote';
import type { DeliveryLocation } from './useDeliveryLocation';

export function LocationStatus({ location }: { location: DeliveryLocation }) {
  const { t } = useTranslation('deliveries');
  if (location === 'pending') {
    return <StatusNote icon="crosshairs-gps" color="textSecondary" text={t('location.pending')} />;
  }
  return location === null ? (
    <StatusNote icon="map-marker-off-outline" color="textSecondary" text={t('location.missing')} />
  ) : (
    <StatusNote icon="map-marker-check-outline" color="success" text={t('location.captured')} />
  );
}
