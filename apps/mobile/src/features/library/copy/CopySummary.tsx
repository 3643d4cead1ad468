import type { Book } from '@bookbox/rules';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { saveChanges, useRecord } from '../../../api/records';
import { TickBox } from '../../../components/fields/TickBox';
import { Column, Inline } from '../../../components/Flex';
import { Txt } from '../../../components/Txt';
import { BadgeRow } from '../badges/BadgeRow';
import { titleLabel } from '../bookLabels';
import { CopyCover } from '../CopyCover';

function ReadTick({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('library');
  const save = (read: boolean): void =>
    void saveChanges([{ op: 'put', kind: 'copies', id, fields: { read } }]);
  return (
    <TickBox label={t('read')} value={useRecord('copies', id)?.read ?? false} onChange={save} />
  );
}

export const CopySummary = memo(function CopySummary({ book }: { book: Book }): ReactElement {
  const { t } = useTranslation('library');
  const { edition, copy } = book;
  const series = useRecord('series', edition.seriesId)?.name;
  const index = edition.seriesIndex;
  return (
    <Inline top gap="lg">
      <CopyCover book={book} width={120} />
      <Column gap="sm" grow>
        <Column gap="xs">
          <Txt type="title" role="heading" aria-level={2} selectable>
            {titleLabel(edition, t)}
          </Txt>
          {edition.author ? <Txt ink="faint">{edition.author}</Txt> : null}
          {series ? (
            <Txt type="caption">
              {index === null ? series : t('copy.inSeries', { name: series, index })}
            </Txt>
          ) : null}
        </Column>
        <BadgeRow badges={copy} />
        <ReadTick id={copy.id} />
      </Column>
    </Inline>
  );
});
