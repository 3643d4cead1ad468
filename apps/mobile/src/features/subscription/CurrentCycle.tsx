import { boxMonthOf, isUnconfirmed, type BoxCycle, type SkipVerdict } from '@bookbox/rules';
import { useNavigation } from '@react-navigation/native';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Action } from '../../components/Action';
import { Column, Inline } from '../../components/Flex';
import { Panel } from '../../components/Panel';
import { Txt } from '../../components/Txt';
import { useZone } from '../../state/clock';
import { CycleReveals } from '../reveals/CycleReveals';
import { decide } from '../skips/actions';
import { BoxFacts } from '../skips/BoxFacts';
import { Countdown } from '../skips/Countdown';
import { SkipCaveat } from '../skips/SkipCaveat';
import { cycleLabel, deadlineLabel } from '../skips/words';

/** The cycle to decide, with its counters and its choices. */
export function CurrentCycle({
  verdict,
  ...item
}: BoxCycle & { verdict: SkipVerdict }): ReactElement {
  const { t } = useTranslation(['subscription', 'skips']);
  const navigation = useNavigation();
  const zone = useZone();
  const { box, cycle } = item;
  const { id, boxId } = box.subscription;
  return (
    <Panel testID="current-cycle">
      <Column gap="xs">
        <Inline wrap spread>
          <Txt type="caption">{cycleLabel(cycle, box.policy)}</Txt>
          <Countdown closesAt={cycle.closesAt} />
        </Inline>
        <Txt type="title">{deadlineLabel(cycle, box.policy, zone)}</Txt>
      </Column>
      <BoxFacts box={box} />
      {boxId && <CycleReveals boxId={boxId} month={boxMonthOf(cycle, box.policy)} />}
      <SkipCaveat {...item} verdict={verdict} />
      <Column gap="sm">
        <Action
          kind={isUnconfirmed(cycle) ? 'plain' : 'main'}
          icon={SkipForward}
          label={t('skip')}
          disabled={verdict.blocks.length > 0}
          onPress={() => navigation.navigate('SkipFlow', { id, month: cycle.month })}
        />
        {/* Only while open, so that a double tap cannot keep the next month too. */}
        {box.open.includes(cycle) && (
          <Inline wrap>
            <Action grow label={t('skips:choice.keep')} onPress={() => void decide(item, 'keep')} />
            <Action grow label={t('skips:choice.sell')} onPress={() => void decide(item, 'sell')} />
          </Inline>
        )}
      </Column>
    </Panel>
  );
}
