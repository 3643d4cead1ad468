import type { ToneColours } from '@bookbox/design';
import { StyleSheet } from 'react-native';
import { themed } from '../theme/palette';

const tint = ({ wash, line }: ToneColours): { backgroundColor: string; borderColor: string } => ({
  backgroundColor: wash,
  borderColor: line,
});

/** The background and border of each tone, and of a plain card. */
export const useTints = themed((palette) =>
  StyleSheet.create({
    card: tint({ ink: palette.ink, wash: palette.card, line: palette.line }),
    neutral: tint(palette.neutral),
    accent: tint(palette.accent),
    good: tint(palette.good),
    caution: tint(palette.caution),
    danger: tint(palette.danger),
    note: tint(palette.note),
  }),
);
