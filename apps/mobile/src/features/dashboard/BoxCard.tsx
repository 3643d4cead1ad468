import { boxMonthOf, lastSeenPolicy, type BoxState } from '@bookbox/rules';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Inline } from '../../components/Flex';
import { EntryRow } from '../../components/EntryRow';
import { Panel } from '../../components/Panel';
import { Tag } from '../../components/Tag';
import { Touch } from '../../components/Touch';
import { Txt } from '../../components/Txt';
import { dateLabel, monthLabel } from '../../locales/dates';
import { useZone } from '../../state/clock';
import { BoxFacts } from '../skips/BoxFacts';
import { Countdown } from '../skips/Countdown';
import { DECISION_LOOKS } from '../skips/decisionLook';
import { deadlineLabel } from '../skips/words';

function Flags({ box }: { box: BoxState }): ReactElement | null {
  const { t } = useTranslation('skips');
  const decided = box.open.filter(({ decision }) => decision !== 'undecided');
  const changed = lastSeenPolicy(box.subscription, box.plan);
  if (decided.length === 0 && box.missed.length === 0 && !changed) return null;
  return (
    <Inline wrap>
      {decided.map(({ month, decision }) => (
        <Tag
          key={month}
          tone={DECISION_LOOKS[decision].tone}
          label={t('dashboard.decided', {
            month: monthLabel(month, 'short'),
            decision: t(`decision.${decision}`),
          })}
        />
      ))}
      {box.missed.length > 0 && (
        <Tag tone="caution" label={t('decisions.missedCount', { count: box.missed.length })} />
      )}
      {changed && <Tag tone="note" label={t('dashboard.policyChanged')} />}
    </Inline>
  );
}

export const BoxCard = memo(function BoxCard({ box }: { box: BoxState }): ReactElement {
  const { t } = useTranslation('skips');
  const navigation = useNavigation();
  const zone = useZone();
  const { id, name, cancelledAt } = box.subscription;
  const open = (): void => navigation.navigate('Subscription', { id });
  const cycle = box.toDecide?.cycle;
  if (!cycle) {
    const detail = cancelledAt
      ? t('dashboard.cancelledOn', { date: dateLabel(cancelledAt) })
      : t('dashboard.cancelled');
    return (
      <Panel flush>
        <EntryRow title={name} detail={detail} onPress={open} />
      </Panel>
    );
  }
  return (
    <Touch testID="box-card" onPress={open}>
      <Panel>
        <Column gap="xs">
          <Inline wrap spread>
            <Txt type="heading" style={styles.name}>
              {name}
            </Txt>
            <Countdown closesAt={cycle.closesAt} />
          </Inline>
          <Txt type="small" ink="faint">
            <Txt type="smallStrong">{deadlineLabel(cycle, box.policy, zone)}</Txt>{' '}
            {t('forMonth', { month: monthLabel(boxMonthOf(cycle, box.policy), 'name') })}
          </Txt>
        </Column>
        <BoxFacts box={box} />
        <Flags box={box} />
      </Panel>
    </Touch>
  );
});

const styles = StyleSheet.create({ name: { flexGrow: 1, flexBasis: '50%' } });
