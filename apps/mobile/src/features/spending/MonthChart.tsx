import { space } from '@bookbox/design';
import { formatTotal, type MonthBar } from '@bookbox/rules';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Inline } from '../../components/Flex';
import { Txt } from '../../components/Txt';
import { monthLabel } from '../../locales/dates';
import { PlainView } from '../../platform/plainViews';
import { themed } from '../../theme/palette';

const CHART_HEIGHT = 88;
const FLAT = 2;

/** Twelve months as bars. Those in `period` stand out. */
export function MonthChart({ bars, period }: { bars: MonthBar[]; period: string }): ReactElement {
  const styles = useStyles();
  return (
    <Inline gap="xs">
      {bars.map(({ month, spent, height }) => {
        const shown = month.startsWith(period);
        return (
          <PlainView
            key={month}
            accessible
            role="img"
            aria-label={`${monthLabel(month)}: ${formatTotal(spent)}`}
            style={styles.month}
          >
            <PlainView style={styles.track}>
              <PlainView
                style={[
                  styles.bar,
                  shown && styles.shown,
                  { height: Math.max(FLAT, height * CHART_HEIGHT) },
                ]}
              />
            </PlainView>
            <Txt
              type="caption"
              ink={month === period ? 'plain' : 'faint'}
              centred
              maxFontSizeMultiplier={1.5}
              style={month === period && styles.marked}
            >
              {monthLabel(month, 'short').charAt(0)}
            </Txt>
          </PlainView>
        );
      })}
    </Inline>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    month: { flex: 1, gap: space.xs },
    track: { height: CHART_HEIGHT, justifyContent: 'flex-end' },
    bar: { backgroundColor: palette.fieldLine, borderTopLeftRadius: 4, borderTopRightRadius: 4 },
    shown: { backgroundColor: palette.fill },
    marked: { textDecorationLine: 'underline' },
  }),
);
