/**
 * The rules of `PriceFields`. A form adds `cost: priceFormSchema` to its schema, starts it with
 * `priceToForm(...)`, and saves `values.cost.priced` along with `homeCurrencyChanges(values.cost)`.
 */
import {
  parsePrice,
  parseRate,
  plainAmount,
  plainRate,
  rateToHome,
  type MoneySettings,
} from '@bookbox/rules';
import {
  currencySchema,
  pricedSchema,
  priceSchema,
  SETTINGS_ID,
  type Change,
  type Priced,
} from '@bookbox/schemas';
import { z } from 'zod';
import { readSettings } from '../../api/records';

const valuesSchema = z.object({
  price: z.string(),
  currency: z.string().nullable(),
  rate: z.string(),
  /** The user's own currency. While it is null, the price's currency stands for it. */
  home: z.string().nullable(),
  /** The record's price and its rate as first shown. Null once another currency is picked. */
  opened: z.object({ priced: pricedSchema, rate: z.string() }).nullable(),
});
export type PriceValues = z.output<typeof valuesSchema>;

export interface EnteredPrice {
  priced: Priced;
  home: string;
}

function readPrice(values: PriceValues, context: z.RefinementCtx): EnteredPrice {
  const refuse = (field: keyof PriceValues, message: string | undefined): void => {
    if (message) context.addIssue({ code: 'custom', path: [field], message });
  };
  const { data: currency, error } = currencySchema.safeParse(values.currency ?? '');
  refuse('currency', error?.issues[0]?.message);
  if (!currency) {
    if (!values.price.trim())
      refuse('price', priceSchema.safeParse(null).error?.issues[0]?.message);
    return z.NEVER;
  }

  const home = values.home ?? currency;
  const price = parsePrice(values.price, currency);
  const rate = currency === home ? null : parseRate(values.rate);
  refuse('price', price.problem);
  refuse('rate', rate?.problem);
  if (price.value === undefined || rate?.problem) return z.NEVER;

  // An untouched rate stays as stored, even when it leads to an earlier home currency.
  const { opened } = values;
  const exchange =
    opened?.priced.rate && opened.priced.currency === currency && opened.rate === values.rate
      ? opened.priced
      : { currency, rate: rate?.value ?? null, rateCurrency: rate ? home : null };
  return { priced: { ...exchange, price: price.value }, home };
}

export const priceFormSchema = valuesSchema.transform(readPrice);

/** The same, but an empty price is null. */
export const optionalPriceFormSchema = valuesSchema.transform((values, context) =>
  values.price.trim() ? readPrice(values, context) : null,
);

/** The fields for a stored price, for a suggestion such as a plan's, or empty. */
export function priceToForm(
  settings: MoneySettings,
  source?: { [Field in keyof Priced]?: Priced[Field] | null } | null,
): PriceValues {
  const home = settings.currency;
  const priced = pricedSchema.safeParse(source).data;
  if (!priced)
    return { price: '', currency: source?.currency ?? home, rate: '', home, opened: null };
  const { price, currency } = priced;
  const known = currency === home ? null : rateToHome(priced, settings);
  const rate = known ? plainRate(known) : '';
  return { price: plainAmount(price, currency), currency, rate, home, opened: { priced, rate } };
}

/** Makes the currency shown beside the first price the home currency; later it changes nothing. */
export function homeCurrencyChanges(entered: EnteredPrice | null): Change[] {
  if (!entered || readSettings().currency) return [];
  const fields = { currency: entered.home };
  return [{ op: 'put', kind: 'settings', id: SETTINGS_ID, fields, onlyIf: { currency: null } }];
}
