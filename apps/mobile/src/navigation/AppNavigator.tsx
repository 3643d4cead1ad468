import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { themed } from '../theme/palette';
import { BackgroundWork } from './BackgroundWork';
import { LaterScreen } from './LaterScreen';
import { links } from './links';
import { createStack } from './navigators';
import { stackPaths } from './paths';
import { screenLayout } from './screenLayout';
import { TabNavigator } from './TabNavigator';

const Stack = createStack();

/** Made once, so that `ready` does not draw every route again. */
const stack = (
  <Stack.Navigator screenLayout={screenLayout} screenOptions={{ headerShown: false }}>
    <Stack.Screen name="Tabs" component={TabNavigator} />
    {Object.keys(stackPaths).map((name) => (
      <Stack.Screen key={name} name={name} component={LaterScreen} />
    ))}
  </Stack.Navigator>
);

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
      {stack}
      {ready && <BackgroundWork />}
    </NavigationContainer>
  );
}
