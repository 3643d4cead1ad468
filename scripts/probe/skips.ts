import { readFile } from 'node:fs/promises';
import { boxState, opensAt, reminderTimes, splitByDecision } from '@bookbox/rules';
import {
  cycleId,
  cycleSchema,
  DECISIONS,
  isKnownZone,
  monthSchema,
  settingsSchema,
  subscriptionSchema,
} from '@bookbox/schemas';
import { z } from 'zod';

// A scenario names no currency; any one will do, as long as it is also the home currency.
const settings = settingsSchema.parse({ currency: 'GBP' });

const scenarioSchema = z.object({
  now: z.iso.datetime({ offset: true }),
  userTimeZone: z.string().refine(isKnownZone, 'Unknown time zone'),
  policy: z.record(z.string(), z.unknown()),
  subscription: z.looseObject({ firstMonth: monthSchema }),
  decisions: z.record(monthSchema, z.enum(DECISIONS)).default({}),
});

const toSecond = (instant: number): string => new Date(instant).toISOString().replace(/\.\d+/, '');

function check<Schema extends z.ZodType>(schema: Schema, value: unknown): z.output<Schema> {
  const result = schema.safeParse(value);
  if (!result.success) throw new Error(z.prettifyError(result.error));
  return result.data;
}

export function answerScenario(input: unknown): unknown {
  const scenario = check(scenarioSchema, input);
  const clock = { now: Date.parse(scenario.now), zone: scenario.userTimeZone };
  const id = 'probe';
  const subscription = {
    id,
    ...check(subscriptionSchema, {
      name: id,
      currency: settings.currency,
      startedAt: `${scenario.subscription.firstMonth}-01`,
      ...scenario.subscription,
      overrides: Object.fromEntries(
        Object.entries(scenario.policy).filter(([, value]) => value !== null),
      ),
    }),
  };
  const records = Object.entries(scenario.decisions).map(([month, decision]) => ({
    id: cycleId(id, month),
    ...cycleSchema.parse({ subscriptionId: id, month, decision }),
  }));
  const box = boxState({ subscription, plan: undefined, records }, clock);
  const { cycle, verdict } = box.toDecide ?? {};
  const { spent, saved } = splitByDecision(box.cycles, settings);
  const reminders = cycle
    ? reminderTimes(cycle, subscription.offsets, settings.reminderHour, clock)
    : [];
  return {
    month: cycle?.month ?? null,
    chargeDate: cycle?.chargeDate ?? null,
    deadlineDate: cycle?.deadlineDate ?? null,
    closesAt: cycle ? toSecond(cycle.closesAt) : null,
    windowOpen: cycle ? opensAt(box, cycle, clock.zone) <= clock.now : false,
    skipsLeftYear: verdict?.left.year ?? null,
    skipsLeftInRow: verdict?.left.row ?? null,
    blocked: verdict?.blocks.toSorted() ?? [],
    warnings: verdict?.warnings.toSorted() ?? [],
    reminders: reminders.map(({ at }) => toSecond(at)),
    missed: box.missed.map(({ month }) => month),
    nextChargeDate: box.nextCharge?.chargeDate ?? null,
    spent: spent.amount,
    saved: saved.amount,
  };
}

export async function probe(files: string[]): Promise<unknown> {
  const texts = await Promise.all(files.map((file) => readFile(file, 'utf8')));
  return texts.flatMap((text) => check(z.array(z.unknown()), JSON.parse(text))).map(answerScenario);
}
