import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useAccount } from '../services/account';
import { screens } from './screens/index';
import { TabBar } from './TabBar';
import { ROLE_TABS } from './tabs';

const Tabs = createBottomTabNavigator();

export function RoleTabs(): ReactNode {
  const roleTabs = ROLE_TABS[useAccount().role];
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(bar) => <TabBar {...bar} {...roleTabs} />}
    >
      {roleTabs.tabs.map(({ screen }) => (
        <Tabs.Screen key={screen} name={screen} getComponent={screens[screen].load} />
      ))}
    </Tabs.Navigator>
  );
}
