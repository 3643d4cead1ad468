// React Navigation's routers in bare elements. Its own browser views wrap each screen in headers,
// animations and measuring that the app does not use.
import type { BottomTabBarProps, BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import {
  createNavigatorFactory,
  StackRouter,
  TabRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAfterPaint } from '../state/afterPaint';

interface StackProps {
  children: ReactNode;
}

interface TabsProps extends StackProps {
  screenOptions: BottomTabNavigationOptions;
  tabBar(props: Pick<BottomTabBarProps, 'state' | 'insets'> & { navigation: unknown }): ReactNode;
}

/** Drawn from its first showing on, even once its route has gone. See assets/web.css. */
function Scene({ showing, content }: { showing: boolean; content: ReactNode }): ReactNode {
  const [drawn, draw] = useState(showing && content);
  if (content && content !== drawn && (showing || drawn)) draw(content);
  return (
    drawn && (
      <div className="plain-view scene" aria-hidden={!showing}>
        {drawn}
      </div>
    )
  );
}

interface ScenesProps {
  state: { index: number; routes: { key: string }[] };
  descriptors: Record<string, { render(): ReactNode }>;
}

function Scenes({ state, descriptors }: ScenesProps): ReactElement {
  const showing = state.routes[state.index]?.key;
  // A closed screen is hidden at once, and taken apart once the one under it is painted.
  const before = useAfterPaint(state.routes);
  const keys = new Set([...before, ...state.routes].map(({ key }) => key));
  return (
    <div className="scenes">
      {[...keys].map((key) => (
        <Scene key={key} showing={key === showing} content={descriptors[key]?.render()} />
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
