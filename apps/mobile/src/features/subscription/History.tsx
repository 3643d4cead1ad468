import { space } from '@bookbox/design';
import { formatMoney, historyOf, type BoxState, type Cycle } from '@bookbox/rules';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Action } from '../../components/Action';
import { Column, Inline } from '../../components/Flex';
import { EntryRow } from '../../components/EntryRow';
import { Panel } from '../../components/Panel';
import { Part } from '../../components/Part';
import { Txt } from '../../components/Txt';
import { useClock } from '../../state/clock';
import type { CycleKey } from '../skips/CycleSheet';
import { cycleLook } from '../skips/decisionLook';
import { cycleLabel, statusLabel } from '../skips/words';

const SHOWN_AT_FIRST = 4;
const SHOWN_AT_A_TIME = 12;

interface Props {
  box: BoxState;
  onOpen(cycle: CycleKey): void;
}

function HistoryRow({
  box,
  cycle,
  now,
  onOpen,
}: Props & { cycle: Cycle; now: number }): ReactElement {
  const { t } = useTranslation('subscription');
  const navigation = useNavigation();
  const { id, boxId, name } = box.subscription;
  const { icon, tone } = cycleLook(cycle, now);
  const facts = [
    statusLabel(cycle, now),
    formatMoney(cycle.cost.price, cycle.cost.currency),
    cycle.record?.note,
  ];
  const addBook = (): void =>
    navigation.navigate('CopyForm', { boxId: boxId ?? id, boxName: name, acquiredVia: 'box' });
  return (
    <Inline gap="none" testID="history-row" style={styles.row}>
      <Column grow>
        <EntryRow
          icon={icon}
          iconInk={tone}
          title={cycleLabel(cycle, box.policy)}
          detail={facts.filter(Boolean).join(' · ')}
          trailing={null}
          onPress={() => onOpen(cycle)}
        />
      </Column>
      {cycle.decision === 'keep' && <Action kind="quiet" label={t('addBook')} onPress={addBook} />}
    </Inline>
  );
}

export function History({ box, onOpen }: Props): ReactElement {
  const { t } = useTranslation('subscription');
  const { now } = useClock();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const cycles = historyOf(box, now);
  return (
    <Part title={t('history')}>
      <Panel flush={cycles.length > 0}>
        {cycles.length === 0 && <Txt ink="faint">{t('historyEmpty')}</Txt>}
        {cycles.slice(0, shown).map((cycle) => (
          <HistoryRow key={cycle.month} box={box} cycle={cycle} now={now} onOpen={onOpen} />
        ))}
        {cycles.length > shown && (
          <Action
            kind="quiet"
            label={t('showEarlier')}
            onPress={() => setShown(shown + SHOWN_AT_A_TIME)}
          />
        )}
      </Panel>
    </Part>
  );
}

const styles = StyleSheet.create({ row: { paddingRight: space.sm } });
