import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { RouteParams } from './params';
import { stackRoutes } from './routes';
import { tabRoutes } from './tabs';

function paths(routes: Record<string, { path: string }>): Record<string, string> {
  return Object.fromEntries(Object.entries(routes).map(([name, { path }]) => [name, path]));
}

export const links: LinkingOptions<RouteParams> = {
  prefixes: ['bookbox://'],
  config: {
    path: Platform.OS === 'web' ? 'app' : undefined,
    // A link into the stack still has the tabs under it to go back to.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: paths(tabRoutes) }, ...paths(stackRoutes) },
  },
};
