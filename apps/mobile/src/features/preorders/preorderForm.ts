import { copyFormSchema, type MoneySettings, type PreorderEntry } from '@bookbox/rules';
import { dateSchema, preorderSchema, type Change, type PreorderStatus } from '@bookbox/schemas';
import { z } from 'zod';
import {
  homeCurrencyChanges,
  optionalPriceFormSchema,
  priceFormSchema,
  priceToForm,
} from '../money/priceForm';

const statusSchema = preorderSchema.shape.status;
const sharedSchema = z.object({
  ...copyFormSchema.pick({ title: true, author: true, isbn: true }).shape,
  ...preorderSchema.pick({ store: true, orderedAt: true, expectedAt: true }).shape,
});

/** Only what was paid for needs a price and a day to count it on. */
export const preorderFormSchema = z.discriminatedUnion('status', [
  sharedSchema.extend({
    status: statusSchema.extract(['wishlist', 'cancelled']),
    cost: optionalPriceFormSchema,
  }),
  sharedSchema
    .extend({
      status: statusSchema.exclude(['wishlist', 'cancelled']),
      cost: priceFormSchema,
      orderedAt: z.string('Pick a date').nullable().pipe(dateSchema),
    })
    .refine(({ orderedAt, expectedAt }) => !expectedAt || expectedAt >= orderedAt, {
      path: ['expectedAt'],
      message: 'This is before the order date',
    }),
]);
export type PreorderInput = z.input<typeof preorderFormSchema>;
export type PreorderValues = z.output<typeof preorderFormSchema>;

export function preorderToForm(
  entry: PreorderEntry | undefined,
  fresh: { status: PreorderStatus; today: string },
  settings: MoneySettings,
): PreorderInput {
  const { preorder, edition } = entry ?? {};
  return {
    title: edition?.title ?? '',
    author: edition?.author ?? '',
    isbn: edition?.isbn ?? '',
    store: preorder?.store ?? '',
    status: preorder?.status ?? fresh.status,
    cost: priceToForm(settings, preorder),
    orderedAt: preorder?.orderedAt ?? fresh.today,
    expectedAt: preorder?.expectedAt ?? null,
  };
}

const NO_PRICE = { price: null, currency: null, rate: null, rateCurrency: null };

export function preorderChanges(
  { title, author, isbn, cost, ...order }: PreorderValues,
  { id, editionId }: { id: string; editionId: string },
): Change[] {
  const orderedAt = order.status === 'wishlist' ? null : order.orderedAt;
  const fields = { ...order, ...(cost?.priced ?? NO_PRICE), orderedAt, editionId };
  return [
    ...homeCurrencyChanges(cost),
    { op: 'put', kind: 'editions', id: editionId, fields: { title, author, isbn } },
    { op: 'put', kind: 'preorders', id, fields },
  ];
}
