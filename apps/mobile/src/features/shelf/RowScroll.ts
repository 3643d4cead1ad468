import type { Book } from '@bookbox/rules';
import type { RefObject } from 'react';
import type { FlatList } from 'react-native';

/** Where a row is scrolled to. It changes on every frame, so it is not React state. */
export class RowScroll {
  readonly list: RefObject<FlatList<Book> | null> = { current: null };
  offset = 0;
  viewWidth = 0;
  contentWidth = 0;

  scrollTo(offset: number): void {
    const reachable = Math.max(Math.min(offset, this.contentWidth - this.viewWidth), 0);
    if (reachable === this.offset) return;
    this.offset = reachable;
    this.list.current?.scrollToOffset({ offset: reachable, animated: false });
  }

  /** Scrolls no further than it takes to show this stretch of the row. */
  reveal(from: number, to: number): void {
    this.scrollTo(Math.min(Math.max(this.offset, to - this.viewWidth), from));
  }
}
