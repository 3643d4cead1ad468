import { space } from '@bookbox/design';
import type { Book } from '@bookbox/rules';
import { useNavigation } from '@react-navigation/native';
import LibraryBig from 'lucide-react-native/icons/library-big';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Blank } from '../../components/Blank';
import { Column } from '../../components/Flex';
import { ScreenPage } from '../../components/ScreenPage';
import { AddActions } from '../../features/library/browse/AddActions';
import { BookList } from '../../features/library/browse/BookList';
import { useBookView } from '../../features/library/browse/browseState';
import { SearchRow } from '../../features/library/browse/SearchRow';
import { SelectionBar } from '../../features/library/browse/SelectionBar';
import { useSelection } from '../../features/library/browse/useSelection';
import { useShownBooks } from '../../features/library/browse/useShownBooks';
import { useBooks } from '../../features/library/useBooks';
import { useAfterPaint } from '../../state/afterPaint';

const NOT_YET: readonly Book[] = [];

export function LibraryScreen(): ReactElement {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const all = useBooks();
  // The page opens at once, and thousands of books are sorted into it just after.
  const listed = useAfterPaint(all, NOT_YET);
  const shown = useShownBooks(listed);
  const isGrid = useAfterPaint(useBookView((view) => view.isGrid));
  const selection = useSelection();
  // Entering or leaving redraws every book, so it follows the bar. A tick is drawn at once.
  const last = useAfterPaint(selection.ids);
  const ticked = (last && selection.ids) ?? last;
  const press = useLatestCallback((id: string) =>
    selection.ids ? selection.toggle(id) : navigation.navigate('Copy', { id }),
  );

  if (all.length === 0) {
    return (
      <ScreenPage tab title={t('title')}>
        <Blank icon={LibraryBig} title={t('empty.title')} body={t('empty.body')} />
        <Column>
          <AddActions spelledOut />
        </Column>
      </ScreenPage>
    );
  }

  const total = t('books', { count: all.length });
  return (
    <ScreenPage
      tab
      fill
      title={t('title')}
      caption={
        shown.books.length === listed.length
          ? total
          : t('booksShown', { shown: shown.books.length, total })
      }
      actions={<AddActions />}
      footer={selection.ids && <SelectionBar selection={selection} shown={shown.books} />}
    >
      <View style={styles.search}>
        <SearchRow />
      </View>
      {listed.length > 0 && (
        <BookList
          isGrid={isGrid}
          shown={shown}
          selection={ticked}
          onPress={press}
          onLongPress={selection.toggle}
          onSelect={selection.start}
        />
      )}
    </ScreenPage>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.page, paddingBottom: space.sm },
});
