import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncBanner } from '../../components/sync/SyncBanner';
import {
  Banner,
  Button,
  CardList,
  EmptyState,
  ListSkeleton,
  Screen,
  ScreenHeader,
  Text,
} from '../../components/ui';
import type { StaffScreenProps } from '../../navigation/types';
import { selectIsCompanyArchived, selectIsOffline, useAppSelector } from '../../store';
import { DocumentFilters } from './DocumentFilters';
import { DocumentRow } from './DocumentRow';
import { LoadErrorState } from './LoadErrorState';
import { DEFAULT_FILTER, useDocumentList } from './useDocumentList';

export function DocumentsScreen({ navigation, route }: StaffScreenProps<'Documents'>) {
  const { t } = useTranslation(['documents', 'common']);
  const owner = route.params?.owner;
  const isReadOnly = useAppSelector(selectIsCompanyArchived);
  const isOffline = useAppSelector(selectIsOffline);
  const [filter, setFilter] = useState(DEFAULT_FILTER);
  const list = useDocumentList(filter, owner);

  function renderEmptyState() {
    if (list.isLoading) {
      return <ListSkeleton />;
    }
    if (list.error) {
      return (
        <LoadErrorState title={t('list.loadFailed')} error={list.error} onRetry={list.retry} />
      );
    }
    return list.isFiltered ? (
      <EmptyState
        icon="magnify"
        tone="neutral"
        title={t('list.noResultsTitle')}
        message={t('list.noResultsMessage')}
        secondaryAction={{
          label: t('list.clearFilters'),
          onPress: () => setFilter(DEFAULT_FILTER),
        }}
      />
    ) : (
      <EmptyState
        icon="folder-open-outline"
        satelliteIcons={['certificate-outline', 'school-outline']}
        title={t('list.emptyTitle')}
        message={t('list.emptyMessage')}
      />
    );
  }

  const errorBanner = list.items.length > 0 && Boolean(list.error) && !isOffline && (
    <Banner
      tone="danger"
      message={t('list.incomplete')}
      action={{ label: t('common:actions.retry'), onPress: list.retry }}
    />
  );

  return (
    <Screen
      scrollable={false}
      header={<ScreenHeader title={t('title')} onBack={navigation.goBack} />}
      banner={errorBanner || <SyncBanner />}
      toolbar={
        <>
          {owner && (
            <Text role="heading" variant="subtitle" numberOfLines={2}>
              {owner.name}
            </Text>
          )}
          <DocumentFilters filter={filter} hasOwnerFilter={!owner} onChange={setFilter} />
        </>
      }
      footer={
        !isReadOnly && (
          <Button
            icon="plus"
            label={t('add')}
            onPress={() => navigation.navigate('DocumentUpload', { owner })}
          />
        )
      }
    >
      <CardList
        testID="document-list"
        sections={[{ key: 'documents', items: list.items }]}
        getItemKey={document => document.id}
        renderItem={document => <DocumentRow document={document} />}
        empty={renderEmptyState()}
        footer={list.isLoadingMore && <ListSkeleton rowCount={2} />}
        onRefresh={list.retry}
        onEndReached={list.loadMore}
      />
    </Screen>
  );
}
