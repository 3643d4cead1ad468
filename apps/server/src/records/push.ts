import type { Account, EditBatch, Push, PushReply } from '@bookbox/schemas';
import { Refusal } from '../http/refusal';
import { DAY } from '../limits';
import type { Services } from '../services';
import { recordStore } from './store';
import { RecordWriter } from './writer';

/** A batch replayed after this is applied again, and by its age loses to any later edit. */
const RECEIPT_LIFETIME = 90 * DAY;

export interface PushHandler {
  /** The server's time, or that of the user's last push if the server's clock has been set back. */
  timeFor(userId: string): number;
  push(account: Account, push: Push): PushReply;
}

function applyBatch(writer: RecordWriter, batch: EditBatch, stamp: number): PushReply['rejected'] {
  return batch.changes.flatMap((edit) => {
    try {
      writer.apply(edit, stamp);
      return [];
    } catch (error) {
      if (!(error instanceof Refusal) || error.status >= 500) throw error;
      return [{ batchId: batch.id, kind: edit.kind, id: edit.id, message: error.message }];
    }
  });
}

export function createPushHandler(services: Services): PushHandler {
  const sqlite = services.db.$client;
  const findReceipt = sqlite.prepare<unknown[], { stamp: number; rejected: string }>(
    'select stamp, rejected from receipts where owner = ? and batch_id = ?',
  );
  const addReceipt = sqlite.prepare(
    'insert into receipts (owner, batch_id, stamp, received_at, rejected) values (?, ?, ?, ?, ?)',
  );
  const prune = sqlite.prepare('delete from receipts where owner = ? and received_at < ?');
  const lastPush = sqlite
    .prepare<unknown[], number | null>('select max(received_at) from receipts where owner = ?')
    .pluck();
  const timeFor = (userId: string) => Math.max(services.now(), lastPush.get(userId) ?? 0);

  function push(account: Account, { sentAt, notBefore, batches }: Push): PushReply {
    const time = timeFor(account.id);
    const writer = new RecordWriter(services, account);
    const reply: PushReply = { stamp: Math.min(notBefore, time), rejected: [] };
    for (const batch of batches) {
      let receipt = findReceipt.get(account.id, batch.id);
      if (!receipt) {
        // Only the edit's age is taken from the device, so a clock that is off gains nothing. An
        // edit also follows what its device had seen or sent, and is never in the future.
        const madeAt = services.now() - (sentAt - batch.madeAt);
        const stamp = Math.min(time, Math.max(madeAt, batch.after, reply.stamp));
        receipt = { stamp, rejected: JSON.stringify(applyBatch(writer, batch, stamp)) };
        addReceipt.run(account.id, batch.id, stamp, time, receipt.rejected);
      }
      reply.stamp = Math.max(reply.stamp, receipt.stamp);
      reply.rejected.push(...JSON.parse(receipt.rejected));
    }
    prune.run(account.id, time - RECEIPT_LIFETIME);
    return reply;
  }

  return {
    timeFor,
    push: (account, body) => recordStore(services).transaction(() => push(account, body)),
  };
}
