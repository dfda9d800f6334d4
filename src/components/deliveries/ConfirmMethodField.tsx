import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSegmentedControl } from '../form';
import type { DeliveryValues } from './deliverySchema';

export function ConfirmMethodField({ control }: { control: Control<DeliveryValues> }) {
  const { t } = useTranslation('deliveries');
  const isOnline = useWatch({ control, name: 'confirmMethod' }) === 'online';
  return (
    <FormSegmentedControl
      control={control}
      name="confirmMethod"
      label={t('confirmation.label')}
      hint={isOnline ? t('confirmation.onlineHint') : undefined}
      options={[
        { value: 'onsite', label: t('confirmation.onsite') },
        { value: 'online', label: t('confirmation.online') },
      ]}
    />
  );
}
