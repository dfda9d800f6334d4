import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SnapshotList } from '../../components/sync/SnapshotList';
import { EmptyState } from '../../components/ui';
import { sumEmployeeCounts, type JobTitleOption } from '../../domain/jobTitles';
import { compareText, normalizeSearchText } from '../../domain/search';
import { selectCanAdminister, selectKits, useAppSelector } from '../../store';
import { KitRow } from './KitRow';

interface KitListProps {
  /** Undefined until the headcounts are loaded. */
  jobTitles: JobTitleOption[] | undefined;
  header: ReactNode;
}

export function KitList({ jobTitles, header }: KitListProps) {
  const { t } = useTranslation('kits');
  const navigation = useNavigation();
  const kits = useAppSelector(selectKits);
  const canAdminister = useAppSelector(selectCanAdminister);
  const sections = useMemo(() => {
    const sortedKits = [...kits].sort((first, second) =>
      compareText(normalizeSearchText(first.name), normalizeSearchText(second.name)),
    );
    return [
      { key: 'active', items: sortedKits.filter(kit => !kit.archived) },
      { key: 'archived', title: t('list.archived'), items: sortedKits.filter(kit => kit.archived) },
    ];
  }, [kits, t]);

  return (
    <SnapshotList
      sections={sections}
      header={kits.length > 0 && header}
      getItemKey={kit => kit.id}
      renderItem={kit => (
        <KitRow
          kit={kit}
          employeeCount={
            jobTitles && sumEmployeeCounts(jobTitles.filter(title => title.kit?.id === kit.id))
          }
          onPress={() => navigation.navigate('Kit', { kitId: kit.id })}
        />
      )}
      empty={
        <EmptyState
          icon="shield-account-outline"
          satelliteIcons={['hard-hat', 'safety-goggles']}
          title={t('empty.title')}
          message={t(canAdminister ? 'empty.message' : 'empty.messageWithoutPermission')}
          action={
            canAdminister
              ? {
                  label: t('empty.action'),
                  icon: 'plus',
                  onPress: () => navigation.navigate('Kit', {}),
                }
              : undefined
          }
        />
      }
    />
  );
}
