import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SnapshotBoundary } from '../../components/sync/SnapshotBoundary';
import { SyncBanner } from '../../components/sync/SyncBanner';
import {
  Button,
  CardList,
  ChipGroup,
  EmptyState,
  ListSkeleton,
  Screen,
  SearchField,
  TabHeader,
} from '../../components/ui';
import { filterCatalog, PPE_CATEGORIES, type CatalogFilter } from '../../domain/catalog';
import { useRefresh } from '../../hooks/useRefresh';
import type { StaffTabProps } from '../../navigation/types';
import { selectCanAdminister, selectCatalog, useAppSelector } from '../../store';
import { spacing } from '../../styles';
import { PpeItemRow } from './PpeItemRow';

export function CatalogScreen({ navigation }: StaffTabProps<'Catalog'>) {
  const { t } = useTranslation(['catalog', 'common', 'domain']);
  const catalog = useAppSelector(selectCatalog);
  const canAdminister = useAppSelector(selectCanAdminister);
  const { onRefresh } = useRefresh();
  const [query, setQuery] = useState('');
  const [selectedFilter, setSelectedFilter] = useState<CatalogFilter>('all');

  const filterOptions = useMemo(() => {
    const options: { value: CatalogFilter; label: string }[] = [
      { value: 'all', label: t('common:all') },
      ...PPE_CATEGORIES.map(value => ({ value, label: t(`domain:category.${value}`) })),
      { value: 'archived', label: t('archivedFilter') },
    ];
    return options.filter(
      ({ value }) => value === 'all' || filterCatalog(catalog, value).length > 0,
    );
  }, [catalog, t]);
  // A filter disappears when its last item is archived or restored.
  const filter = filterOptions.some(option => option.value === selectedFilter)
    ? selectedFilter
    : 'all';
  const sections = useMemo(
    () => [{ key: 'items', items: filterCatalog(catalog, filter, query) }],
    [catalog, filter, query],
  );
  const openForm = () => navigation.navigate('PpeItemForm');

  const emptyState = query.trim() ? (
    <EmptyState
      icon="magnify"
      tone="neutral"
      title={t('noResults.title')}
      message={t('noResults.message')}
    />
  ) : (
    <EmptyState
      icon="hard-hat"
      satelliteIcons={['safety-goggles', 'hand-back-right']}
      title={t('empty.title')}
      message={t(canAdminister ? 'empty.message' : 'empty.messageWithoutPermission')}
      action={
        canAdminister ? { label: t('empty.action'), icon: 'plus', onPress: openForm } : undefined
      }
    />
  );

  return (
    <Screen
      scrollable={false}
      header={
        <TabHeader
          title={t('common:tabs.catalog')}
          action={
            canAdminister &&
            catalog.length > 0 && (
              <Button
                size="small"
                icon="plus"
                label={t('common:actions.add')}
                accessibilityLabel={t('addItem')}
                onPress={openForm}
              />
            )
          }
        />
      }
      banner={<SyncBanner />}
      toolbar={
        catalog.length > 0 && (
          <>
            <SearchField
              value={query}
              onChangeText={setQuery}
              placeholder={t('search')}
              testID="catalog-search"
            />
            <ChipGroup
              layout="scroll"
              accessibilityLabel={t('filter')}
              options={filterOptions}
              value={filter}
              onChange={setSelectedFilter}
            />
          </>
        )
      }
    >
      <SnapshotBoundary
        skeleton={
          <View style={styles.skeleton}>
            <ListSkeleton />
          </View>
        }
      >
        <CardList
          sections={sections}
          getItemKey={item => item.id}
          renderItem={item => (
            <PpeItemRow
              item={item}
              onPress={() => navigation.navigate('PpeItemDetail', { ppeItemId: item.id })}
            />
          )}
          empty={emptyState}
          onRefresh={onRefresh}
        />
      </SnapshotBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({ skeleton: { paddingHorizontal: spacing.gutter } });
