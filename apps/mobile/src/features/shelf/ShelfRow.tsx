import { space, TOUCH_TARGET } from '@bookbox/design';
import { type Book, bookStarts } from '@bookbox/rules';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { lazyModule } from '../../components/lazyModule';
import { themed } from '../../theme/palette';
import { usePhotoSets } from '../photos/useCopyPhotos';
import { slotWidth } from './measures';
import { RowScroll } from './RowScroll';
import { ShelfSlot } from './ShelfSlot';

// The books are shown first: reanimated takes longer to load than they do to draw.
const useDragging = lazyModule(() => import('./Dragging'));

interface Props {
  row: readonly Book[];
  /** The index of the chosen book, or -1. */
  chosen: number;
  onChoose(copyId: string): void;
  onMove(copyId: string, to: number): void;
}

const copyIdOf = ({ copy }: Book): string => copy.id;

export function ShelfRow({ row, chosen, onChoose, onMove }: Props): ReactElement {
  const { t } = useTranslation('shelf');
  const styles = useStyles();
  const { module } = useDragging();
  const photos = usePhotoSets();
  const [scroll] = useState(() => new RowScroll());
  const widths = useMemo(
    () => row.map(({ copy }) => slotWidth(photos.get(copy.id))),
    [row, photos],
  );
  const starts = useMemo(() => bookStarts(widths, space.page), [widths]);

  const [start, end] = chosen < 0 ? [] : starts.slice(chosen, chosen + 2);
  useEffect(() => {
    if (start && end) scroll.reveal(start - TOUCH_TARGET, end + TOUCH_TARGET);
  }, [scroll, start, end]);

  // Not a FlashList, which estimates where unseen items lie: a drop needs their exact places.
  const list = (
    <FlatList
      ref={scroll.list}
      horizontal
      role="radiogroup"
      aria-label={t('row')}
      data={row}
      extraData={chosen}
      keyExtractor={copyIdOf}
      getItemLayout={(_, index) => ({ index, length: widths[index]!, offset: starts[index]! })}
      windowSize={3}
      contentContainerStyle={styles.books}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (scroll.offset = nativeEvent.contentOffset.x)}
      onLayout={({ nativeEvent }) => (scroll.viewWidth = nativeEvent.layout.width)}
      onContentSizeChange={(width) => (scroll.contentWidth = width)}
      renderItem={({ item, index }) => (
        <ShelfSlot
          book={item}
          width={widths[index]!}
          chosen={index === chosen}
          onChoose={onChoose}
        />
      )}
    />
  );
  return (
    <View style={styles.shelf}>
      {module ? (
        <module.Dragging row={row} starts={starts} scroll={scroll} onMove={onMove}>
          {list}
        </module.Dragging>
      ) : (
        list
      )}
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    shelf: { marginHorizontal: -space.page, borderBottomWidth: 8, borderColor: palette.line },
    books: { paddingHorizontal: space.page },
  }),
);
