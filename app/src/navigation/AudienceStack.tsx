import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import type { ScreenName } from '../hooks/navigation';
import { FromRecord } from '../screens/patient/record/FromRecord';
import { RoleTabs } from './RoleTabs';
import type { Audience, ScreenEntry } from './screen-table';
import { screens } from './screens/index';

const Stack = createNativeStackNavigator();

const FIRST_SCREENS: Partial<Record<Audience, ScreenName>> = { visitor: 'SignIn', newcomer: 'Welcome' };

/** The screens that one audience may open. A role's stack starts on its tabs, and details cover them. */
export function AudienceStack({ audience }: { audience: Audience }): ReactNode {
  const first = FIRST_SCREENS[audience] ?? 'Tabs';
  return (
    <Stack.Navigator
      initialRouteName={first}
      // iOS 26 would otherwise take any rightward drag for Back, over a call, a photo or a map too.
      screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
      screenLayout={({ route, children }) => <FromRecord routeKey={route.key}>{children}</FromRecord>}
    >
      {first === 'Tabs' && <Stack.Screen name="Tabs" navigationKey={audience} component={RoleTabs} />}
      {Object.entries<ScreenEntry>(screens)
        .filter(([, screen]) => screen.for.includes(audience))
        .map(([name, { load }]) => (
          <Stack.Screen key={name} name={name} getComponent={load} />
        ))}
    </Stack.Navigator>
  );
}
