import { corners, space } from '@bookbox/design';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Glyph } from '../components/Glyph';
import { Touch } from '../components/Touch';
import { Txt } from '../components/Txt';
import { themed } from '../theme/palette';
import { tabRoutes } from './tabs';

interface Props extends BottomTabBarProps {
  rail: boolean;
}

/** The tab bar of a phone, or the side rail of a wider screen. */
export function TabStrip({ state, navigation, insets, rail }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const frame = rail
    ? [styles.rail, { paddingTop: insets.top + space.md, paddingLeft: insets.left }]
    : [styles.bar, { paddingBottom: insets.bottom }];
  return (
    <View role="navigation" style={frame}>
      <View role="tablist" style={rail ? styles.railTabs : styles.barTabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof typeof tabRoutes;
          const selected = index === state.index;
          const ink = selected ? 'accent' : 'faint';
          const label = t(`tabs.${name}`);
          return (
            <Touch
              key={route.key}
              role="tab"
              aria-selected={selected}
              aria-label={label}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={[styles.icon, selected && styles.selected]}>
                <Glyph icon={tabRoutes[name].icon} ink={ink} size={21} />
              </View>
              <Txt
                type="tiny"
                ink={ink}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.3}
              >
                {label}
              </Txt>
            </Touch>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    bar: { backgroundColor: palette.card, borderTopWidth: 1, borderColor: palette.line },
    rail: { backgroundColor: palette.card, borderRightWidth: 1, borderColor: palette.line },
    barTabs: { flexDirection: 'row', paddingHorizontal: space.xs },
    railTabs: { width: 88, gap: space.sm },
    tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2, paddingVertical: 6 },
    icon: { paddingHorizontal: space.md, paddingVertical: space.xs, borderRadius: corners.round },
    selected: { backgroundColor: palette.accent.wash },
  }),
);
