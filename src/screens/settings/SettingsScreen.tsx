import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncBanner } from '../../components/sync/SyncBanner';
import {
  Card,
  CardGroup,
  IconTile,
  ListRow,
  Screen,
  ScreenHeader,
  SectionHeader,
  SegmentedControl,
  Text,
} from '../../components/ui';
import { LANGUAGE_OPTIONS } from '../../i18n/languageOptions';
import type { StaffScreenProps } from '../../navigation/types';
import { useServices } from '../../services/ServicesContext';
import {
  languageSelected,
  selectActiveCompany,
  selectCanAdminister,
  selectLanguagePreference,
  selectThemePreference,
  themeSelected,
  useAppDispatch,
  useAppSelector,
  type LanguagePreference,
} from '../../store';
import { AccountCard } from './AccountCard';
import { LeadDaysSheet } from './LeadDaysSheet';
import { SignOutButton } from './SignOutButton';

const THEMES = ['system', 'light', 'dark'] as const;

export function SettingsScreen({ navigation }: StaffScreenProps<'Settings'>) {
  const { t } = useTranslation('settings');
  const { deviceInfo } = useServices();
  const dispatch = useAppDispatch();
  const company = useAppSelector(selectActiveCompany);
  const canAdminister = useAppSelector(selectCanAdminister);
  const language = useAppSelector(selectLanguagePreference);
  const theme = useAppSelector(selectThemePreference);
  const [isLeadDaysSheetVisible, setIsLeadDaysSheetVisible] = useState(false);

  return (
    <Screen
      header={<ScreenHeader title={t('title')} onBack={navigation.goBack} />}
      banner={<SyncBanner />}
    >
      <AccountCard />
      {company && (
        <>
          <SectionHeader title={t('alerts')} />
          <CardGroup>
            <ListRow
              leading={<IconTile icon="bell-ring-outline" />}
              title={t('leadDays.title')}
              subtitle={t(company.role === 'admin' ? 'leadDays.scope' : 'leadDays.readOnly', {
                name: company.name,
              })}
              trailing={
                <Text variant="label">{t('days.count', { count: company.alertLeadDays })}</Text>
              }
              showChevron={canAdminister}
              onPress={canAdminister ? () => setIsLeadDaysSheetVisible(true) : undefined}
            />
          </CardGroup>
          {isLeadDaysSheetVisible && (
            <LeadDaysSheet company={company} onClose={() => setIsLeadDaysSheetVisible(false)} />
          )}
        </>
      )}
      <SectionHeader title={t('device')} />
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
    </Screen>
  );
}
