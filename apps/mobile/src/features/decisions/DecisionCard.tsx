import { space } from '@bookbox/design';
import {
  boxMonthOf,
  formatMoney,
  isPencilled,
  isUnconfirmed,
  skipsLeftAsRecorded,
  skipVerdict,
  type BoxCycle,
} from '@bookbox/rules';
import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconAction } from '../../components/Action';
import { Column, Inline } from '../../components/Flex';
import { Panel } from '../../components/Panel';
import { Touch } from '../../components/Touch';
import { Txt } from '../../components/Txt';
import { useClock } from '../../state/clock';
import { CycleReveals } from '../reveals/CycleReveals';
import { Countdown } from '../skips/Countdown';
import type { CycleKey } from '../skips/CycleSheet';
import { DecisionChoices } from '../skips/DecisionChoices';
import { DidYouSkip } from '../skips/DidYouSkip';
import { SkipCaveat } from '../skips/SkipCaveat';
import { StatusTag } from '../skips/StatusTag';
import { deadlineLabel, paysForLabel, skipsLeftLabel } from '../skips/words';

interface Props extends BoxCycle {
  onMore(cycle: CycleKey): void;
}

export const DecisionCard = memo(function DecisionCard({ onMore, ...item }: Props): ReactElement {
  const { t } = useTranslation('skips');
  const navigation = useNavigation();
  const clock = useClock();
  const { box, cycle } = item;
  const { id, name, boxId } = box.subscription;
  const verdict = skipVerdict(box, cycle, clock);
  const undecided = cycle.decision === 'undecided';
  const left = skipsLeftLabel(box.policy, skipsLeftAsRecorded(box.policy, cycle, verdict));
  const facts = [
    box.policy.method !== 'none' && t('skipsLeft.inline', { value: left }),
    paysForLabel(cycle, box.policy),
  ];
  return (
    <Panel testID="decision" style={styles.card}>
      <Column gap="xs">
        <Inline gap="xs" style={styles.top}>
          <Touch
            role="link"
            style={styles.title}
            onPress={() => navigation.navigate('Subscription', { id })}
          >
            <Txt type="heading">{name}</Txt>
          </Touch>
          <Txt
            type="figure"
            ink={cycle.decision === 'skip' ? 'faint' : 'plain'}
            style={[styles.price, cycle.decision === 'skip' && styles.struck]}
          >
            {formatMoney(cycle.cost.price, cycle.cost.currency)}
          </Txt>
          <IconAction
            kind="quiet"
            icon={Ellipsis}
            label={t('decisions.more', { name })}
            onPress={() => onMore(cycle)}
          />
        </Inline>
        <Inline wrap spread gap="xs">
          <Txt type="smallStrong" ink={undecided ? 'plain' : 'faint'}>
            {deadlineLabel(cycle, box.policy, clock.zone)}
          </Txt>
          {undecided ? <Countdown closesAt={cycle.closesAt} /> : <StatusTag cycle={cycle} />}
        </Inline>
        <Inline wrap spread gap="xs">
          <Txt type="small" ink="faint">
            {facts.filter(Boolean).join(' · ')}
          </Txt>
          {isPencilled(cycle, clock.now) && !isUnconfirmed(cycle) && <StatusTag cycle={cycle} />}
        </Inline>
        {cycle.record?.note ? (
          <Txt type="small" numberOfLines={3}>
            “{cycle.record.note}”
          </Txt>
        ) : null}
      </Column>
      {boxId && <CycleReveals compact boxId={boxId} month={boxMonthOf(cycle, box.policy)} />}
      {cycle.decision !== 'skip' && <SkipCaveat {...item} verdict={verdict} />}
      {isUnconfirmed(cycle) ? (
        <DidYouSkip {...item} />
      ) : (
        <DecisionChoices {...item} verdict={verdict} />
      )}
    </Panel>
  );
});

const styles = StyleSheet.create({
  card: { paddingTop: space.xs },
  top: { marginRight: -space.md, marginBottom: -space.xs },
  title: { flex: 1, justifyContent: 'center', paddingVertical: space.xs },
  price: { flexShrink: 0 },
  struck: { textDecorationLine: 'line-through' },
});
