import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { themed } from '../theme/palette';
import { BackgroundWork } from './BackgroundWork';
import { links } from './links';
import { stackRoutes } from './routes';
import { screenLayout } from './screenLayout';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

const useNavigationTheme = themed((palette): Theme => {
  const base = palette.scheme === 'dark' ? DarkTheme : DefaultTheme;
  return { ...base, colors: { ...base.colors, background: palette.ground } };
});

export function AppNavigator(): ReactElement {
  const { t } = useTranslation();
  // Background work may navigate, as a tapped reminder does, so it waits for the navigator.
  const [ready, setReady] = useState(false);
  return (
    <NavigationContainer
      linking={links}
      theme={useNavigationTheme()}
      documentTitle={{ formatter: () => t('appName') }}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator screenLayout={screenLayout} screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {Object.entries<{ screen: unknown }>(stackRoutes).map(([name, { screen }]) => (
          <Stack.Screen key={name} name={name} component={screen as ComponentType} />
        ))}
      </Stack.Navigator>
      {ready && <BackgroundWork />}
    </NavigationContainer>
  );
}
