import { space } from '@bookbox/design';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { memo, type ReactElement, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { PlainView } from '../platform/plainViews';

function Gap(): ReactElement {
  return <PlainView style={styles.gap} />;
}

/** In points beyond the screen: about one card, since each costs time at every edit. */
const DRAWN_AHEAD = 150;

// Holding the old first row in place would hide rows that a filter or a save puts above it.
const FROM_THE_TOP = { disabled: true };

function List<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }): ReactElement {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      ItemSeparatorComponent={Gap}
      contentContainerStyle={content}
      maintainVisibleContentPosition={FROM_THE_TOP}
      drawDistance={DRAWN_AHEAD}
      {...props}
    />
  );
}

/** A long list with the page's margins, for a `ScreenPage` with `fill`. Each redraw measures it. */
export const PageList = memo(List) as typeof List;

const content = { paddingHorizontal: space.page, paddingTop: space.xs, paddingBottom: space.xxl };

const styles = StyleSheet.create({ gap: { height: space.md } });
