import { corners, space, type Tone } from '@bookbox/design';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { PlainView } from '../platform/plainViews';
import { Glyph } from './Glyph';
import { useTints } from './tints';
import { Touch, type TouchProps } from './Touch';
import { Txt } from './Txt';

interface Props extends Omit<TouchProps, 'children' | 'style'> {
  label: string;
  on: boolean;
  count?: number;
  tone?: Tone;
  /** Shown while off; a tick takes its place while on, so that colour is not the only sign. */
  icon?: LucideIcon;
}

const DrawnChip = memo(function DrawnChip({
  label,
  on,
  count,
  tone = 'accent',
  icon,
  role = 'checkbox',
  ...touch
}: Props): ReactElement {
  const tint = useTints()[on ? tone : 'card'];
  const ink = on ? tone : 'neutral';
  const shownIcon = on ? Check : icon;
  return (
    <Touch
      {...touch}
      role={role}
      aria-checked={role === 'button' ? undefined : on}
      style={styles.target}
    >
      <PlainView style={[styles.chip, tint]}>
        {shownIcon && <Glyph icon={shownIcon} ink={ink} size={14} />}
        <Txt type="smallStrong" ink={ink}>
          {label}
        </Txt>
        {count !== undefined && (
          <Txt type="caption" ink={ink}>
            {count}
          </Txt>
        )}
      </PlainView>
    </Touch>
  );
});

/** Chips come in dozens, and a tap redraws only those that change. */
export function FilterChip({ onPress, ...look }: Props): ReactElement {
  return <DrawnChip {...look} onPress={useLatestCallback(() => onPress?.())} />;
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    marginVertical: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: corners.sheet,
  },
});
