import type { Account } from '@bookbox/schemas';
import { randomBytes } from 'node:crypto';
import type { Services } from '../services';

/** In characters. Small enough to arrive in time on a poor connection. */
const PAGE_LENGTH = 1_000_000;

/** Returns a `ChangePage` as JSON text, joined from the stored text of its rows. */
export type PullHandler = (account: Account, time: number, cursor: string | undefined) => string;

function byKind(groups: Map<string, string[]>): string {
  return `{${[...groups].map(([kind, items]) => `"${kind}":[${items.join(',')}]`).join(',')}}`;
}

export function createPullHandler({ db: { $client: sqlite } }: Services): PullHandler {
  const since = 'select seq, kind, id, body from records where seq > @seq and owner';
  const changed = sqlite
    .prepare<unknown[], [seq: number, kind: string, id: string, body: string | null]>(
      `${since} = @owner union all ${since} is null order by seq`,
    )
    .raw();
  const lastSeq = "(select coalesce(max(seq), 0) from sqlite_sequence where name = 'records')";
  const endOfRun = sqlite
    .prepare<unknown[], number>(`select coalesce(last_seq, ${lastSeq}) from runs where id = ?`)
    .pluck();
  const presentRun = sqlite.prepare('select id from runs order by rowid desc limit 1').pluck();

  sqlite.transaction(() => {
    sqlite.exec(`update runs set last_seq = ${lastSeq} where last_seq is null`);
    sqlite.prepare('insert into runs (id) values (?)').run(randomBytes(8).toString('hex'));
  })();

  return (account, time, cursor = '') => {
    const [run = '', position] = cursor.split('.');
    // After a restore, the cursor's run is unknown here or ended earlier than the device saw.
    const reset = !(Number(position) <= (endOfRun.get(run) ?? NaN));
    const [records, deleted] = [new Map<string, string[]>(), new Map<string, string[]>()];
    let [seq, length, more] = [reset ? 0 : Number(position), 0, false];

    for (const [rowSeq, kind, id, body] of changed.iterate({ owner: account.id, seq })) {
      more = length >= PAGE_LENGTH;
      if (more) break;
      const groups = body === null ? deleted : records;
      const text = body ?? JSON.stringify(id);
      const group = groups.get(kind) ?? [];
      groups.set(kind, group);
      group.push(text);
      seq = rowSeq;
      length += text.length;
    }
    const head = JSON.stringify({
      cursor: `${presentRun.get()}.${seq}`,
      more,
      reset,
      time,
      account,
    });
    return `${head.slice(0, -1)},"records":${byKind(records)},"deleted":${byKind(deleted)}}`;
  };
}
