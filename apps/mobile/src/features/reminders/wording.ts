import {
  boxMonthOf,
  formatMoney,
  isPencilled,
  isUnconfirmed,
  skipVerdict,
  type BoxCycle,
  type Reminder,
} from '@bookbox/rules';
import { getFixedT } from 'i18next';
import { closingLabel, dateLabel, monthLabel, timeLabel } from '../../locales/dates';
import type { NotifierPayload } from '../../platform/notifier/types';

type Words = Pick<NotifierPayload, 'title' | 'body'>;

const words = () => getFixedT(null, 'reminders');

function factsOf({ box, cycle }: BoxCycle, zone: string) {
  return {
    box: box.subscription.name,
    month: monthLabel(boxMonthOf(cycle, box.policy), 'name'),
    closes: closingLabel(cycle.closesAt, zone, 'weekday'),
    price: formatMoney(cycle.cost.price, cycle.cost.currency),
  };
}

function deadlineWords(reminder: Extract<Reminder, { kind: 'deadline' }>, zone: string): Words {
  const t = words();
  const { box, cycle, fireAt, offset } = reminder;
  const facts = factsOf(reminder, zone);
  // The words are fixed now, and have to be true when they are read.
  const { blocks, warnings, left } = skipVerdict(box, cycle, { now: fireAt, zone });

  const block = blocks.find((reason) => reason !== 'before_date') ?? blocks[0];
  if (block) {
    const from = dateLabel(box.policy.noSkipUntil ?? cycle.deadlineDate);
    const date = dateLabel(cycle.chargeDate, 'long');
    return {
      title: t('note.blockedTitle', facts),
      body: `${t(`note.${block}`, { from })} ${t('note.charged', { ...facts, date })}`,
    };
  }

  const count = Math.min(left.year ?? Infinity, left.row ?? Infinity);
  const unconfirmed = isUnconfirmed(cycle);
  const sentences = [
    unconfirmed ? t('note.unconfirmed') : isPencilled(cycle, fireAt) && t('note.pencilled'),
    t('note.skipBy', facts),
    count < Infinity && t('note.left', { count }),
    ...warnings.map((warning) => t(`note.${warning}`)),
  ];
  return {
    title: unconfirmed
      ? t('note.unconfirmedTitle', facts)
      : t('note.decide', { ...facts, count: offset }),
    body: sentences.filter(Boolean).join(' '),
  };
}

/** What the lock screen shows. Reveals are never read here, so nothing can be spoiled. */
export function reminderPayload(reminder: Reminder, zone: string): NotifierPayload {
  const t = words();
  switch (reminder.kind) {
    case 'deadline':
      return {
        ...deadlineWords(reminder, zone),
        target: { kind: 'subscription', id: reminder.box.subscription.id },
      };
    case 'sale':
      return {
        title: t('note.saleTitle', { name: reminder.sale.name }),
        body: t('note.sale', { time: timeLabel(Date.parse(reminder.sale.startsAt), zone) }),
        target: { kind: 'sale', id: reminder.sale.id },
      };
    case 'renew':
      return {
        title: t('note.renewTitle'),
        body: t('note.renew'),
        target: { kind: 'reminders', id: '' },
      };
  }
}

/** A calendar keeps its text for a year, so the skips left, which change, are left out. */
export function calendarWords(deadline: BoxCycle, zone: string): Words {
  const t = words();
  const facts = factsOf(deadline, zone);
  return { title: t('calendar.event', facts), body: t('calendar.details', facts) };
}
