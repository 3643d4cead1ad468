import { shelfRow } from '@bookbox/rules';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import Library from 'lucide-react-native/icons/library';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../api/records';
import { Blank } from '../../components/Blank';
import { ScreenPage } from '../../components/ScreenPage';
import { useBooks } from '../../features/library/useBooks';
import { Bookshelf } from '../../features/shelf/Bookshelf';
import { ShelfChoice } from '../../features/shelf/ShelfChoice';
import { useAfterPaint } from '../../state/afterPaint';

type Props = StaticScreenProps<{ shelfId?: string } | undefined>;

export function ShelfViewScreen({ route }: Props): ReactElement {
  const { t } = useTranslation(['shelf', 'library']);
  const navigation = useNavigation();
  const shelfId = useRecord('shelves', route.params?.shelfId)?.id;
  const books = useBooks();
  // The page opens at once, and thousands of books are sorted into it just after.
  const isOpen = useAfterPaint(true, false);
  const row = useMemo(() => isOpen && shelfRow(books, shelfId), [books, isOpen, shelfId]);

  return (
    <ScreenPage title={t('title')} caption={row ? t('library:books', { count: row.length }) : ' '}>
      <ShelfChoice
        shelfId={shelfId}
        onChange={(id) => navigation.navigate('ShelfView', { shelfId: id })}
      />
      {row && row.length > 0 && <Bookshelf key={shelfId} row={row} />}
      {row && row.length === 0 && (
        <Blank
          icon={Library}
          title={t('empty.title')}
          body={t('empty.body')}
          action={{
            label: t('empty.action'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Library' }, { pop: true }),
          }}
        />
      )}
    </ScreenPage>
  );
}
