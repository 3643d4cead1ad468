import {
  allowanceEvents,
  judgePencilled,
  yearStrip,
  type AllowanceEvent,
  type BoxState,
  type StripMonth,
} from '@bookbox/rules';
import i18next from 'i18next';
import Ban from 'lucide-react-native/icons/ban';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Part } from '../../components/Part';
import { Txt } from '../../components/Txt';
import { monthLabel } from '../../locales/dates';
import { useClock } from '../../state/clock';
import type { CycleKey } from '../skips/CycleSheet';
import { cycleLook } from '../skips/decisionLook';
import { blockReasons, statusLabel } from '../skips/words';
import { MonthCell, MonthCells } from './MonthCell';

interface Props {
  box: BoxState;
  onOpen(cycle: CycleKey): void;
}

function eventSentence(event: AllowanceEvent): string {
  const month = monthLabel(event.month, event.kind === 'reset' ? 'full' : 'brief');
  return event.kind === 'reset'
    ? i18next.t('subscription:strip.resetSentence', { month })
    : i18next.t('subscription:strip.returnsSentence', {
        month,
        usedIn: monthLabel(event.usedIn, 'brief'),
      });
}

function StripCell({
  month,
  cycle,
  pencil,
  event,
  now,
  current,
  onOpen,
}: StripMonth & Pick<Props, 'onOpen'> & { now: number; current: boolean }): ReactElement {
  const { t } = useTranslation('subscription');
  const refused = pencil !== undefined && pencil.blocks.length > 0;
  const plain = cycle ? cycleLook(cycle, now) : ({ tone: 'neutral', icon: Minus } as const);
  return (
    <MonthCell
      month={month}
      {...(refused ? { tone: 'danger', icon: Ban } : plain)}
      mark={event && t(`strip.${event.kind}`)}
      current={current}
      dashed={pencil !== undefined}
      aria-label={`${monthLabel(month)}: ${cycle ? statusLabel(cycle, now) : t('strip.noBox')}`}
      disabled={!cycle}
      onPress={() => cycle && onOpen(cycle)}
    />
  );
}

/** Past and coming cycles, when skips come back, and what the policy says to the pencilled ones. */
export function YearStrip({ box, onOpen }: Props): ReactElement {
  const { t } = useTranslation('subscription');
  const clock = useClock();
  const pencilled = [...judgePencilled(box, clock.now)];
  return (
    <Part title={t('strip.title')}>
      <MonthCells>
        {yearStrip(box, clock).map((month) => (
          <StripCell
            key={month.month}
            {...month}
            now={clock.now}
            current={month.month === box.toDecide?.cycle.month}
            onOpen={onOpen}
          />
        ))}
      </MonthCells>
      {allowanceEvents(box).map((event) => (
        <Txt key={event.month} type="small">
          {eventSentence(event)}
        </Txt>
      ))}
      {pencilled.map(
        ([month, { blocks, warnings }]) =>
          (blocks.length > 0 || warnings.includes('cancel_risk')) && (
            <Txt key={month} type="small" ink="danger">
              {t(blocks.length > 0 ? 'strip.refused' : 'strip.risky', {
                month: monthLabel(month),
                reason: blockReasons(box.policy, blocks),
              })}
            </Txt>
          ),
      )}
      {box.policy.method !== 'none' && (
        <Txt type="small" ink="faint">
          {t('strip.hint')}
        </Txt>
      )}
    </Part>
  );
}
