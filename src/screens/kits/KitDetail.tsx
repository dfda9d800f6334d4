import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../components/form';
import { KitEntryRow } from '../../components/kits/KitEntryRow';
import { SyncBanner } from '../../components/sync/SyncBanner';
import {
  Banner,
  Button,
  CardGroup,
  IconTile,
  ListRow,
  Screen,
  ScreenHeader,
  SectionHeader,
  showToast,
} from '../../components/ui';
import { filterJobTitleOptions } from '../../domain/jobTitles';
import type { Kit } from '../../domain/types';
import { useUpdateKitMutation } from '../../store/api';
import { useJobTitleOptions } from './useJobTitleOptions';

interface KitDetailProps {
  companyId: string;
  kit: Kit;
  canRestore: boolean;
}

/** The read-only view: for a technician, an archived company or an archived kit. */
export function KitDetail({ companyId, kit, canRestore }: KitDetailProps) {
  const { t } = useTranslation('kits');
  const navigation = useNavigation();
  const [updateKit] = useUpdateKitMutation();
  const { options, isLoaded } = useJobTitleOptions();
  const jobTitles = filterJobTitleOptions(options, kit.jobTitles);

  async function restoreKit() {
    try {
      await updateKit({ companyId, kitId: kit.id, kitInput: { ...kit, archived: false } }).unwrap();
      showToast({ tone: 'success', message: t('archive.restored') });
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <Screen
      header={<ScreenHeader title={kit.name} onBack={navigation.goBack} />}
      banner={<SyncBanner />}
      footer={
        canRestore && <Button icon="restore" label={t('archive.restore')} onPress={restoreKit} />
      }
    >
      {kit.archived && (
        <Banner tone="neutral" icon="archive-outline" message={t('archive.notice')} />
      )}
      <SectionHeader title={t('entries.title')} />
      <CardGroup>
        {kit.entries.map(entry => (
          <KitEntryRow key={entry.ppeItemId} entry={entry} />
        ))}
        {kit.entries.length === 0 && (
          <ListRow
            leading={<IconTile icon="shield-off-outline" tone="neutral" />}
            title={t('noPpe.title')}
          />
        )}
      </CardGroup>
      {jobTitles.length > 0 && (
        <>
          <SectionHeader title={t('jobTitles.title')} />
          <CardGroup>
            {jobTitles.map(({ key, name, employeeCount }) => (
              <ListRow
                key={key}
                title={name}
                subtitle={isLoaded && t('employeeCount', { count: employeeCount })}
              />
            ))}
          </CardGroup>
        </>
      )}
    </Screen>
  );
}
