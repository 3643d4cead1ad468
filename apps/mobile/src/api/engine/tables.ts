import {
  type AnyRow,
  blueprintOf,
  type ChangePage,
  type Edit,
  hasValues,
  type RecordKind,
  recordSchemas,
} from '@bookbox/schemas';

export type Table = ReadonlyMap<string, AnyRow>;
export type Tables = Readonly<Partial<Record<RecordKind, Table>>>;

/** Rows from the disk stay text until their table is read, so a start parses only what it shows. */
type Rows = AnyRow[] | { length: number; json: string };

export interface Delta<Held = Rows> extends Pick<ChangePage, 'deleted'> {
  records: Record<string, Held>;
}

export function rowsOf(rows: Rows): AnyRow[] {
  return Array.isArray(rows) ? rows : JSON.parse(rows.json);
}

/** What the edit makes of the row: undefined while there is none, null once it is deleted. */
export function applyEdit(row: AnyRow | null | undefined, edit: Edit): AnyRow | null | undefined {
  if (row === null || edit.op === 'delete') return null;
  const { defaults, required } = blueprintOf(edit.kind);
  if (edit.onlyIf && !hasValues(row ?? defaults, edit.onlyIf)) return row;
  if (row) return { ...row, ...edit.fields };
  // Part of a record means that the rest was deleted on another device.
  const isWhole = required.every((field) => field in edit.fields);
  return isWhole ? { id: edit.id, ...defaults, ...edit.fields } : undefined;
}

/** A row from before a field was added gets that field's default. */
function fillDefaults(kind: string, rows: AnyRow[]): void {
  if (!(kind in recordSchemas)) return;
  const { defaults } = blueprintOf(kind as RecordKind);
  for (const row of rows) {
    for (const field in defaults) if (row[field] === undefined) row[field] = defaults[field];
  }
}

/** One kind: the server's rows, with the queued edits laid over them. */
class Layers {
  queued = new Map<string, Edit[]>();
  stale = new Set<string>();
  shown: Table = new Map();
  /** What the server has sent since the table was last read, oldest first. */
  unread: { rows?: Rows; deleted?: string[] }[] = [];
  private confirmed = new Map<string, AnyRow>();

  /** Rows have come while none was shown, as at the start, so there is nothing to compare. */
  private isFilling = false;

  constructor(private kind: string) {}

  hasText(): boolean {
    return this.unread.some(({ rows = [] }) => !Array.isArray(rows));
  }

  count(): number {
    return this.unread.reduce((sum, { rows = [] }) => sum + rows.length, this.confirmed.size);
  }

  readConfirmed(): Table {
    for (const { rows: held = [], deleted = [] } of this.unread) {
      const rows = rowsOf(held);
      fillDefaults(this.kind, rows);
      this.isFilling ||= rows.length > 0 && this.shown.size === 0;
      for (const row of rows) this.confirmed.set(row.id, row);
      if (!this.isFilling) for (const row of rows) this.stale.add(row.id);
      for (const id of deleted) if (this.confirmed.delete(id)) this.stale.add(id);
    }
    this.unread.length = 0;
    return this.confirmed;
  }

  forgetConfirmed(): void {
    this.unread.length = 0;
    for (const id of this.confirmed.keys()) this.stale.add(id);
    this.confirmed.clear();
  }

  /** Makes a new table only if a row differs. Rows that read the same keep their identity. */
  show(): Table {
    this.readConfirmed();
    let next: Map<string, AnyRow> | undefined;
    if (this.isFilling) {
      this.shown = next = new Map(this.confirmed);
      this.stale = new Set(this.queued.keys());
      this.isFilling = false;
    }
    for (const id of this.stale) {
      const confirmed = this.confirmed.get(id);
      const edits = this.queued.get(id);
      const row = edits ? edits.reduce<AnyRow | null | undefined>(applyEdit, confirmed) : confirmed;
      const old = this.shown.get(id);
      if (row ? old && hasValues(old, row) : !old) continue;
      next ??= new Map(this.shown);
      if (row) next.set(id, row);
      else next.delete(id);
    }
    this.stale.clear();
    return (this.shown = next ?? this.shown);
  }
}

/** Every kind. Each step costs its own size, and `show` one copy of each table that changed. */
export class LayeredTables {
  private kinds = new Map<string, Layers>();
  private shown: Tables = {};
  private properties: PropertyDescriptorMap = {};
  private touched = new Map<string, Layers>();

  private of(kind: string): Layers {
    const layers = this.kinds.get(kind) ?? new Layers(kind);
    this.touched.set(kind, layers);
    this.kinds.set(kind, layers);
    return layers;
  }

  confirm({ records, deleted }: Delta): void {
    for (const [kind, rows] of Object.entries(records)) this.of(kind).unread.push({ rows });
    for (const [kind, ids] of Object.entries(deleted)) this.of(kind).unread.push({ deleted: ids });
  }

  forgetConfirmed(): void {
    for (const kind of this.kinds.keys()) this.of(kind).forgetConfirmed();
  }

  enqueue(edits: Edit[]): void {
    for (const edit of edits) {
      const { queued, stale } = this.of(edit.kind);
      queued.set(edit.id, [...(queued.get(edit.id) ?? []), edit]);
      stale.add(edit.id);
    }
  }

  dequeue(edits: Edit[]): void {
    for (const edit of edits) {
      const { queued, stale } = this.of(edit.kind);
      const rest = queued.get(edit.id)?.filter((other) => other !== edit);
      if (rest?.length) queued.set(edit.id, rest);
      else queued.delete(edit.id);
      stale.add(edit.id);
    }
  }

  /** A table that is still text becomes a getter. */
  show(): Tables {
    const before = this.properties;
    for (const [kind, layers] of this.touched) {
      const table = layers.hasText() ? { get: () => layers.show() } : { value: layers.show() };
      if (table.value && table.value === before[kind]?.value) continue;
      this.properties = { ...this.properties, [kind]: { ...table, enumerable: true } };
    }
    this.touched.clear();
    if (this.properties !== before) this.shown = Object.defineProperties({}, this.properties);
    return this.shown;
  }

  /** Rows that are still text count as new, so it can be too high. */
  confirmedCount(): number {
    return [...this.kinds.values()].reduce((sum, layers) => sum + layers.count(), 0);
  }

  snapshot(): Delta {
    const rows = [...this.kinds].map(([kind, layers]) => [
      kind,
      [...layers.readConfirmed().values()],
    ]);
    return { records: Object.fromEntries(rows), deleted: {} };
  }
}
