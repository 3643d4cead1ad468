import type { Book } from '@bookbox/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/Flex';
import { Txt } from '../../components/Txt';
import { useAfterPaint } from '../../state/afterPaint';
import { ChosenBook } from './ChosenBook';
import { moveBook } from './shelfEdits';
import { ShelfRow } from './ShelfRow';
import { TurnAll } from './TurnAll';

export function Bookshelf({ row }: { row: readonly Book[] }): ReactElement {
  const { t } = useTranslation('shelf');
  const [chosenId, choose] = useState<string>();
  const at = row.findIndex(({ copy }) => copy.id === chosenId);
  // The book rises first, and its buttons follow.
  const describedId = useAfterPaint(chosenId);
  const place = row.findIndex(({ copy }) => copy.id === describedId);
  const book = row[place];
  const move = (copyId: string, to: number): void =>
    void moveBook(row, copyId, to).then(() => choose(copyId));
  return (
    <Column>
      <ShelfRow row={row} chosen={at} onChoose={choose} onMove={move} />
      {book ? (
        <ChosenBook book={book} at={place} total={row.length} onMove={move} />
      ) : (
        <Txt type="small" ink="faint" centred>
          {t('hint')}
        </Txt>
      )}
      <TurnAll row={row} />
    </Column>
  );
}
