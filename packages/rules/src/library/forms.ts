import {
  badgesSchema,
  type Change,
  type Copy,
  copySchema,
  type Edition,
  editionSchema,
  type Fields,
  optionalTextSchema,
  type Series,
  seriesSchema,
  TEXT_LIMITS,
  textSchema,
} from '@bookbox/schemas';
import { z } from 'zod';
import { badgesOf, hasBadge, NO_BADGES } from './badges';
import { type LibraryRecords, newCopyChanges, type Stamp } from './copyChanges';
import { readIsbn } from './isbn';
import { findByName, NamedRecords } from './names';

const typedIsbnSchema = z.string().transform((text, context) => {
  const { isbn, problem, message } = readIsbn(text);
  if (problem && problem !== 'empty') context.addIssue({ code: 'custom', message });
  return isbn;
});

/** A number as typed, with a comma or a point; null when left empty. */
const typedNumberSchema = z
  .string()
  .trim()
  .regex(/^(#?\d+([.,]\d+)?)?$/, 'Enter a number')
  .transform((text) => (text === '' ? null : Number(text.replace('#', '').replace(',', '.'))));

export const copyFormSchema = z.object({
  title: textSchema(TEXT_LIMITS.title),
  author: optionalTextSchema(TEXT_LIMITS.title),
  isbn: typedIsbnSchema,
  seriesName: optionalTextSchema(),
  seriesIndex: typedNumberSchema.pipe(editionSchema.shape.seriesIndex.unwrap()),
  box: editionSchema.pick({ boxId: true, boxName: true }),
  badges: badgesSchema,
  ...copySchema.pick({ shelfIds: true, read: true, acquiredVia: true }).shape,
});
export type CopyFormInput = z.input<typeof copyFormSchema>;
export type CopyFormValues = z.output<typeof copyFormSchema>;

/** The name and total of a shelf or series. No two of a user's may share a name. */
export function namedFormSchema(
  others: readonly { id: string; name: string }[],
): z.ZodType<{ name: string; total: number | null }, { name: string; total: string }> {
  return z.object({
    name: textSchema().refine((name) => !findByName(others, name), 'You already use that name'),
    total: typedNumberSchema.pipe(seriesSchema.shape.total.unwrap()),
  });
}

export function copyFormInput(
  edition: Partial<Edition>,
  copy: Partial<Copy>,
  series?: Series,
): CopyFormInput {
  return {
    title: edition.title ?? '',
    author: edition.author ?? '',
    isbn: edition.isbn ?? '',
    seriesName: series?.name ?? '',
    seriesIndex: String(edition.seriesIndex ?? ''),
    box: { boxId: edition.boxId ?? null, boxName: edition.boxName ?? '' },
    badges: badgesOf({ ...NO_BADGES, ...copy }),
    shelfIds: copy.shelfIds ?? [],
    read: copy.read ?? false,
    acquiredVia: copy.acquiredVia ?? (edition.boxName ? 'box' : 'other'),
  };
}

/** Only what differs is saved, so that another device's edit of the other fields survives. */
export function changedFields<Values extends object>(
  values: Values,
  before: NoInfer<Values>,
): Partial<Values> {
  const isChanged = ([name, value]: [string, unknown]) =>
    JSON.stringify(value) !== JSON.stringify(before[name as keyof Values]);
  return Object.fromEntries(Object.entries(values).filter(isChanged)) as Partial<Values>;
}

/** Saves the form as a new copy, or over `copy`. `edition` is the one that the form started from. */
export function copyFormChanges(
  { seriesName, seriesIndex, box, badges, title, author, isbn, ...rest }: CopyFormValues,
  { copy, edition }: { copy?: Copy; edition?: Edition },
  records: Pick<LibraryRecords, 'copies' | 'series'>,
  stamp: Stamp,
): { copyId: string; changes: Change[] } {
  const series = new NamedRecords('series', records.series, stamp.newId);
  const seriesId = seriesName ? series.idOf(seriesName) : null;
  const fields: Fields<'editions'> = {
    title,
    author,
    isbn,
    seriesId,
    seriesIndex: seriesId ? seriesIndex : null,
    ...box,
  };
  const changes = [...series.changes];

  const edits = edition ? changedFields(fields, edition) : fields;
  const isEdited = Object.keys(edits).length > 0;
  // An edit to this copy's box or ISBN must not change another copy of the same edition.
  const isShared = records.copies.some(
    ({ id, editionId }) => editionId === edition?.id && id !== copy?.id,
  );
  const editionId = edition && !(isEdited && isShared) ? edition.id : stamp.newId();
  if (isEdited)
    changes.push({
      op: 'put',
      kind: 'editions',
      id: editionId,
      fields: editionId === edition?.id ? edits : fields,
    });

  if (!copy) {
    const added = newCopyChanges({ edition: editionId, copy: { ...badges, ...rest } }, stamp);
    return { copyId: added.copyId, changes: [...changes, ...added.changes] };
  }
  const owned = copy.owned || hasBadge(badges);
  const copyEdits = changedFields({ ...badges, ...rest, editionId, owned }, copy);
  if (Object.keys(copyEdits).length > 0)
    changes.push({ op: 'put', kind: 'copies', id: copy.id, fields: copyEdits });
  return { copyId: copy.id, changes };
}
