import type { Account, Fields, OwnKind, Row } from '@bookbox/schemas';
import type { Services } from '../../services';
import type { RecordStore } from '../store';

export interface RuleContext<K extends OwnKind> {
  services: Services;
  store: RecordStore;
  account: Account;
  row: Row<K>;
  /** Undefined when the record is being created. */
  before: Row<K> | undefined;
}

/** Each runs inside the change's transaction. Throwing a 4xx `Refusal` drops that one change. */
export interface KindRules<K extends OwnKind> {
  /** Ignored in a user's edits. */
  serverFields?: (keyof Fields<K>)[];
  /** Anyone may still delete. */
  membersOnly?: boolean;
  /** Sees the valid, merged record, and may return fields to set on it. */
  beforeWrite?(context: RuleContext<K>): Partial<Fields<K>> | void;
  afterWrite?(context: RuleContext<K>): void;
  /** Also runs for a record that goes with its parent, but not when the account is deleted. */
  afterDelete?(context: RuleContext<K>): void;
}
