import { useTranslation } from 'react-i18next';

import { NotReturnedRow } from '../../components/status/NotReturnedRow';
import { SyncBanner } from '../../components/sync/SyncBanner';
import {
  Avatar,
  Badge,
  CardGroup,
  IconTile,
  ListRow,
  Screen,
  SectionHeader,
  TabHeader,
} from '../../components/ui';
import type { StaffTabProps } from '../../navigation/types';
import { selectActiveCompany, selectActiveUnit, useAppSelector } from '../../store';
import { AccountCard } from './AccountCard';
import { InvitationCodeRow } from './InvitationCodeRow';
import { SyncQueueRow } from './SyncQueueRow';

export function MoreScreen({ navigation }: StaffTabProps<'More'>) {
  const { t } = useTranslation(['settings', 'companies', 'common', 'kits', 'forecast']);
  const company = useAppSelector(selectActiveCompany);
  const unit = useAppSelector(selectActiveUnit);

  return (
    <Screen header={<TabHeader title={t('common:tabs.more')} />} banner={<SyncBanner />}>
      <AccountCard />
      <SectionHeader title={t('more.company')} />
      <CardGroup>
        {company && (
          <ListRow
            leading={<Avatar name={company.name} />}
            title={company.name}
            subtitle={unit?.name ?? t('companies:allUnits')}
            badge={company.archived && <Badge label={t('more.archived')} />}
          />
        )}
        <ListRow
          leading={<IconTile icon="swap-horizontal" />}
          title={t('more.switchScope')}
          showChevron
          onPress={() => navigation.navigate('CompanyPicker')}
        />
        {company?.role === 'admin' && (
          <ListRow
            leading={<IconTile icon="pencil-outline" />}
            title={t('companies:edit')}
            subtitle={t('more.editCompanyDetail')}
            showChevron
            onPress={() => navigation.navigate('CompanyForm', { companyId: company.id })}
          />
        )}
        <NotReturnedRow />
        <ListRow
          leading={<IconTile icon="shield-account-outline" />}
          title={t('kits:title')}
          subtitle={t('kits:moreDetail')}
          showChevron
          onPress={() => navigation.navigate('Kits')}
        />
        <ListRow
          testID="forecast-row"
          leading={<IconTile icon="chart-bar" />}
          title={t('forecast:title')}
          subtitle={t('forecast:menuDetail')}
          showChevron
          onPress={() => navigation.navigate('Forecast')}
        />
        <InvitationCodeRow />
      </CardGroup>
      <SectionHeader title={t('more.app')} />
      <CardGroup>
        <SyncQueueRow />
        <ListRow
          leading={<IconTile icon="cog-outline" />}
          title={t('title')}
          subtitle={t('more.settingsDetail')}
          showChevron
          onPress={() => navigation.navigate('Settings')}
        />
      </CardGroup>
    </Screen>
  );
}
