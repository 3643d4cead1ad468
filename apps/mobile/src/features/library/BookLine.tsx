import type { Book } from '@bookbox/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Inline } from '../../components/Flex';
import { Txt } from '../../components/Txt';
import { BadgeRow } from './badges/BadgeRow';
import { titleLabel } from './bookLabels';
import { CopyCover } from './CopyCover';
import { BookHeading } from './BookHeading';

/** A copy in a list: cover, title, author, box and badges. */
export function BookLine({ book, note }: { book: Book; note?: string }): ReactElement {
  const { t } = useTranslation('library');
  const { edition, copy } = book;
  const byline = [edition.author, edition.boxName].filter(Boolean).join(' · ');
  return (
    <Inline gap="md">
      <CopyCover book={book} width={48} />
      <Column gap="xs" grow>
        <Column gap="none">
          <BookHeading title={titleLabel(edition, t)} byline={byline} />
          {note ? <Txt type="caption">{note}</Txt> : null}
        </Column>
        <BadgeRow badges={copy} />
      </Column>
    </Inline>
  );
}
