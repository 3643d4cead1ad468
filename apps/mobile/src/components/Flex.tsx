import { space, type Gap } from '@bookbox/design';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PlainView } from '../platform/plainViews';
import type { PlainViewProps } from '../platform/plainViews.types';

interface ColumnProps extends PlainViewProps {
  gap?: Gap | 'none';
  /** Takes the room that is left in its row. */
  grow?: boolean;
}

export function Column({ gap = 'md', grow, style, ...rest }: ColumnProps): ReactElement {
  return <PlainView {...rest} style={[styles[gap], grow && styles.grow, style]} />;
}

interface InlineProps extends ColumnProps {
  wrap?: boolean;
  /** Pushes the first and last child apart. */
  spread?: boolean;
  top?: boolean;
}

export function Inline({
  gap = 'sm',
  grow,
  wrap,
  spread,
  top,
  style,
  ...rest
}: InlineProps): ReactElement {
  return (
    <PlainView
      {...rest}
      style={[
        styles.row,
        styles[gap],
        grow && styles.grow,
        wrap && styles.wrap,
        spread && styles.spread,
        top && styles.top,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1, minWidth: 0 },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start' },
  none: {},
  xs: { gap: space.xs },
  sm: { gap: space.sm },
  md: { gap: space.md },
  lg: { gap: space.lg },
  page: { gap: space.page },
  xl: { gap: space.xl },
  xxl: { gap: space.xxl },
});
