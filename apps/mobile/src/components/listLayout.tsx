import { space } from '@bookbox/design';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PlainView } from '../platform/plainViews';

function Gap(): ReactElement {
  return <PlainView style={styles.gap} />;
}

/** The page's margins and gaps, as the props of a list that fills a `ScreenPage`. */
export const LIST_LAYOUT = {
  keyboardShouldPersistTaps: 'handled',
  ItemSeparatorComponent: Gap,
  contentContainerStyle: {
    paddingHorizontal: space.page,
    paddingTop: space.xs,
    paddingBottom: space.xxl,
  },
} as const;

const styles = StyleSheet.create({ gap: { height: space.md } });
