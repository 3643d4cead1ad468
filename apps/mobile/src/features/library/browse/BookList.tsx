import { space } from '@bookbox/design';
import { type Book, NO_FILTER } from '@bookbox/rules';
import type { FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, type ReactElement, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Blank } from '../../../components/Blank';
import { PageList } from '../../../components/PageList';
import { BookItem, ITEM_INSET } from './BookItem';
import { useBookFilter } from './browseState';
import { FilterChips } from './FilterChips';
import { LibraryLinks } from './LibraryLinks';
import type { ShownBooks } from './useShownBooks';

interface Props {
  isGrid: boolean;
  shown: ShownBooks;
  selection: ReadonlySet<string> | undefined;
  onPress(copyId: string): void;
  onLongPress(copyId: string): void;
  onSelect(): void;
}

const TILE_WIDTH = 190;
const MOST_COLUMNS = 4;

// Keyed by place, a search redraws the few cells in view instead of replacing them.
const placeOf = (_book: Book, index: number): string => String(index);

export const BookList = memo(function BookList({
  isGrid,
  shown,
  selection,
  onPress,
  onLongPress,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation('library');
  const {
    books,
    order,
    filter: { search, badges, shelfId, seriesId },
  } = shown;
  const { width } = useWindowDimensions();
  const columns = isGrid ? Math.min(Math.max(Math.floor(width / TILE_WIDTH), 2), MOST_COLUMNS) : 1;
  const list = useRef<FlashListRef<Book>>(null);
  useEffect(
    () => list.current?.scrollToOffset({ offset: 0, animated: false }),
    [search, badges, shelfId, seriesId, order],
  );

  const renderItem = useCallback(
    ({ item }: { item: Book }) => (
      <BookItem
        book={item}
        isTile={isGrid}
        selected={selection?.has(item.copy.id)}
        onPress={onPress}
        onLongPress={onLongPress}
      />
    ),
    [isGrid, selection, onPress, onLongPress],
  );
  return (
    <PageList
      key={columns}
      ref={list}
      data={books}
      numColumns={columns}
      keyExtractor={placeOf}
      renderItem={renderItem}
      ItemSeparatorComponent={null}
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          <FilterChips shown={shown} />
          <LibraryLinks shelfId={shelfId} onSelect={onSelect} />
        </>
      }
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        <Blank
          icon={SearchX}
          tone="neutral"
          title={t('filter.none')}
          body={t('filter.noneBody')}
          action={{ label: t('filter.clear'), onPress: () => useBookFilter.setState(NO_FILTER) }}
        />
      }
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.page - ITEM_INSET, paddingBottom: space.xxl },
  header: { paddingHorizontal: ITEM_INSET },
});
