import { corners, space } from '@bookbox/design';
import { countToAnswer } from '@bookbox/rules';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import LibraryBig from 'lucide-react-native/icons/library-big';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Wallet from 'lucide-react-native/icons/wallet';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Glyph } from '../components/Glyph';
import { Touch } from '../components/Touch';
import { Txt } from '../components/Txt';
import { useTrailingBoxes } from '../features/skips/useBoxes';
import { PlainView } from '../platform/plainViews';
import { useClock } from '../state/clock';
import { themed } from '../theme/palette';
import type { TabName } from './paths';

const ICONS = {
  Dashboard: LayoutDashboard,
  Decisions: ListChecks,
  Calendar: CalendarDays,
  Library: LibraryBig,
  Spending: Wallet,
  More: Ellipsis,
};

const MOST_COUNTED = 99;

interface Props {
  name: TabName;
  selected: boolean;
  count?: number;
  onSelect(name: TabName): void;
}

export const TabButton = memo(function TabButton({
  name,
  selected,
  count = 0,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const ink = selected ? 'accent' : 'faint';
  const label = t(`tabs.${name}`);
  return (
    <Touch
      role="tab"
      aria-selected={selected}
      aria-label={count > 0 ? t('tabs.undecided', { name: label, count }) : label}
      onPress={() => onSelect(name)}
      style={styles.tab}
    >
      <PlainView style={[styles.icon, selected && styles.selected]}>
        <Glyph icon={ICONS[name]} ink={ink} size={21} />
        {count > 0 && (
          <PlainView style={styles.count}>
            <Txt type="tiny" ink="onFill" centred maxFontSizeMultiplier={1.3}>
              {count > MOST_COUNTED ? `${MOST_COUNTED}+` : count}
            </Txt>
          </PlainView>
        )}
      </PlainView>
      <Txt type="tiny" ink={ink} numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.3}>
        {label}
      </Txt>
    </Touch>
  );
});

export const DecisionsTabButton = memo(function DecisionsTabButton(props: Props): ReactElement {
  return <TabButton {...props} count={countToAnswer(useTrailingBoxes(), useClock().now)} />;
});

const useStyles = themed((palette) =>
  StyleSheet.create({
    tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2, paddingVertical: 6 },
    icon: {
      position: 'relative',
      paddingHorizontal: space.md,
      paddingVertical: space.xs,
      borderRadius: corners.round,
    },
    selected: { backgroundColor: palette.accent.wash },
    count: {
      position: 'absolute',
      top: -2,
      left: 26,
      minWidth: 18,
      paddingHorizontal: space.xs,
      paddingVertical: 2,
      borderRadius: corners.round,
      backgroundColor: palette.fill,
    },
  }),
);
