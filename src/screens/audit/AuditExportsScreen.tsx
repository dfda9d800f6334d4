import { useTranslation } from 'react-i18next';

import { SyncBanner } from '../../components/sync/SyncBanner';
import { Button, EmptyState, Screen, ScreenHeader } from '../../components/ui';
import type { AuditExport } from '../../domain/types';
import { usePagedList } from '../../hooks/usePagedList';
import type { StaffScreenProps } from '../../navigation/types';
import { auditApi } from '../../store/api/auditApi';
import { AuditExportRow } from './AuditExportRow';
import { PagedCardList } from './PagedCardList';
import { useAuditExportSharing } from './useAuditExportSharing';
import { useCompanyId } from './useCompanyId';

const POLLING_INTERVAL_MS = 1500;

const getExportId = ({ id }: AuditExport) => id;
const isInProgress = ({ state }: AuditExport) => state === 'queued' || state === 'running';

export function AuditExportsScreen({ navigation }: StaffScreenProps<'AuditExports'>) {
  const { t } = useTranslation('audit');
  const companyId = useCompanyId();
  const { listAuditExportPages } = auditApi.endpoints;
  const { currentData } = listAuditExportPages.useInfiniteQueryState({ companyId });
  const hasExportInProgress = currentData?.pages.some(page => page.items.some(isInProgress));
  const auditExports = usePagedList(
    listAuditExportPages.useInfiniteQuery(
      { companyId },
      { pollingInterval: hasExportInProgress ? POLLING_INTERVAL_MS : 0 },
    ),
  );
  const { shareExport, download } = useAuditExportSharing(companyId);

  return (
    <Screen
      scrollable={false}
      header={<ScreenHeader title={t('exports.title')} onBack={navigation.goBack} />}
      banner={<SyncBanner />}
      footer={
        <Button
          testID="new-audit-export"
          icon="plus"
          label={t('exports.new')}
          onPress={() => navigation.navigate('AuditExportForm')}
        />
      }
    >
      <PagedCardList
        list={auditExports}
        getItemKey={getExportId}
        renderItem={auditExport => (
          <AuditExportRow
            auditExport={auditExport}
            download={download}
            onShare={() => shareExport(auditExport)}
          />
        )}
        empty={
          <EmptyState
            icon="folder-zip-outline"
            satelliteIcons={['file-pdf-box', 'shield-check-outline']}
            title={t('exports.empty.title')}
            message={t('exports.empty.message')}
          />
        }
      />
    </Screen>
  );
}
