import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncBanner } from '../../components/sync/SyncBanner';
import {
  CardGroup,
  IconTile,
  ListRow,
  Screen,
  ScreenHeader,
  SectionHeader,
  Text,
} from '../../components/ui';
import type { StaffScreenProps } from '../../navigation/types';
import { selectActiveCompany, selectCanAdminister, useAppSelector } from '../../store';
import { AccountCard } from './AccountCard';
import { DeviceSettings } from './DeviceSettings';
import { DigestSwitch } from './DigestSwitch';
import { LeadDaysSheet } from './LeadDaysSheet';

export function SettingsScreen({ navigation }: StaffScreenProps<'Settings'>) {
  const { t } = useTranslation('settings');
  const company = useAppSelector(selectActiveCompany);
  const canAdminister = useAppSelector(selectCanAdminister);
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
            <DigestSwitch />
          </CardGroup>
          {isLeadDaysSheetVisible && (
            <LeadDaysSheet company={company} onClose={() => setIsLeadDaysSheetVisible(false)} />
          )}
        </>
      )}
      <DeviceSettings />
    </Screen>
  );
}
