import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NotReturnedCard } from '../../components/status/NotReturnedRow';
import { SnapshotBoundary } from '../../components/sync/SnapshotBoundary';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { Banner, Button, Screen } from '../../components/ui';
import { useRefresh } from '../../hooks/useRefresh';
import type { StaffTabProps } from '../../navigation/types';
import { selectIsCompanyArchived, useAppSelector } from '../../store';
import { spacing, useIsCompactLayout } from '../../styles';
import { CoverageCard } from './CoverageCard';
import { DashboardCounts } from './DashboardCounts';
import { DashboardHeader } from './DashboardHeader';
import { DashboardSkeleton } from './DashboardSkeleton';
import { NeedsAttention } from './NeedsAttention';

export function DashboardScreen({ navigation }: StaffTabProps<'Home'>) {
  const { t } = useTranslation(['dashboard', 'employees']);
  const { onRefresh } = useRefresh();
  const isArchived = useAppSelector(selectIsCompanyArchived);
  const isCompact = useIsCompactLayout();

  return (
    <Screen header={<DashboardHeader />} banner={<SyncBanner />} onRefresh={onRefresh}>
      <SnapshotBoundary skeleton={<DashboardSkeleton />}>
        <CoverageCard />
        <DashboardCounts />
        {isArchived ? (
          <Banner
            tone="neutral"
            icon="archive-outline"
            title={t('archived.title')}
            message={t('archived.message')}
          />
        ) : (
          <View style={[styles.actions, !isCompact && styles.actionRow]}>
            <Button
              size="medium"
              icon="plus"
              label={t('deliver')}
              onPress={() => navigation.navigate('EmployeePicker')}
              style={!isCompact && styles.rowAction}
            />
            <Button
              size="medium"
              variant="secondary"
              icon="account-plus-outline"
              label={t('addEmployee')}
              accessibilityLabel={t('employees:addEmployee')}
              onPress={() => navigation.navigate('EmployeeForm')}
              style={!isCompact && styles.rowAction}
            />
          </View>
        )}
        <NeedsAttention />
        <NotReturnedCard />
      </SnapshotBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.md },
  actionRow: { flexDirection: 'row' },
  rowAction: { flexGrow: 1, flexBasis: '40%' },
});
