import type { Book } from '@bookbox/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCoverUri } from '../photos/useCopyPhotos';
import { BookCover, type BookCoverProps } from './BookCover';
import { titleLabel } from './bookLabels';

/** The cover of one of the user's copies, wherever it is shown. */
export function CopyCover({
  book,
  ...cover
}: { book: Book } & Omit<BookCoverProps, 'title'>): ReactElement {
  const { t } = useTranslation('library');
  const imageUri = useCoverUri(book.copy.id);
  return <BookCover imageUri={imageUri} {...cover} title={titleLabel(book.edition, t)} />;
}
