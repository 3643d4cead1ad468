import { parseArgs } from 'node:util';
import { nextEdit, seededDice, SOAKED_KINDS } from './edits';
import { Model } from './model';
import { countFault, Phone, type World } from './phone';
import { SoakServer } from './server';

const USAGE = 'Usage: npm run -s soak -- --seed N --edits M';
const DAY = 86_400_000;
/** Often enough that a later edit seldom hides a lost one. */
const CHECK_EVERY = 50;
const KILL_EVERY = 500;

function readOptions(): { seed: number; edits: number } {
  try {
    const number = (fallback: string) => ({ type: 'string', default: fallback }) as const;
    const { values } = parseArgs({ options: { seed: number('1'), edits: number('2000') } });
    if (/^\d+$/.test(values.seed) && /^[1-9]\d*$/.test(values.edits)) {
      return { seed: Number(values.seed), edits: Number(values.edits) };
    }
  } catch (error) {
    console.error((error as Error).message);
  }
  console.error(USAGE);
  process.exit(2);
}

const { seed, edits } = readOptions();
const [server, model, dice] = [new SoakServer(), new Model(), seededDice(seed)];
const world: World = { server, dice, faults: new Map(), pushes: [] };
const phones = [new Phone(world), new Phone(world), new Phone(world)];
/** Makes no edits and meets no faults. */
const witness = new Phone(world);

/** An old push arrives again, long after its answer. It must write nothing. */
async function replayOldPush(): Promise<void> {
  const body = world.pushes[dice(world.pushes.length)];
  if (!body) return;
  countFault(world, 'late replay');
  const position = async () => (await witness.app.sync()) && witness.app.state().position?.cursor;
  const before = await position();
  await witness.app.http.post('/sync/push', JSON.parse(body));
  if ((await position()) !== before) model.duplicated.add(body);
}

async function settleAndCompare(): Promise<void> {
  for (const phone of phones) phone.isStormy = false;
  // The first round sends everything, unless the server is killed; the last brings it all back.
  for (const phone of [...phones, ...phones, ...phones]) await phone.app.sync();
  for (const kind of SOAKED_KINDS) {
    phones.forEach(({ app }, at) => model.compare(`device ${at + 1}`, kind, app.rows(kind)));
    const rows = [];
    for (let cursor: string | undefined | null; cursor !== null;) {
      const { data } = await witness.app.http.get(`/${kind}`, { params: { limit: 500, cursor } });
      rows.push(...data.items);
      cursor = data.nextCursor as string | null;
    }
    model.compare('server', kind, rows);
  }
  for (const phone of phones) {
    phone.skew = [0, 90_000, -3 * DAY, 400 * DAY][dice(4)] ?? 0;
    if (phone.skew) countFault(world, 'skewed clock');
    phone.isStormy = true;
  }
}

try {
  await server.start();
  for (const phone of [...phones, witness]) await phone.signIn();
  await settleAndCompare();

  for (let serial = 1; serial <= edits; serial += 1) {
    server.advance(1000 + dice(30_000));
    const phone = phones[dice(3)] as Phone;
    if (serial % KILL_EVERY === CHECK_EVERY + 1) phone.killsServer = true;
    // One device may be in the middle of a sync, even the one that is being edited.
    const syncing = phones[dice(10)]?.app.sync();
    const changes = nextEdit(phone.app, dice, serial);
    await phone.app.save(...changes);
    changes.forEach((change) => model.add(change));
    await syncing;

    if (dice(40) === 0) phone.crash();
    for (const each of phones) await each.restartIfCrashed();
    if (dice(50) === 0) await replayOldPush();
    if (serial % CHECK_EVERY === 0 || serial === edits) await settleAndCompare();
  }
} finally {
  for (const phone of [...phones, witness]) phone.app?.stop();
  await server.remove();
}

const faults = [...world.faults].sort();
console.log(faults.map(([name, count]) => `${name}: ${count}`).join('; '));
const total = faults.reduce((sum, [, count]) => sum + count, 0);
const { lost, duplicated } = model;
console.log(`${edits} edits, ${total} faults, ${lost.size} lost, ${duplicated.size} duplicated`);
process.exitCode = lost.size + duplicated.size > 0 ? 1 : 0;
