import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { createTabBarIcon, renderTabBar } from '../components/ui';
import { MyHistoryScreen } from '../screens/myPpe/MyHistoryScreen';
import { MyPpeScreen } from '../screens/myPpe/MyPpeScreen';
import { EmployeeSettingsScreen } from '../screens/settings/EmployeeSettingsScreen';
import type { EmployeeTabParams } from './types';

const Tab = createBottomTabNavigator<EmployeeTabParams>();

const ICONS = {
  myPpe: createTabBarIcon('hard-hat'),
  history: createTabBarIcon('history'),
  settings: createTabBarIcon('cog-outline'),
};

export function EmployeeTabs() {
  const { t } = useTranslation('myPpe');
  const getOptions = (tab: keyof typeof ICONS) => ({
    title: t(`tabs.${tab}`),
    tabBarIcon: ICONS[tab],
  });

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="MyPpe" component={MyPpeScreen} options={getOptions('myPpe')} />
      <Tab.Screen name="MyHistory" component={MyHistoryScreen} options={getOptions('history')} />
      <Tab.Screen
        name="MySettings"
        component={EmployeeSettingsScreen}
        options={getOptions('settings')}
      />
    </Tab.Navigator>
  );
}
