import {
  type Account,
  type Change,
  type RecordKind,
  type Row,
  type Settings,
  SETTINGS_ID,
  settingsSchema,
} from '@bookbox/schemas';
import { t } from 'i18next';
import { useWhileInView } from '../state/inView';
import { showToast } from '../state/toasts';
import type { MirrorState } from './engine/mirror';
import { errorMessage } from './http';
import { currentReplica, useMirrorState } from './replica';

export { randomId as newId } from '../platform/randomId';

type RecordMap<K extends RecordKind> = ReadonlyMap<string, Row<K>>;

/** Time for an edit to be painted before it is sent. */
const SEND_AFTER_MS = 100;
const NO_RECORDS = new Map<string, never>();
const DEFAULT_SETTINGS = settingsSchema.parse({});
/** Seen only by a screen that is closing after a sign-out. */
const NOBODY: Account = {
  id: '',
  email: '',
  role: 'collector',
  isMember: false,
  memberUntil: null,
  createdAt: new Date(0).toISOString(),
};

const lists = new WeakMap<object, unknown[]>();

function mapOf<K extends RecordKind>({ tables }: MirrorState, kind: K): RecordMap<K> {
  const table = tables[kind];
  return (table?.size ? table : NO_RECORDS) as RecordMap<K>;
}

function listOf<K extends RecordKind>(map: RecordMap<K>): readonly Row<K>[] {
  if (!lists.has(map)) lists.set(map, [...map.values()]);
  return lists.get(map) as Row<K>[];
}

/** The same map until that kind changes. A row that has not changed stays the same object. */
export function readRecordMap<K extends RecordKind>(kind: K): RecordMap<K> {
  return mapOf(useMirrorState.getState(), kind);
}

/** The order differs between devices, so sort them for display. */
export function readRecords<K extends RecordKind>(kind: K): readonly Row<K>[] {
  return listOf(readRecordMap(kind));
}

export function useRecordMap<K extends RecordKind>(kind: K): RecordMap<K> {
  return useWhileInView(useMirrorState, (state) => mapOf(state, kind));
}

export function useRecords<K extends RecordKind>(kind: K): readonly Row<K>[] {
  return listOf(useRecordMap(kind));
}

export function useRecord<K extends RecordKind>(
  kind: K,
  id: string | null | undefined,
): Row<K> | undefined {
  return useWhileInView(useMirrorState, (state) => (id ? mapOf(state, kind).get(id) : undefined));
}

/** Unlike a read of the copy itself, it does not redraw when only the copy's own fields change. */
export function useEditionOfCopy(copyId: string): Row<'editions'> | undefined {
  const id = useWhileInView(
    useMirrorState,
    (state) => mapOf(state, 'copies').get(copyId)?.editionId,
  );
  return useRecord('editions', id);
}

/** Calls back after any record has changed. Returns a function that stops it. */
export function subscribeToRecords(listener: () => void): () => void {
  return useMirrorState.subscribe(({ tables }, before) => {
    if (tables !== before.tables && currentReplica()) listener();
  });
}

export function useSettings(): Settings {
  return useRecord('settings', SETTINGS_ID) ?? DEFAULT_SETTINGS;
}

export function readSettings(): Settings {
  return readRecordMap('settings').get(SETTINGS_ID) ?? DEFAULT_SETTINGS;
}

export function useAccount(): Account {
  return useWhileInView(useMirrorState, ({ position }) => position?.account ?? NOBODY);
}

/** Writes all the changes to disk, then shows them. Otherwise it says why and resolves false. */
export async function saveChanges(changes: readonly Change[]): Promise<boolean> {
  const replica = currentReplica();
  if (!replica) return false;
  try {
    await replica.mirror.save(changes);
  } catch (error) {
    showToast({ tone: 'error', text: t('session:notSaved', { reason: errorMessage(error) }) });
    return false;
  }
  setTimeout(() => replica.syncer.nudge(), SEND_AFTER_MS);
  return true;
}
