import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  permissionBannerRetired,
  selectPermissionBanner,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import { Banner } from '../ui';
import { useNotificationPermission } from './useNotificationPermission';

/**
 * Offers the system's dialog until the user answers or dismisses it. After a denial, it suggests
 * the system's settings once: until the user leaves the screen.
 */
export function PermissionBanner() {
  const { t } = useTranslation('notifications');
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const { permission, changePermission } = useNotificationPermission();
  const pendingBanner = useAppSelector(selectPermissionBanner);
  const [isDenialVisible, setIsDenialVisible] = useState(false);

  useEffect(() => {
    if (!isFocused) {
      setIsDenialVisible(false);
    } else if (pendingBanner === 'denied') {
      setIsDenialVisible(true);
      dispatch(permissionBannerRetired('denied'));
    }
  }, [dispatch, isFocused, pendingBanner]);

  const banner = isDenialVisible && permission === 'denied' ? permission : pendingBanner;
  if (banner === null) {
    return null;
  }
  return (
    <Banner
      testID="permission-banner"
      icon={banner === 'denied' ? 'bell-off-outline' : 'bell-ring-outline'}
      message={t(`banner.${banner}`)}
      action={{ label: t(`actions.${banner}`), onPress: changePermission }}
      onDismiss={() => {
        setIsDenialVisible(false);
        dispatch(permissionBannerRetired(banner));
      }}
    />
  );
}
