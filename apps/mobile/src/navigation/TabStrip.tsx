import { space } from '@bookbox/design';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PlainView } from '../platform/plainViews';
import { themed } from '../theme/palette';
import type { TabName } from './paths';
import { DecisionsTabButton, TabButton } from './TabButton';

interface Props extends BottomTabBarProps {
  rail: boolean;
}

/** The tab bar of a phone, or the side rail of a wider screen. */
export function TabStrip({ state, navigation, insets, rail }: Props): ReactElement {
  const select = useCallback((name: TabName) => navigation.navigate(name), [navigation]);
  const styles = useStyles();
  const frame = rail
    ? [styles.rail, { paddingTop: insets.top + space.md, paddingLeft: insets.left }]
    : [styles.bar, { paddingBottom: insets.bottom }];
  return (
    <PlainView role="navigation" style={frame}>
      <PlainView role="tablist" style={rail ? styles.railTabs : styles.barTabs}>
        {state.routes.map((route, index) => {
          const Tab = route.name === 'Decisions' ? DecisionsTabButton : TabButton;
          return (
            <Tab
              key={route.key}
              name={route.name as TabName}
              selected={index === state.index}
              onSelect={select}
            />
          );
        })}
      </PlainView>
    </PlainView>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    bar: { backgroundColor: palette.card, borderTopWidth: 1, borderColor: palette.line },
    rail: { backgroundColor: palette.card, borderRightWidth: 1, borderColor: palette.line },
    barTabs: { flexDirection: 'row', paddingHorizontal: space.xs },
    railTabs: { width: 88, gap: space.sm },
  }),
);
