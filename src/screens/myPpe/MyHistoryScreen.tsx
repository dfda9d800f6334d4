import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HistoryList } from '../../components/ppeFile/HistoryList';
import { ReturnDetailSheet } from '../../components/ppeFile/ReturnDetailSheet';
import { StatusChangeDetailSheet } from '../../components/status/StatusChangeDetailSheet';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { Screen, TabHeader } from '../../components/ui';
import { useRefresh } from '../../hooks/useRefresh';
import type { EmployeeTabProps } from '../../navigation/types';
import { spacing } from '../../styles';
import { ExportPdfButton } from './ExportPdfButton';
import { LoadingState } from './LoadingState';
import { useMyRecord } from './useMyRecord';
import { useMyTimeline } from './useMyTimeline';

export function MyHistoryScreen({ navigation }: EmployeeTabProps<'MyHistory'>) {
  const { t } = useTranslation('myPpe');
  const { record, error, refetch } = useMyRecord();
  const timeline = useMyTimeline();
  const { onRefresh } = useRefresh();
  const [selectedId, setSelectedId] = useState<string>();
  const company = record?.company;
  const { ppeReturn, statusChange } = timeline.items.find(({ id }) => id === selectedId) ?? {};

  return (
    <Screen
      header={
        <TabHeader
          overline={company?.name}
          title={t('tabs.history')}
          action={record && <ExportPdfButton employee={record.file.employee} timeline={timeline} />}
        />
      }
      banner={<SyncBanner />}
      scrollable={company === undefined}
    >
      {company ? (
        <HistoryList
          history={timeline}
          header={<View style={styles.topSpacer} />}
          timeZone={company.timeZone}
          onEntryPress={({ id, delivery }) =>
            delivery
              ? navigation.navigate('MyDelivery', { deliveryId: delivery.id })
              : setSelectedId(id)
          }
          onRefresh={onRefresh}
        />
      ) : (
        <LoadingState error={error} onRetry={refetch} />
      )}
      {company && ppeReturn && (
        <ReturnDetailSheet
          ppeReturn={ppeReturn}
          timeZone={company.timeZone}
          onClose={() => setSelectedId(undefined)}
        />
      )}
      {company && statusChange && (
        <StatusChangeDetailSheet
          change={statusChange}
          timeZone={company.timeZone}
          onClose={() => setSelectedId(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ topSpacer: { height: spacing.md } });
