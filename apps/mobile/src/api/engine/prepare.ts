import {
  type AnyRow,
  type Change,
  checkPut,
  type Edit,
  overLimit,
  OWN_KINDS,
  PARENTS,
} from '@bookbox/schemas';
import { applyEdit, type Tables } from './tables';

/** Throws an Error that says why, unless every change is valid on top of those before it. */
export function prepareEdits(changes: readonly Change[], tables: Tables): Edit[] {
  const drafts = new Map<string, AnyRow | null | undefined>();
  const added: Record<string, number> = {};
  const edits = changes.map((change): Edit => {
    const { kind, id } = change;
    const key = `${kind}/${id}`;
    const current = drafts.has(key) ? drafts.get(key) : tables[kind]?.get(id);
    let edit: Edit = { op: 'delete', kind, id };
    if (change.op === 'put') {
      const checked = checkPut(kind, id, current ?? undefined, change.fields);
      if ('problem' in checked) throw new Error(checked.problem);
      edit = { op: 'put', kind, id, fields: checked.patch, onlyIf: change.onlyIf };
      if (current === undefined) {
        added[kind] = (added[kind] ?? 0) + 1;
        const problem = overLimit(kind, (tables[kind]?.size ?? 0) + added[kind]);
        if (problem) throw new Error(problem);
      }
    }
    drafts.set(key, applyEdit(current, edit));
    return edit;
  });

  // The server deletes a parent's children too; these make them leave the screen before it has.
  for (const kind of OWN_KINDS) {
    const parent = PARENTS[kind];
    if (!parent || !edits.some((edit) => edit.op === 'delete' && edit.kind === parent.kind))
      continue;
    for (const row of tables[kind]?.values() ?? []) {
      const isOrphan = drafts.get(`${parent.kind}/${row[parent.field]}`) === null;
      if (isOrphan) edits.push({ op: 'delete', kind, id: row.id });
    }
  }
  return edits;
}

/** Cuts `items` into runs, each within both limits unless one item alone is above them. */
export function* runsOf<T>(
  items: Iterable<T>,
  countOf: (item: T) => number,
  limit: { count: number; length: number },
): Generator<T[], undefined> {
  let [run, count, length] = [[] as T[], 0, 0];
  for (const item of items) {
    const [itemCount, itemLength] = [countOf(item), JSON.stringify(item).length];
    if (run.length && (count + itemCount > limit.count || length + itemLength > limit.length)) {
      yield run;
      [run, count, length] = [[], 0, 0];
    }
    run.push(item);
    count += itemCount;
    length += itemLength;
  }
  if (run.length) yield run;
}
