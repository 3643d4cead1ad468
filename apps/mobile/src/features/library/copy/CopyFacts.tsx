import { type Book, localDate } from '@bookbox/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact } from '../../../components/Fact';
import { Inline } from '../../../components/Flex';
import { Panel } from '../../../components/Panel';
import { Part } from '../../../components/Part';
import { dateLabel } from '../../../locales/dates';
import { useZone } from '../../../state/clock';

export function CopyFacts({ book: { copy, edition } }: { book: Book }): ReactElement {
  const { t } = useTranslation('library');
  const zone = useZone();
  const source = copy.imported && t(`sources.${copy.imported.source}`, { ns: 'importing' });
  return (
    <Part title={t('copy.edition')}>
      <Panel>
        <Inline wrap top gap="lg">
          {edition.isbn ? <Fact label={t('copy.isbn')} value={edition.isbn} /> : null}
          {edition.boxName ? <Fact label={t('copy.box')} value={edition.boxName} /> : null}
          <Fact label={t('form.acquiredVia')} value={t(`form.via.${copy.acquiredVia}`)} />
          {copy.addedAt ? (
            <Fact
              label={t('copy.added')}
              value={dateLabel(localDate(Date.parse(copy.addedAt), zone))}
              detail={source ?? undefined}
            />
          ) : null}
        </Inline>
      </Panel>
    </Part>
  );
}
