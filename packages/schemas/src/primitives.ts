import { z } from 'zod';

/** Lengths in characters. Each is far above real use. */
export const TEXT_LIMITS = { name: 200, title: 1000, note: 2000, link: 2000 } as const;

/** The largest price, in minor units. */
export const MAX_PRICE = 1_000_000_000;

export const idSchema = z.string().regex(/^[\w:.-]{1,100}$/, 'Not a valid id');

/** Required text, trimmed. */
export function textSchema(max: number = TEXT_LIMITS.name): z.ZodString {
  return optionalTextSchema(max).check(z.minLength(1, 'This cannot be empty'));
}

/** Text that may be empty, trimmed. */
export function optionalTextSchema(max: number = TEXT_LIMITS.name): z.ZodString {
  return z.string().check(z.trim(), z.maxLength(max, `Use at most ${max} characters`));
}

export function wholeNumberSchema(min: number, max: number): z.ZodNumber {
  const message = `Enter a whole number from ${min} to ${max}`;
  return z.int(message).check(z.gte(min, message), z.lte(max, message));
}

/** A calendar day, `yyyy-mm-dd`, with no zone of its own. */
export const dateSchema = z.iso
  .date('Pick a date')
  .refine((date) => date >= '1990' && date < '2100', 'Pick a date from 1990 to 2099');

/** A calendar month, `yyyy-mm`. */
export const monthSchema = z.string().regex(/^(199\d|20\d\d)-(0[1-9]|1[0-2])$/, 'Pick a month');

/** An instant in UTC, as `toISOString` writes it. */
export const instantSchema = z.iso.datetime('Not a UTC date and time');

export const httpsUrlSchema = z
  .string()
  .trim()
  .max(TEXT_LIMITS.link)
  .regex(
    /^https:\/\/[^\s/\\?#@]+\.[^\s/\\?#@]+([/?#]\S*)?$/i,
    'Enter a link that starts with https://',
  );

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'Enter an e-mail address')
  .pipe(z.email('Enter an e-mail address'));

export const currencySchema = z.string().regex(/^[A-Z]{3}$/, 'Pick a currency');

export const priceSchema = z
  .int('Enter a price')
  .min(0, 'A price cannot be negative')
  .max(MAX_PRICE, 'That price is too large');

export const rateSchema = z.number('Enter a rate').positive('A rate is above zero').max(1e9);

/** One unit of `currency` is `rate` units of `rateCurrency`. Both are null when no rate is known. */
export const exchangeShape = {
  currency: currencySchema,
  rate: rateSchema.nullable().default(null),
  rateCurrency: currencySchema.nullable().default(null),
};

/** A price in minor units, with its currency and stored rate. */
export const pricedSchema = z.object({ price: priceSchema, ...exchangeShape });
export type Priced = z.output<typeof pricedSchema>;

export const REMINDER_OFFSETS = [7, 3, 1] as const;
export type ReminderOffset = (typeof REMINDER_OFFSETS)[number];

export const offsetsSchema = z
  .array(z.literal(REMINDER_OFFSETS, 'Reminders come 7, 3 or 1 day before'))
  .refine((offsets) => new Set(offsets).size === offsets.length, 'List each reminder once');
