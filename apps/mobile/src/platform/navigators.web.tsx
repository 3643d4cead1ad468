// React Navigation's routers in bare elements. Its own browser views wrap each screen in headers,
// animations and measuring that the app does not use.
import type { BottomTabBarProps, BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import {
  createNavigatorFactory,
  StackRouter,
  TabRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface StackProps {
  children: ReactNode;
}

interface TabsProps extends StackProps {
  screenOptions: BottomTabNavigationOptions;
  tabBar(props: Pick<BottomTabBarProps, 'state' | 'insets'> & { navigation: unknown }): ReactNode;
}

/** Drawn from its first showing on. See `.scene` in assets/web.css. */
function Scene({ showing, children }: PropsWithChildren<{ showing: boolean }>): ReactNode {
  const [hasShown, setHasShown] = useState(showing);
  if (showing && !hasShown) setHasShown(true);
  return (
    hasShown && (
      <div className="plain-view scene" aria-hidden={!showing}>
        {children}
      </div>
    )
  );
}

interface ScenesProps {
  state: { index: number; routes: { key: string }[] };
  descriptors: Record<string, { render(): ReactNode }>;
}

function Scenes({ state, descriptors }: ScenesProps): ReactElement {
  return (
    <div className="scenes">
      {state.routes.map(({ key }, index) => (
        <Scene key={key} showing={index === state.index}>
          {descriptors[key]?.render()}
        </Scene>
      ))}
    </div>
  );
}

function PageStack(props: StackProps): ReactNode {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, props);
  return render(<Scenes state={state} descriptors={descriptors} />);
}

function PageTabs({ tabBar, ...props }: TabsProps): ReactNode {
  const { state, descriptors, navigation, render } = useNavigationBuilder(TabRouter, props);
  const bar = tabBar({ state, navigation, insets: useSafeAreaInsets() });
  const isBeside = props.screenOptions.tabBarPosition === 'left';
  return render(
    <div className="plain-view" style={{ flex: 1, flexDirection: isBeside ? 'row' : 'column' }}>
      {isBeside && bar}
      <Scenes state={state} descriptors={descriptors} />
      {!isBeside && bar}
    </div>,
  );
}

export const createStack = createNavigatorFactory(PageStack);
export const createTabs = createNavigatorFactory(PageTabs);
