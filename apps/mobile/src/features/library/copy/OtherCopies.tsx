import type { Book } from '@bookbox/rules';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Part } from '../../../components/Part';
import { Touch } from '../../../components/Touch';
import { BookLine } from '../BookLine';
import { matchNote } from '../DuplicateWarning';
import { useDuplicates } from '../useBooks';

const MOST_LISTED = 12;

export function OtherCopies({ book }: { book: Book }): ReactElement | null {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const matches = useDuplicates(book.edition, book.copy.id);
  if (matches.length === 0) return null;
  return (
    <Part title={t('copy.otherCopies')}>
      {matches.slice(0, MOST_LISTED).map((match) => (
        <Touch
          key={match.copy.id}
          onPress={() => navigation.dispatch(StackActions.replace('Copy', { id: match.copy.id }))}
        >
          <BookLine
            book={match}
            note={match.edition === book.edition ? undefined : matchNote(match, t)}
          />
        </Touch>
      ))}
    </Part>
  );
}
