import type { NavigatorScreenParams } from '@react-navigation/native';
import type * as laterScreens from './laterScreens';
import type { StackName, TabName } from './paths';

type Screens = typeof laterScreens & { Dashboard(): unknown };

/** A screen states its own params, through `StaticScreenProps`. */
type ParamsOf<Names extends keyof Screens> = {
  [Name in Names]: Screens[Name] extends (props: infer Props) => unknown
    ? Props extends { route: { params: infer Params } }
      ? Params
      : undefined
    : never;
};

export type RouteParams = ParamsOf<StackName> & {
  Tabs: NavigatorScreenParams<ParamsOf<TabName>> | undefined;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads this name.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RouteParams {}
  }
}
