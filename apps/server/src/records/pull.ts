import type { Account } from '@bookbox/schemas';
import { randomBytes } from 'node:crypto';
import type { Services } from '../services';

/** Small enough to arrive in time on a poor connection. */
const PAGE_BYTES = 1_000_000;
const PAGE_ROWS = 4000;

/** Returns a `ChangePage` as JSON. SQLite joins the stored rows, so none becomes a string here. */
export type PullHandler = (
  account: Account,
  time: number,
  cursor: string | undefined,
) => Buffer<ArrayBuffer>;

interface Range {
  owner: string;
  seq: number;
  rows: number;
}

interface Extent {
  count: number;
  bytes: number;
  last: number | null;
}

interface Group {
  kind: string;
  isDeleted: number;
  items: Buffer;
}

function byKind(groups: Group[]): (string | Buffer)[] {
  return groups.flatMap(({ kind, items }, at) => [`${at ? ',' : ''}"${kind}":[`, items, ']']);
}

export function createPullHandler({ db: { $client: sqlite } }: Services): PullHandler {
  const changed = (columns: string): string => {
    const since = `select seq, ${columns} from records where seq > @seq and owner`;
    return `(${since} = @owner union all ${since} is null order by seq limit +@rows)`;
  };
  const extentOf = sqlite.prepare<Range, Extent>(
    `select count(*) as count, total(bytes) as bytes, max(seq) as last
     from ${changed('octet_length(body) as bytes')}`,
  );
  const groupsOf = sqlite.prepare<Range, Group>(
    `select kind, body is null as isDeleted,
       cast(group_concat(coalesce(body, json_quote(id))) as blob) as items
     from ${changed('kind, id, body')} group by kind, isDeleted`,
  );
  const lastSeq = "(select coalesce(max(seq), 0) from sqlite_sequence where name = 'records')";
  const endOfRun = sqlite
    .prepare<unknown[], number>(`select coalesce(last_seq, ${lastSeq}) from runs where id = ?`)
    .pluck();
  const presentRun = sqlite.prepare('select id from runs order by rowid desc limit 1').pluck();

  sqlite.transaction(() => {
    sqlite.exec(`update runs set last_seq = ${lastSeq} where last_seq is null`);
    sqlite.prepare('insert into runs (id) values (?)').run(randomBytes(8).toString('hex'));
  })();

  // One transaction, so that an operator command cannot write between the two readings.
  const readPage = sqlite.transaction(
    (range: Range): Extent & { more: boolean; groups: Group[] } => {
      const extent = extentOf.get(range)!;
      if (extent.bytes > PAGE_BYTES && extent.count > 1) {
        return readPage({ ...range, rows: Math.floor(extent.count / 2) });
      }
      return { ...extent, more: extent.count === range.rows, groups: groupsOf.all(range) };
    },
  );

  return (account, time, cursor = '') => {
    const [run = '', position] = cursor.split('.');
    // After a restore, the cursor's run is unknown here or ended earlier than the device saw.
    const reset = !(Number(position) <= (endOfRun.get(run) ?? NaN));
    const seq = reset ? 0 : Number(position);
    const { last, more, groups } = readPage({ owner: account.id, seq, rows: PAGE_ROWS });
    const head = { cursor: `${presentRun.get()}.${last ?? seq}`, more, reset, time, account };
    const parts = [
      `${JSON.stringify(head).slice(0, -1)},"records":{`,
      ...byKind(groups.filter(({ isDeleted }) => !isDeleted)),
      '},"deleted":{',
      ...byKind(groups.filter(({ isDeleted }) => isDeleted)),
      '}}',
    ];
    return Buffer.concat(
      parts.map((part) => (typeof part === 'string' ? Buffer.from(part) : part)),
    );
  };
}
