import type { NavigatorScreenParams } from '@react-navigation/native';
import type { stackRoutes } from './routes';
import type { tabRoutes } from './tabs';

/** A screen states its own params, through `StaticScreenProps`. */
type ParamsOf<Routes> = {
  [Name in keyof Routes]: Routes[Name] extends { screen: (props: infer Props) => unknown }
    ? Props extends { route: { params: infer Params } }
      ? Params
      : undefined
    : never;
};

export type RouteParams = ParamsOf<typeof stackRoutes> & {
  Tabs: NavigatorScreenParams<ParamsOf<typeof tabRoutes>> | undefined;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads this name.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RouteParams {}
  }
}
