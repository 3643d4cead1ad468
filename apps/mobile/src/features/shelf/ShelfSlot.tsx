import type { Book } from '@bookbox/rules';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Touch } from '../../components/Touch';
import { themed } from '../../theme/palette';
import { titleLabel } from '../library/bookLabels';
import { BOOK_HEIGHT, LIFT } from './measures';
import { StandingBook } from './StandingBook';

interface Props {
  book: Book;
  width: number;
  chosen: boolean;
  onChoose(copyId: string): void;
}

export const ShelfSlot = memo(function ShelfSlot(props: Props): ReactElement {
  const { book, width, chosen, onChoose } = props;
  const { t } = useTranslation('shelf');
  const title = titleLabel(book.edition, useTranslation('library').t);
  const styles = useStyles();
  return (
    <Touch
      role="radio"
      aria-checked={chosen}
      aria-label={t('book', { title, display: t(`display.${book.copy.display}`) })}
      style={[styles.slot, chosen && styles.chosen, { width }]}
      onPress={() => onChoose(book.copy.id)}
    >
      <StandingBook book={book} />
    </Touch>
  );
});

const useStyles = themed((palette) =>
  StyleSheet.create({
    slot: { height: BOOK_HEIGHT + LIFT, alignItems: 'center', justifyContent: 'flex-end' },
    chosen: { justifyContent: 'flex-start', borderBottomWidth: 4, borderColor: palette.fill },
  }),
);
