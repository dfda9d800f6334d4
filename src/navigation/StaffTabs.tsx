import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { createTabBarIcon, renderTabBar } from '../components/ui';
import { useOpenAlertCounts } from '../hooks/useOpenAlerts';
import { AlertsScreen } from '../screens/alerts/AlertsScreen';
import { CatalogScreen } from '../screens/catalog/CatalogScreen';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { EmployeesScreen } from '../screens/employees/EmployeesScreen';
import { MoreScreen } from '../screens/settings/MoreScreen';
import type { StaffTabParams } from './types';

const Tab = createBottomTabNavigator<StaffTabParams>();

const ICONS = {
  home: createTabBarIcon('home-outline'),
  employees: createTabBarIcon('account-hard-hat-outline'),
  alerts: createTabBarIcon('bell-outline'),
  catalog: createTabBarIcon('hard-hat'),
  more: createTabBarIcon('dots-horizontal'),
};

export function StaffTabs() {
  const { t } = useTranslation();
  const alertCounts = useOpenAlertCounts();
  const overdueCount =
    alertCounts &&
    alertCounts.replacementDue.overdue +
      alertCounts.certificateExpiry.overdue +
      alertCounts.documentExpiry.overdue;
  const getOptions = (tab: keyof typeof ICONS) => ({
    title: t(`tabs.${tab}`),
    tabBarIcon: ICONS[tab],
  });

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={DashboardScreen} options={getOptions('home')} />
      <Tab.Screen name="Employees" component={EmployeesScreen} options={getOptions('employees')} />
      <Tab.Screen
        name="Alerts"
        component={AlertsScreen}
        options={{ ...getOptions('alerts'), tabBarBadge: overdueCount }}
      />
      <Tab.Screen name="Catalog" component={CatalogScreen} options={getOptions('catalog')} />
      <Tab.Screen name="More" component={MoreScreen} options={getOptions('more')} />
    </Tab.Navigator>
  );
}
