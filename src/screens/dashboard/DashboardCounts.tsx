import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CountCard, CountCardGrid } from '../../components/ui';
import { selectDashboardLists, useAppSelector } from '../../store';

export function DashboardCounts() {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const lists = useAppSelector(selectDashboardLists);

  return (
    <CountCardGrid>
      <CountCard
        icon="account-hard-hat-outline"
        label={t('counts.active')}
        count={lists.activeEmployees.length}
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Employees', params: { status: 'active' } })
        }
      />
      <CountCard
        icon="draw"
        tone="neutral"
        label={t('counts.pending')}
        count={lists.pendingDeliveries.length}
        onPress={() => navigation.navigate('PendingDeliveries')}
      />
      <CountCard
        icon="clock-outline"
        tone="warning"
        label={t('counts.dueWithin30Days')}
        count={lists.dueLines.length}
        onPress={() => navigation.navigate('DueLines', { filter: 'dueWithin30Days' })}
      />
      <CountCard
        icon="alert-outline"
        tone="danger"
        label={t('counts.overdue')}
        count={lists.overdueLines.length}
        onPress={() => navigation.navigate('DueLines', { filter: 'overdue' })}
      />
    </CountCardGrid>
  );
}
