import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { DueLineRow } from '../../components/alerts/DueLineRow';
import { useLineActions } from '../../components/returns/useLineActions';
import { SnapshotList } from '../../components/sync/SnapshotList';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { EmptyState, Screen, ScreenHeader, Text } from '../../components/ui';
import type { DueLine } from '../../domain/dashboard';
import type { StaffScreenProps } from '../../navigation/types';
import { selectDashboardLists, useAppSelector } from '../../store';

const getLineId = ({ line }: DueLine) => line.id;

export function DueLinesScreen({ navigation, route }: StaffScreenProps<'DueLines'>) {
  const { t } = useTranslation(['dashboard', 'common']);
  const { filter } = route.params;
  const { lineActionSheets, ...lineActions } = useLineActions();
  const lists = useAppSelector(selectDashboardLists);
  const lines = filter === 'overdue' ? lists.overdueLines : lists.dueLines;
  const sections = useMemo(() => [{ key: 'lines', items: lines }], [lines]);

  const countText = lines.length > 0 && (
    <Text variant="secondary" color="textSecondary">
      {t('common:itemCount', { count: lines.length })}
    </Text>
  );

  return (
    <Screen
      scrollable={false}
      header={
        <ScreenHeader title={t(`counts.${filter}`)} onBack={navigation.goBack} action={countText} />
      }
      banner={<SyncBanner />}
    >
      <SnapshotList
        sections={sections}
        getItemKey={getLineId}
        renderItem={dueLine => <DueLineRow {...dueLine} actions={lineActions} />}
        empty={
          <EmptyState
            icon="shield-check-outline"
            tone="success"
            title={t(`dueLines.${filter}.title`)}
            message={t(`dueLines.${filter}.message`)}
          />
        }
      />
      {lineActionSheets}
    </Screen>
  );
}
