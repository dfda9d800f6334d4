import { useTranslation } from 'react-i18next';

import type { EmployeeStatus } from '../../domain/types';
import { Banner } from '../ui';

/** Says how `status` affects a delivery. Renders nothing for an active employee. */
export function EmployeeStatusBanner({ status }: { status: EmployeeStatus }) {
  const { t } = useTranslation('deliveries');
  switch (status) {
    case 'active':
      return null;
    case 'on_leave':
      return (
        <Banner tone="warning" icon="alert-outline" {...t('onLeave', { returnObjects: true })} />
      );
    case 'terminated':
      return (
        <Banner
          tone="danger"
          icon="account-cancel-outline"
          {...t('terminated', { returnObjects: true })}
        />
      );
  }
}
