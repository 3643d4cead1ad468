import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { memo, type ReactElement, type Ref } from 'react';
import { LIST_LAYOUT } from './listLayout';

/** In points beyond the screen: about one card, since each costs time at every edit. */
const DRAWN_AHEAD = 150;

// Holding the old first row in place would hide rows that a filter or a save puts above it.
const FROM_THE_TOP = { disabled: true };

function List<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }): ReactElement {
  return (
    <FlashList
      {...LIST_LAYOUT}
      maintainVisibleContentPosition={FROM_THE_TOP}
      drawDistance={DRAWN_AHEAD}
      {...props}
    />
  );
}

/** A long list with the page's margins, for a `ScreenPage` with `fill`. Each redraw measures it. */
export const PageList = memo(List) as typeof List;
