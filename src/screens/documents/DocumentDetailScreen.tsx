import { useTranslation } from 'react-i18next';

import { SyncBanner } from '../../components/sync/SyncBanner';
import { IconButton, ListSkeleton, Screen, ScreenHeader, Skeleton } from '../../components/ui';
import type { StaffScreenProps } from '../../navigation/types';
import { selectIsCompanyArchived, useAppSelector } from '../../store';
import { isApiError } from '../../store/api';
import { documentApi } from '../../store/api/documentApi';
import { sizes } from '../../styles';
import { DocumentDetail } from './DocumentDetail';
import { LoadErrorState } from './LoadErrorState';
import { useCompanyId } from './useCompanyId';

export function DocumentDetailScreen({ navigation, route }: StaffScreenProps<'DocumentDetail'>) {
  const { t } = useTranslation('documents');
  const { documentId, listedDocument } = route.params;
  const isReadOnly = useAppSelector(selectIsCompanyArchived);
  const { currentData, error, refetch } = documentApi.useGetDocumentQuery({
    companyId: useCompanyId(),
    documentId,
  });
  const document = isApiError(error) ? undefined : (currentData ?? listedDocument);
  const currentVersion = document?.versions[0];

  function renderContent() {
    if (document && currentVersion) {
      return <DocumentDetail document={document} currentVersion={currentVersion} />;
    }
    return error ? (
      <LoadErrorState title={t('detail.loadFailed')} error={error} onRetry={refetch} />
    ) : (
      <>
        <Skeleton height={sizes.documentPreview} shape="card" />
        <ListSkeleton rowCount={3} />
      </>
    );
  }

  const editButton = document && !isReadOnly && (
    <IconButton
      icon="pencil-outline"
      label={t('form.editTitle')}
      onPress={() => navigation.navigate('DocumentEdit', { document })}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader title={t('detail.title')} onBack={navigation.goBack} action={editButton} />
      }
      banner={<SyncBanner />}
      onRefresh={refetch}
    >
      {renderContent()}
    </Screen>
  );
}
