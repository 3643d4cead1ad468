import { localDate } from '@bookbox/rules';
import type { Proposal } from '@bookbox/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Action } from '../../components/Action';
import { Inline } from '../../components/Flex';
import { Panel } from '../../components/Panel';
import { Tag } from '../../components/Tag';
import { Txt } from '../../components/Txt';
import { dateLabel } from '../../locales/dates';
import { useZone } from '../../state/clock';
import { subjectLabel } from './labels';

const TONES = { unsent: 'neutral', pending: 'note', approved: 'good', rejected: 'danger' } as const;

export function ProposalCard({
  proposal,
  onWithdraw,
}: {
  proposal: Proposal;
  onWithdraw(): void;
}): ReactElement {
  const { t } = useTranslation('catalog');
  const zone = useZone();
  const { change, proposedAt, reason } = proposal;
  const status = proposedAt ? proposal.status : 'unsent';
  const name = subjectLabel(change);
  return (
    <Panel testID="proposal">
      <Inline spread wrap>
        <Txt type="caption">
          {t(`proposals.types.${change.type}`)}
          {proposedAt && ` · ${dateLabel(localDate(Date.parse(proposedAt), zone))}`}
        </Txt>
        <Tag label={t(`proposals.statuses.${status}`)} tone={TONES[status]} />
      </Inline>
      <Txt type="strong">{name}</Txt>
      {reason ? <Txt ink="faint">{reason}</Txt> : null}
      {proposal.status === 'pending' && (
        <Action
          label={t('proposals.withdraw')}
          aria-label={t('proposals.withdrawNamed', { name })}
          onPress={onWithdraw}
        />
      )}
    </Panel>
  );
}
