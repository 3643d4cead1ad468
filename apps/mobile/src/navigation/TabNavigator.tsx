import { RAIL_FROM_WIDTH } from '@bookbox/design';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { DashboardScreen } from '../screens/skips/DashboardScreen';
import { LaterScreen } from './LaterScreen';
import { createTabs } from './navigators';
import { tabPaths } from './paths';
import { screenLayout } from './screenLayout';
import { TabStrip } from './TabStrip';

const Tabs = createTabs();

export function TabNavigator(): ReactElement {
  const rail = useWindowDimensions().width >= RAIL_FROM_WIDTH;
  return (
    <Tabs.Navigator
      screenLayout={screenLayout}
      tabBar={(props) => <TabStrip {...props} rail={rail} />}
      screenOptions={{
        headerShown: false,
        tabBarPosition: rail ? 'left' : 'bottom',
      }}
    >
      {Object.keys(tabPaths).map((name) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={name === 'Dashboard' ? DashboardScreen : LaterScreen}
        />
      ))}
    </Tabs.Navigator>
  );
}
