import { findByName } from '@bookbox/rules';
import { Refusal } from '../../http/refusal';
import type { KindRules } from './types';

export const shelfRules: KindRules<'shelves'> = {
  beforeWrite({ store, account, row }) {
    const others = store.list(account.id, 'shelves').filter(({ id }) => id !== row.id);
    const twin = findByName(others, row.name);
    if (twin)
      throw new Refusal(409, 'name_taken', `You already have a shelf named “${twin.name}”.`);
  },
};
