import {
  catalogEditionSchema,
  dateSchema,
  httpsUrlSchema,
  idSchema,
  revealSchema,
  saleEventSchema,
  type Waitlist,
  waitlistSchema,
} from '@bookbox/schemas';
import { z } from 'zod';
import { readIsbn } from '../library/isbn';
import { instantAt } from '../time/zones';

/** A typed link, or null when the field is left empty. */
export const optionalLinkSchema = z
  .string()
  .transform((text) => text.trim() || null)
  .pipe(httpsUrlSchema.nullable());

const pickedBoxSchema = z.string().min(1, 'Pick a box').pipe(idSchema);

export const revealFormSchema = revealSchema.extend({
  boxId: pickedBoxSchema,
  artists: z
    .string()
    .transform((text) => text.split(',').filter((name) => name.trim()))
    .refine(
      (names) => revealSchema.shape.artists.safeParse(names).success,
      'List at most 20 artists, with commas between them',
    ),
  source: optionalLinkSchema,
});

export const editionOfferSchema = catalogEditionSchema.extend({
  isbn: z.string().transform((text, context) => {
    const reading = readIsbn(text);
    if (reading.isbn !== null) return reading.isbn;
    context.addIssue({ code: 'custom', message: reading.message });
    return z.NEVER;
  }),
});

const TIME_OF_DAY = /^([01]?\d|2[0-3])[:.]?([0-5]\d)$/;
const ENTER_A_TIME = 'Enter a 24-hour time, such as 17:30';
const timeSchema = z.string().trim().regex(TIME_OF_DAY, ENTER_A_TIME);

function utcTime(date: string, time: string, zone: string): string {
  const [, hour, minute] = TIME_OF_DAY.exec(time) ?? [];
  return new Date(instantAt(date, zone, Number(hour), Number(minute))).toISOString();
}

/** Times are typed as the box announced them, in `zone`, and come out in UTC. */
export const saleFormSchema = z
  .object({
    ...saleEventSchema.shape,
    zone: z.string(),
    startsAt: dateSchema.nullable().pipe(dateSchema),
    startTime: timeSchema,
    endsAt: dateSchema.nullable(),
    endTime: z.literal('').or(timeSchema),
  })
  .refine(({ endsAt, endTime }) => !endsAt || !!endTime, {
    path: ['endTime'],
    message: ENTER_A_TIME,
  })
  .transform(
    ({ zone, startsAt, startTime, endsAt, endTime, ...sale }): z.input<typeof saleEventSchema> => ({
      ...sale,
      startsAt: utcTime(startsAt, startTime, zone),
      endsAt: endTime ? utcTime(endsAt ?? startsAt, endTime, zone) : null,
    }),
  )
  .pipe(saleEventSchema);

// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- Inferred by zod.
export function waitlistFormSchema(today: string) {
  const pastDate = dateSchema.refine((date) => date <= today, 'Pick today or an earlier day');
  return z
    .object({
      ...waitlistSchema.shape,
      position: z
        .string()
        .transform((text) => (text.trim() ? Number(text.replace(/[ ,.](?=\d{3}\b)/g, '')) : null))
        .pipe(waitlistSchema.shape.position.unwrap()),
      joinedAt: dateSchema.nullable().pipe(pastDate),
      admittedAt: pastDate.nullable(),
    })
    .transform((entry): z.input<typeof waitlistSchema> => entry)
    .pipe(waitlistSchema);
}

type WaitlistInput = z.input<ReturnType<typeof waitlistFormSchema>>;

export function waitlistFormInput(entry?: Waitlist): WaitlistInput {
  const blank = { boxId: null, name: '', joinedAt: null, admittedAt: null, shared: false };
  return { ...blank, ...entry, position: String(entry?.position ?? '') };
}
