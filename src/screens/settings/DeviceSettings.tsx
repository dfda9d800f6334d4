import { useTranslation } from 'react-i18next';

import { Card, SectionHeader, SegmentedControl, Text } from '../../components/ui';
import { LANGUAGE_OPTIONS } from '../../i18n/languageOptions';
import { useServices } from '../../services/ServicesContext';
import {
  languageSelected,
  selectLanguagePreference,
  selectThemePreference,
  themeSelected,
  useAppDispatch,
  useAppSelector,
  type LanguagePreference,
} from '../../store';
import { NotificationPermissionCard } from './NotificationPermissionCard';
import { SignOutButton } from './SignOutButton';

const THEMES = ['system', 'light', 'dark'] as const;

/** The settings that every role has: notifications, language, theme and sign-out. */
export function DeviceSettings() {
  const { t } = useTranslation('settings');
  const { deviceInfo } = useServices();
  const dispatch = useAppDispatch();
  const language = useAppSelector(selectLanguagePreference);
  const theme = useAppSelector(selectThemePreference);

  return (
    <>
      <SectionHeader title={t('device')} />
      <NotificationPermissionCard />
      <Card>
        <SegmentedControl<LanguagePreference>
          label={t('language')}
          options={[{ value: 'system', label: t('themes.system') }, ...LANGUAGE_OPTIONS]}
          value={language}
          onChange={value => dispatch(languageSelected(value))}
        />
        <SegmentedControl
          label={t('theme')}
          options={THEMES.map(value => ({ value, label: t(`themes.${value}`) }))}
          value={theme}
          onChange={value => dispatch(themeSelected(value))}
        />
      </Card>
      <SignOutButton />
      <Text variant="caption" color="textSecondary" align="center">
        {t('version', { version: deviceInfo.getAppVersion() })}
      </Text>
    </>
  );
}
