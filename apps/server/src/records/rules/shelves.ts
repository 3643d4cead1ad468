import { Refusal } from '../../http/refusal';
import type { KindRules } from './types';

export const shelfRules: KindRules<'shelves'> = {
  beforeWrite({ store, account, row }) {
    const name = row.name.toLowerCase();
    const twin = store
      .list(account.id, 'shelves')
      .find((shelf) => shelf.id !== row.id && shelf.name.toLowerCase() === name);
    if (twin) throw new Refusal(409, 'name_taken', `You already have a shelf named “${twin.name}”.`);
  },
};
