import { useTranslation } from 'react-i18next';

import { selectIsOffline, useAppSelector } from '../../store';
import { Banner } from '../ui';

/** For a form that cannot be queued. Renders nothing while online. */
export function ConnectionRequiredBanner() {
  const { t } = useTranslation('sync');
  const isOffline = useAppSelector(selectIsOffline);
  return (
    isOffline && (
      <Banner
        tone="warning"
        icon="cloud-off-outline"
        title={t('banner.offline')}
        message={t('banner.connectionRequired')}
      />
    )
  );
}
