import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';

import { SyncBanner } from '../../components/sync/SyncBanner';
import {
  Avatar,
  CardGroup,
  IconTile,
  ListRow,
  Screen,
  SectionHeader,
  TabHeader,
} from '../../components/ui';
import { useCompanies } from '../../hooks/useCompanies';
import type { EmployeeTabProps } from '../../navigation/types';
import { selectCurrentUser, selectEmployeeScope, useAppSelector } from '../../store';
import { useGetEmployeeQuery } from '../../store/api';
import { joinDetails } from '../../utils/joinDetails';
import { AccountCard } from './AccountCard';
import { DeviceSettings } from './DeviceSettings';
import { InvitationCodeRow } from './InvitationCodeRow';

export function EmployeeSettingsScreen({ navigation }: EmployeeTabProps<'MySettings'>) {
  const { t } = useTranslation('settings');
  const user = useAppSelector(selectCurrentUser);
  const scope = useAppSelector(selectEmployeeScope);
  const employee = useGetEmployeeQuery(scope ?? skipToken).currentData?.employee;
  const companies = useCompanies().items;
  const company = companies.find(({ id }) => id === scope?.companyId);
  const unit = company?.units.find(({ id }) => id === employee?.unitId);
  const canSwitch = companies.length > 1 || company?.role !== 'employee' || user?.canCreateCompany;

  return (
    <Screen header={<TabHeader title={t('title')} />} banner={<SyncBanner />}>
      <AccountCard />
      <SectionHeader title={t('more.company')} />
      <CardGroup>
        {company && (
          <ListRow
            leading={<Avatar name={company.name} />}
            title={company.name}
            subtitle={joinDetails(employee?.jobTitle, unit?.name)}
          />
        )}
        {canSwitch && (
          <ListRow
            leading={<IconTile icon="swap-horizontal" />}
            title={t('more.switchScope')}
            showChevron
            onPress={() => navigation.navigate('CompanyPicker')}
          />
        )}
        <InvitationCodeRow />
      </CardGroup>
      <DeviceSettings />
    </Screen>
  );
}
