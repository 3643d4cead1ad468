import { corners, space, type Tone } from '@bookbox/design';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PlainView } from '../platform/plainViews';
import type { PlainViewProps } from '../platform/plainViews.types';
import { useTints } from './tints';

interface Props extends PlainViewProps {
  tone?: Tone;
  /** No padding, for a panel of `EntryRow`s. */
  flush?: boolean;
}

/** A card. */
export function Panel({ tone, flush, style, ...rest }: Props): ReactElement {
  const tint = useTints()[tone ?? 'card'];
  return (
    <PlainView
      {...rest}
      style={[styles.panel, tint, flush ? styles.flush : styles.padded, style]}
    />
  );
}

const styles = StyleSheet.create({
  panel: { borderWidth: 1, borderRadius: corners.card },
  padded: { padding: space.lg, gap: space.md },
  flush: { overflow: 'hidden', paddingVertical: space.xs },
});
