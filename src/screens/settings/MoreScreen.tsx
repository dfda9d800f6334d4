import { useTranslation } from 'react-i18next';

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
import { ComplianceMenu } from './ComplianceMenu';
import { InvitationCodeRow } from './InvitationCodeRow';
import { PpeMenu } from './PpeMenu';
import { SyncQueueRow } from './SyncQueueRow';

export function MoreScreen({ navigation }: StaffTabProps<'More'>) {
  const { t } = useTranslation(['settings', 'companies', 'common']);
  const company = useAppSelector(selectActiveCompany);
  const unit = useAppSelector(selectActiveUnit);

  return (
    <Screen header={<TabHeader title={t('common:tabs.more')} />} banner={<SyncBanner />}>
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
      </CardGroup>
      <PpeMenu />
      <ComplianceMenu />
      <SectionHeader title={t('more.app')} />
      <AccountCard />
      <CardGroup>
        <SyncQueueRow />
        <InvitationCodeRow />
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
