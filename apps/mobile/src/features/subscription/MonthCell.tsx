import { corners, space, type Tone } from '@bookbox/design';
import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Glyph } from '../../components/Glyph';
import { useTints } from '../../components/tints';
import { Touch, type TouchProps } from '../../components/Touch';
import { Txt } from '../../components/Txt';
import { monthLabel } from '../../locales/dates';
import { PlainView } from '../../platform/plainViews';
import { usePalette } from '../../theme/palette';

interface Props extends Omit<TouchProps, 'children' | 'style'> {
  month: string;
  tone: Tone;
  icon: LucideIcon;
  mark?: string;
  dashed?: boolean;
  /** The cycle to decide. */
  current?: boolean;
}

export function MonthCell({
  month,
  tone,
  icon,
  mark,
  dashed,
  current,
  ...touch
}: Props): ReactElement {
  const tint = useTints()[tone];
  const outline = { borderColor: usePalette().ink };
  return (
    <PlainView style={styles.slot}>
      <Touch {...touch} style={[styles.cell, tint, dashed && styles.dashed, current && outline]}>
        <Txt type="caption" ink={tone}>
          {monthLabel(month, 'short')}
        </Txt>
        <Glyph icon={icon} ink={tone} size={16} />
        <Txt type="tiny" ink={mark ? 'plain' : 'faint'}>
          {mark ?? `’${month.slice(2, 4)}`}
        </Txt>
      </Touch>
    </PlainView>
  );
}

/** `MonthCell`s, six to a row. */
export function MonthCells({ children }: PropsWithChildren): ReactElement {
  return <PlainView style={styles.grid}>{children}</PlainView>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -2 },
  slot: { width: '16.66%', padding: 2 },
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: corners.small,
  },
  dashed: { borderStyle: 'dashed' },
});
