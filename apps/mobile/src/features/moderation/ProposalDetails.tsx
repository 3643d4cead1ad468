import { planTermsSchema, type ProposalItem } from '@bookbox/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact } from '../../components/Fact';
import { Column, Inline } from '../../components/Flex';
import { Notice } from '../../components/Notice';
import { Txt } from '../../components/Txt';
import { useZone } from '../../state/clock';
import { subjectLabel } from '../catalog/labels';
import { OutsideLink } from '../catalog/OutsideLink';
import { BeforeAfter } from './BeforeAfter';
import { editionLine, proposalFacts } from './proposalFacts';
import { TermsDiff } from './TermsDiff';

const NO_TERMS = planTermsSchema.parse({});

export function ProposalDetails({ item }: { item: ProposalItem }): ReactElement {
  const { t } = useTranslation('catalog');
  const zone = useZone();
  const { change, source } = item.proposal;
  const facts = proposalFacts(change, zone);
  return (
    <>
      <Column gap="xs">
        <Txt type="caption">{t(`proposals.types.${change.type}`)}</Txt>
        <Txt type="heading" role="heading" aria-level={2}>
          {subjectLabel(change)}
        </Txt>
      </Column>
      {facts.some(([, value]) => value) && (
        <Inline wrap top gap="md">
          {facts.map(([label, value]) =>
            value ? <Fact key={label} label={label} value={value} /> : null,
          )}
        </Inline>
      )}
      {change.type === 'policy' && <TermsDiff before={change.before} after={change.after} />}
      {change.type === 'box' && change.terms && (
        <TermsDiff before={NO_TERMS} after={change.terms} />
      )}
      {change.type === 'edition' && item.listedEdition && (
        <Notice title={t('moderation.listedAs')}>
          <BeforeAfter
            before={editionLine(item.listedEdition)}
            after={editionLine(change.edition)}
          />
        </Notice>
      )}
      {source && (
        <Inline>
          <Txt type="caption">{t('moderation.source')}</Txt>
          <OutsideLink url={source} />
        </Inline>
      )}
      {item.obstacle && <Notice tone="caution" text={item.obstacle} />}
    </>
  );
}
