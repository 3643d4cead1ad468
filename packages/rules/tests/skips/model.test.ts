/** Holds the rules against a slow, literal reading of them that finds instants by search. */
import * as fc from 'fast-check';
import moment from 'moment-timezone';
import { expect, it } from 'vitest';
import { answerScenario } from '../../../../scripts/probe/skips';

const DAY = 86_400_000;
// Among them: clock changes at midnight, a half-hour change, and both sides of the date line.
const ZONES = [
  'Europe/London',
  'America/Los_Angeles',
  'America/Santiago',
  'Atlantic/Azores',
  'Asia/Beirut',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

const wall = (instant, zone) => moment.tz(instant, zone).format('YYYY-MM-DD HH:mm');
const day = (month, date) => new Date(Date.UTC(2026, month, date)).toISOString().slice(0, 10);
const shift = (date, days) => new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);
const name = (month) => day(month, 1).slice(0, 7);
const iso = (instant) => new Date(instant).toISOString().replace('.000', '');

function firstInstant(date, time, zone) {
  let instant = Date.parse(`${date}T${time}Z`) - 15 * 3_600_000;
  while (wall(instant, zone) < `${date} ${time}`) instant += 900_000;
  return instant;
}

function model({ now, zone, policy, step, first, billingDay, choices }) {
  const boxZone = policy.timeZone ?? zone;
  const today = wall(now, zone).slice(0, 10);
  const deadline = (month) =>
    policy.deadlineDay
      ? day(policy.deadlineDay > billingDay ? month - 1 : month, policy.deadlineDay)
      : day(month, billingDay - policy.daysBeforeCharge);
  const cycles = Array.from({ length: 70 }, (_, at) => {
    const month = first + at * step;
    const closed = wall(now, boxZone).slice(0, 10) > deadline(month);
    return { month, closed, decision: choices[at] ?? 'undecided' };
  });
  const at = cycles.findIndex((c) => c.decision === 'undecided' && !c.closed);
  const { month } = cycles[at];
  const missed = cycles.filter((c) => c.decision === 'undecided' && c.closed);

  const judge = (skips) => {
    const starts = Array.from({ length: 12 }, (_, back) => month - back).filter(
      (start) =>
        (policy.yearBasis ?? 'rolling') === 'rolling' ||
        (start - (policy.yearBasis === 'calendar' ? 0 : first)) % 12 === 0,
    );
    const year = Math.max(
      ...starts.map(
        (start) => skips.filter((c) => c.month >= start && c.month < start + 12).length,
      ),
    );
    const letters = cycles.map((c, i) =>
      i === at ? '|' : skips.includes(c) ? 's' : c.decision === 'not_shipped' ? '' : '.',
    );
    const row = /s*\|s*/.exec(letters.join(''))[0].length - 1;
    const used = { per_year: year, in_a_row: row }[policy.cancelCounts] ?? Math.max(year, row);
    const left = (limit, count) => (limit === undefined ? null : Math.max(0, limit - count));
    return {
      year: left(policy.maxSkipsPerYear, year),
      row: left(policy.maxSkipsInRow, row),
      risk: used + 1 >= policy.cancelAfterSkips,
    };
  };
  const skips = cycles.filter((c) => c.decision === 'skip');
  const real = judge(skips);
  const worst = judge([...skips, ...missed]);

  let opens = shift(deadline(month - step), 1);
  if (policy.windowOpenDay) {
    for (opens = deadline(month); Number(opens.slice(8)) !== policy.windowOpenDay;)
      opens = shift(opens, -1);
  }
  const closesAt = firstInstant(shift(deadline(month), 1), '00:00', boxZone);
  const lastDay = [deadline(month), wall(closesAt - 1000, zone).slice(0, 10)].sort()[0];
  const count = (...decisions) => cycles.filter((c) => decisions.includes(c.decision)).length;
  const charged = cycles.find(
    (c) => day(c.month, billingDay) >= today && !['skip', 'not_shipped'].includes(c.decision),
  );
  return {
    month: name(month),
    chargeDate: day(month, billingDay),
    deadlineDate: deadline(month),
    closesAt: iso(closesAt),
    windowOpen: wall(now, boxZone) >= opens,
    skipsLeftYear: real.year,
    skipsLeftInRow: real.row,
    blocked: [
      today < policy.noSkipUntil && 'before_date',
      policy.firstBoxUnskippable && at === 0 && 'first_box',
      policy.method === 'none' && 'no_method',
      real.row === 0 && 'row_limit',
      real.year === 0 && 'year_limit',
    ].filter(Boolean),
    warnings: [
      real.risk && 'cancel_risk',
      policy.losesEarlyAccessOnSkip && 'early_access',
      ((worst.risk && !real.risk) ||
        (worst.year === 0 && real.year > 0) ||
        (worst.row === 0 && real.row > 0)) &&
        'unanswered',
    ].filter(Boolean),
    reminders: [7, 3, 1]
      .map((offset) => firstInstant(shift(lastDay, -offset), '09:00', zone))
      .filter((time) => time > now)
      .map(iso),
    missed: missed.map((c) => name(c.month)),
    nextChargeDate: day(charged.month, billingDay),
    spent: count('keep', 'sell') * 2700,
    saved: count('skip') * 2700,
  };
}

const between = (min, max) => fc.noBias(fc.integer({ min, max }));

const histories = fc.record({
  now: between(0, 30 * 30 * 48).map((halfHours) => Date.UTC(2026, 5) + halfHours * 1_800_000),
  zone: fc.constantFrom(...ZONES),
  step: fc.constantFrom(1, 1, 2, 3),
  first: between(0, 20),
  billingDay: between(1, 28),
  choices: fc.array(
    fc.constantFrom('skip', 'skip', 'skip', 'keep', 'sell', 'not_shipped', 'undecided'),
    { maxLength: 30, size: 'max' },
  ),
  policy: fc
    .tuple(
      fc.oneof(
        fc.record({ deadlineDay: between(1, 28) }),
        fc.record({ daysBeforeCharge: between(0, 27) }),
      ),
      fc.record(
        {
          method: fc.constantFrom('portal', 'email', 'none'),
          windowOpenDay: between(1, 28),
          timeZone: fc.constantFrom(...ZONES),
          maxSkipsPerYear: between(0, 8),
          yearBasis: fc.constantFrom('rolling', 'calendar', 'anniversary'),
          maxSkipsInRow: between(0, 4),
          cancelAfterSkips: between(1, 8),
          cancelCounts: fc.constantFrom('per_year', 'in_a_row'),
          noSkipUntil: between(0, 36).map((month) => day(month, 9)),
          firstBoxUnskippable: fc.boolean(),
          losesEarlyAccessOnSkip: fc.boolean(),
        },
        { requiredKeys: ['method'] },
      ),
    )
    .map(([deadline, rest]) => ({ ...deadline, ...rest })),
});

it('agrees with the literal reading on generated histories', async () => {
  await fc.assert(
    fc.property(histories, (history) => {
      const { now, zone, policy, step, first, billingDay, choices } = history;
      const answer = answerScenario({
        now: iso(now),
        userTimeZone: zone,
        policy,
        subscription: {
          cadence: ['monthly', 'bimonthly', 'quarterly'][step - 1],
          firstMonth: name(first),
          billingDay,
          price: 2700,
          offsets: [1, 7, 3],
        },
        decisions: Object.fromEntries(
          choices.map((choice, at) => [name(first + at * step), choice]),
        ),
      });
      expect(answer).toEqual(model(history));
    }),
    { seed: 2027, numRuns: 1000 },
  );
});
