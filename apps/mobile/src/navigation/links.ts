import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { RouteParams } from './params';
import { stackPaths, tabPaths } from './paths';

export const links: LinkingOptions<RouteParams> = {
  prefixes: ['bookbox://'],
  config: {
    path: Platform.OS === 'web' ? 'app' : undefined,
    // A link into the stack still has the tabs under it to go back to.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: tabPaths }, ...stackPaths },
  },
};
