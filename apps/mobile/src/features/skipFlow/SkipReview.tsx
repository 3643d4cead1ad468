import {
  afterSkipping,
  boxMonthOf,
  formatMoney,
  formatTotal,
  localDate,
  opensAt,
  totalOf,
  type BoxCycle,
  type SkipDrought,
  type SkipVerdict,
} from '@bookbox/rules';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../api/records';
import { Column, Inline } from '../../components/Flex';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { Txt } from '../../components/Txt';
import { dateLabel, monthLabel } from '../../locales/dates';
import { useClock } from '../../state/clock';
import { cancelSentence } from '../policy/sentences';
import { CycleReveals } from '../reveals/CycleReveals';
import { Countdown } from '../skips/Countdown';
import { SkipsLeftFact } from '../skips/SkipsLeftFact';
import { blockExplanation, deadlineLabel, monthsLabel } from '../skips/words';

function LaterCost({ forced, until }: SkipDrought): ReactElement | null {
  const { t } = useTranslation('skips');
  const total = formatTotal(
    totalOf(
      forced.map(({ cost }) => cost),
      useSettings(),
    ),
  );
  if (forced.length === 0) return null;
  if (!until) return <Notice icon={CalendarClock} title={t('flow.lastEver')} />;
  return (
    <Notice
      icon={CalendarClock}
      title={t('flow.lastUntil', {
        month: monthLabel(until.month, forced.length > 2 ? 'full' : 'name'),
      })}
      text={t('flow.forced', { months: monthsLabel(forced), total })}
    />
  );
}

/** What a skip saves, uses up and risks, before anything is opened. */
export function SkipReview({
  box,
  cycle,
  verdict,
}: BoxCycle & { verdict: SkipVerdict }): ReactElement {
  const { t } = useTranslation('skips');
  const { now, zone } = useClock();
  const blocked = verdict.blocks.length > 0;
  const after = afterSkipping(box, cycle, verdict);
  const opens = opensAt(box, cycle, zone);
  const month = monthLabel(cycle.month, 'name');
  const warningTexts = {
    cancel_risk: cancelSentence(box.policy),
    early_access: t('warning.early_access.text'),
    unanswered: t('warning.unanswered.text', { months: monthsLabel(box.missed) }),
  };
  return (
    <Column>
      {blocked && (
        <Notice
          tone="danger"
          title={t('flow.blocked')}
          text={blockExplanation(box, cycle, verdict.blocks)}
        />
      )}
      {verdict.warnings.map((warning) => (
        <Notice
          key={warning}
          tone={warning === 'cancel_risk' ? 'danger' : 'caution'}
          title={t(`warning.${warning}.title`)}
          text={warningTexts[warning]}
        />
      ))}
      <Panel>
        <Column gap="none">
          <Inline wrap spread>
            <Txt type="caption">{t('flow.saves')}</Txt>
            <Countdown closesAt={cycle.closesAt} />
          </Inline>
          <Txt type="hero">{formatMoney(cycle.cost.price, cycle.cost.currency)}</Txt>
        </Column>
        <Txt type="strong">{deadlineLabel(cycle, box.policy, zone)}</Txt>
        <Inline wrap top gap="md">
          <SkipsLeftFact box={box} left={verdict.left} label={t('flow.leftNow')} />
          {!blocked && (after.left.year ?? after.left.row) !== null && (
            <SkipsLeftFact
              testID="skips-after"
              label={t('flow.leftAfter')}
              box={box}
              left={after.left}
            />
          )}
        </Inline>
      </Panel>
      {!blocked && <LaterCost {...after} />}
      {opens > now && (
        <Notice
          title={t('flow.earlyTitle', { month, date: dateLabel(localDate(opens, zone), 'long') })}
          text={t('flow.earlyText', { month })}
        />
      )}
      <CycleReveals boxId={box.subscription.boxId} month={boxMonthOf(cycle, box.policy)} />
    </Column>
  );
}
