import type { Book } from '@bookbox/rules';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../../api/records';
import { Column, Inline } from '../../../components/Flex';
import { Txt } from '../../../components/Txt';
import { BadgeRow } from '../badges/BadgeRow';
import { titleLabel } from '../bookLabels';
import { CopyCover } from '../CopyCover';

export function CopySummary({ book, children }: PropsWithChildren<{ book: Book }>): ReactElement {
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
        {children}
      </Column>
    </Inline>
  );
}
