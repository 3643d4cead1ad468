import type { OwnKind, Row } from '@bookbox/schemas';
import type { Services } from '../services';

export interface OwnedRow<K extends OwnKind> {
  /** Changes whenever the record does. */
  seq: number;
  userId: string;
  row: Row<K>;
}

/** Every user's records of one kind that have this value in a field, oldest change first. */
export function findAcrossUsers<K extends OwnKind>(
  { db }: Pick<Services, 'db'>,
  kind: K,
  field: keyof Row<K> & string,
  value: string | boolean,
): OwnedRow<K>[] {
  // Going user by user keeps to the index on owner and kind, instead of reading every record.
  return db.$client
    .prepare<unknown[], { seq: number; userId: string; body: string }>(
      `select seq, owner as userId, body from users cross join records on owner = users.id
       where kind = ? and body -> ? = ? order by seq`,
    )
    .all(kind, field, JSON.stringify(value))
    .map(({ body, ...found }) => ({ ...found, row: JSON.parse(body) }));
}
