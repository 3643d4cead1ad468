import { typeScale, type Palette, type Tone, type TypeStyle } from '@bookbox/design';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PlainText } from '../platform/plainViews';
import type { PlainTextProps } from '../platform/plainViews.types';
import { themed } from '../theme/palette';

export type Ink = Tone | 'plain' | 'faint' | 'onFill';

export function inkColour(palette: Palette, ink: Ink): string {
  if (ink === 'plain') return palette.ink;
  if (ink === 'faint') return palette.faintInk;
  return ink === 'onFill' ? palette.onFill : palette[ink].ink;
}

interface Props extends PlainTextProps {
  type?: TypeStyle;
  /** Captions are faint unless told otherwise. */
  ink?: Ink;
  centred?: boolean;
}

export const Txt = memo(function Txt({
  type = 'body',
  ink,
  centred,
  style,
  ...rest
}: Props): ReactElement {
  const colour = useInks()[ink ?? (type === 'caption' ? 'faint' : 'plain')];
  return (
    <PlainText
      {...rest}
      style={[styles.text, styles[type], colour, centred && styles.centred, style]}
    />
  );
});

const styles = StyleSheet.create({
  ...typeScale,
  text: { flexShrink: 1 },
  centred: { textAlign: 'center' },
});

const useInks = themed((palette) =>
  StyleSheet.create({
    plain: { color: palette.ink },
    faint: { color: palette.faintInk },
    onFill: { color: palette.onFill },
    neutral: { color: palette.neutral.ink },
    accent: { color: palette.accent.ink },
    good: { color: palette.good.ink },
    caution: { color: palette.caution.ink },
    danger: { color: palette.danger.ink },
    note: { color: palette.note.ink },
  }),
);
