import { corners, space } from '@bookbox/design';
import type { Book } from '@bookbox/rules';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Glyph } from '../../../components/Glyph';
import { Touch } from '../../../components/Touch';
import { Txt } from '../../../components/Txt';
import { PlainView } from '../../../platform/plainViews';
import { themed } from '../../../theme/palette';
import { BadgeRow } from '../badges/BadgeRow';
import { titleLabel } from '../bookLabels';
import { BookLine } from '../BookLine';
import { CopyCover } from '../CopyCover';

interface Props {
  book: Book;
  isTile: boolean;
  /** Undefined unless copies are being selected. */
  selected?: boolean;
  onPress(copyId: string): void;
  onLongPress(copyId: string): void;
}

/** Half the gap between two tiles. */
export const ITEM_INSET = 6;

export const BookItem = memo(function BookItem({
  book,
  isTile,
  selected,
  onPress,
  onLongPress,
}: Props): ReactElement {
  const { t } = useTranslation('library');
  const styles = useStyles();
  const { copy, edition } = book;
  const title = titleLabel(edition, t);
  const note = [copy.read && t('read'), !copy.owned && t('imported.short')]
    .filter(Boolean)
    .join(' · ');
  return (
    <Touch
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      testID="book"
      onPress={() => onPress(copy.id)}
      onLongPress={() => onLongPress(copy.id)}
      style={[
        styles.item,
        selected && styles.selected,
        !isTile && selected !== undefined && styles.besideMark,
      ]}
    >
      {isTile ? (
        <PlainView style={styles.tile}>
          <PlainView style={styles.words}>
            <Txt type="smallStrong" numberOfLines={1}>
              {title}
            </Txt>
            <Txt type="small" ink="faint" numberOfLines={1}>
              {edition.author}
            </Txt>
            <Txt type="caption" numberOfLines={1}>
              {[edition.boxName, note].filter(Boolean).join(' · ')}
            </Txt>
          </PlainView>
          <CopyCover book={book}>
            <BadgeRow badges={copy} />
          </CopyCover>
        </PlainView>
      ) : (
        <BookLine book={book} note={note} />
      )}
      {selected !== undefined && (
        <PlainView style={[styles.mark, selected && styles.marked]}>
          <Glyph
            icon={selected ? CircleCheck : Circle}
            ink={selected ? 'onFill' : 'faint'}
            size={24}
          />
        </PlainView>
      )}
    </Touch>
  );
});

const useStyles = themed((palette) =>
  StyleSheet.create({
    item: {
      position: 'relative',
      flexGrow: 1,
      marginBottom: 2,
      padding: ITEM_INSET,
      borderRadius: corners.card,
    },
    selected: { backgroundColor: palette.accent.wash },
    besideMark: { paddingRight: space.xxl + space.md },
    // The cover is drawn first, but a screen reader says the title before the badges on it.
    tile: { flexDirection: 'column-reverse' },
    words: { marginTop: space.sm },
    mark: {
      position: 'absolute',
      top: space.md,
      right: space.md,
      borderRadius: corners.round,
      backgroundColor: palette.card,
    },
    marked: { backgroundColor: palette.fill },
  }),
);
