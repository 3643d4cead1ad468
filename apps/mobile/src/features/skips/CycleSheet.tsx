import {
  cycleIn,
  editCycle,
  judgePencilled,
  parsePrice,
  plainAmount,
  type BoxCycle,
} from '@bookbox/rules';
import { cycleSchema, DECISIONS } from '@bookbox/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { saveChanges } from '../../api/records';
import { Action } from '../../components/Action';
import { Fact } from '../../components/Fact';
import { ChoiceBox } from '../../components/fields/ChoiceBox';
import { TextBox } from '../../components/fields/TextBox';
import { TickBox } from '../../components/fields/TickBox';
import { Inline } from '../../components/Flex';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { closingLabel, dateLabel, monthLabel } from '../../locales/dates';
import { useClock } from '../../state/clock';
import { decide } from './actions';
import { useBox } from './useBoxes';
import { blockReasons, paysForLabel } from './words';

function Pencil({ box, cycle, now }: BoxCycle & { now: number }): ReactElement {
  const { t } = useTranslation('skips');
  const verdict = judgePencilled(box, now).get(cycle.month);
  const refused = verdict !== undefined && verdict.blocks.length > 0;
  return (
    <>
      <TickBox
        label={t('cycle.pencil')}
        hint={t('cycle.pencilHint')}
        value={verdict !== undefined}
        onChange={(pencilled) => void saveChanges([editCycle(cycle, { pencilled })])}
      />
      {refused && (
        <Notice
          tone="danger"
          title={t('cycle.refused')}
          text={blockReasons(box.policy, verdict.blocks)}
        />
      )}
      {!refused &&
        verdict?.warnings.map((warning) => (
          <Notice key={warning} tone="caution" title={t(`warning.${warning}.title`)} />
        ))}
    </>
  );
}

function Details({ box, cycle, onClose }: BoxCycle & { onClose(): void }): ReactElement {
  const { t } = useTranslation(['skips', 'common']);
  const { now, zone } = useClock();
  const { price, ...exchange } = cycle.cost;
  const decided = cycle.decision !== 'undecided';
  // Undefined until typed in, so that closing never writes over what another device saved.
  const [typedNote, setNote] = useState<string>();
  const [typedPrice, setPrice] = useState<string>();
  const note = typedNote === undefined ? undefined : cycleSchema.shape.note.safeParse(typedNote);
  const amount =
    typedPrice === undefined || !decided ? undefined : parsePrice(typedPrice, exchange.currency);

  const saveAndClose = async (): Promise<void> => {
    if (note?.error || amount?.problem) return;
    const fields = {
      ...(note && { note: note.data }),
      ...(amount && { amount: amount.value, ...exchange }),
    };
    if (!(note ?? amount) || (await saveChanges([editCycle(cycle, fields)]))) onClose();
  };

  return (
    <Sheet
      long
      title={t('cycle.title', { name: box.subscription.name, month: monthLabel(cycle.month) })}
      onClose={() => void saveAndClose()}
    >
      <Inline wrap top gap="md">
        <Fact label={t('cycle.deadline')} value={closingLabel(cycle.closesAt, zone)} />
        <Fact
          label={t('cycle.charge')}
          value={dateLabel(cycle.chargeDate, 'long')}
          detail={paysForLabel(cycle, box.policy)}
        />
      </Inline>
      {!decided && cycle.closesAt > now && <Pencil box={box} cycle={cycle} now={now} />}
      <ChoiceBox
        label={t('cycle.record')}
        hint={t('cycle.recordHint')}
        choices={DECISIONS.map((value) => ({ value, label: t(`decision.${value}`) }))}
        value={cycle.decision}
        onChange={(decision) =>
          decision !== cycle.decision && void decide({ box, cycle }, decision)
        }
      />
      {decided && (
        <TextBox
          label={t('cycle.price', { currency: exchange.currency })}
          inputMode="decimal"
          value={typedPrice ?? plainAmount(price, exchange.currency)}
          error={amount?.problem}
          onChangeText={setPrice}
        />
      )}
      <TextBox
        multiline
        label={t('cycle.note')}
        value={typedNote ?? cycle.record?.note ?? ''}
        error={note?.error?.issues[0]?.message}
        onChangeText={setNote}
      />
      <Action kind="main" label={t('common:done')} onPress={() => void saveAndClose()} />
    </Sheet>
  );
}

export interface CycleKey {
  subscriptionId: string;
  month: string;
}

/** One cycle's note, pencilled skip and corrections. What was typed is saved on closing. */
export function CycleSheet({
  cycle: key,
  onClose,
}: {
  cycle: CycleKey;
  onClose(): void;
}): ReactElement | null {
  const box = useBox(key.subscriptionId);
  const cycle = box && cycleIn(box, key.month);
  return box && cycle ? <Details box={box} cycle={cycle} onClose={onClose} /> : null;
}
