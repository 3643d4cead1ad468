/** What other readers have put into the catalog, or are waiting to. */
import { addDays, addMonths, type Clock, instantAt, monthOf, today } from '@bookbox/rules';
import {
  type Change,
  planTermsSchema,
  type ProposedChange,
  revealSchema,
  saleEventSchema,
  type SharedKind,
} from '@bookbox/schemas';
import { editionOf } from './books';
import { DEMO_BOXES } from './boxes';
import { UNOWNED } from './purchases';
import { nth, put, siteOf } from './records';
import { nextChargeOf, planOf } from './subscriptions';

const INVITE_ONLY = { id: 'sphinx', name: 'The Sleepy Sphinx Society' };

function reveal(box: number, monthsOn: number, clock: Clock, fields: object): object {
  const month = addMonths(monthOf(nextChargeOf(nth(DEMO_BOXES, box), clock)), monthsOn);
  return { boxId: nth(DEMO_BOXES, box).id, month, kind: 'book', label: 'confirmed', ...fields };
}

function bookReveal(n: number): object {
  const { title, author } = editionOf(n);
  const artists = ['Studio Smudge', 'The Left-Handed Octopus'];
  return { title, author, edges: 'Stencilled stars on teal', endpapers: 'A foiled map', artists };
}

function sale(name: string, kind: string, inDays: number, clock: Clock): object {
  const at = (days: number): string =>
    new Date(instantAt(addDays(today(clock), days), clock.zone, 18)).toISOString();
  const endsAt = kind === 'drop' ? null : at(inDays + 2);
  return { name, kind, startsAt: at(inDays), endsAt, url: siteOf('shop') };
}

export function catalogRecords(clock: Clock): [SharedKind, string, object][] {
  const theme = (title: string): object => ({ kind: 'theme', title, spoiler: false });
  const reveals = [
    reveal(0, 0, clock, theme('Midnight Libraries')),
    reveal(0, 1, clock, { ...bookReveal(UNOWNED + 10), label: 'leak' }),
    reveal(1, 0, clock, bookReveal(UNOWNED + 11)),
    reveal(2, 1, clock, theme('Courts and Cauldrons')),
    reveal(4, 0, clock, { ...bookReveal(8), spoiler: false }),
  ];
  const sales = [
    sale('The Overdue Sky, boxed set', 'drop', 3, clock),
    sale('Velvet Kraken clears the hold', 'warehouse_sale', 9, clock),
    sale('Gilded Newt anniversary edition', 'drop', 20, clock),
  ];
  type Entry = [SharedKind, string, object];
  return [
    ...DEMO_BOXES.filter((box) => !box.private).flatMap((box): Entry[] => [
      ['boxes', box.id, { name: box.name, siteUrl: siteOf(box.id) }],
      ['plans', `${box.id}-plan`, planOf(box, clock)],
    ]),
    ['boxes', INVITE_ONLY.id, { name: INVITE_ONLY.name, waitlistOnly: true }],
    ['plans', `${INVITE_ONLY.id}-plan`, { boxId: INVITE_ONLY.id, name: 'Book only' }],
    ...reveals.map((fields, n): Entry => ['reveals', `reveal-${n}`, fields]),
    ...sales.map((fields, n): Entry => ['saleEvents', `sale-${n}`, fields]),
  ];
}

/** A wait for the invite-only box that began so many days ago, and may have ended. */
export function waitChange(clock: Clock, joined: number, admitted?: number): Change {
  const ago = (days: number): string => addDays(today(clock), -days);
  return put('waitlists', 'wait', {
    boxId: INVITE_ONLY.id,
    name: INVITE_ONLY.name,
    joinedAt: ago(joined),
    ...(admitted ? { admittedAt: ago(admitted), shared: true } : { position: 214 }),
  });
}

export function proposal(id: string, change: ProposedChange): Change {
  return put('proposals', id, { change, source: siteOf('news') });
}

export function saleProposal(clock: Clock): Change {
  const fields = sale('Hedgehog Noir seconds', 'warehouse_sale', 27, clock);
  return proposal('sale', { type: 'sale', sale: saleEventSchema.parse(fields) });
}

export function queuedProposals(clock: Clock): Change[] {
  const plan = planOf(nth(DEMO_BOXES, 3), clock);
  const before = planTermsSchema.parse(plan);
  const policy = { ...before.policy, maxSkipsPerYear: 4, target: `${siteOf('forms')}/comet` };
  const leak = reveal(3, 1, clock, { ...bookReveal(UNOWNED + 12), label: 'leak' });
  return [
    proposal('policy', { type: 'policy', planId: plan.id, before, after: { ...before, policy } }),
    proposal('reveal', { type: 'reveal', reveal: revealSchema.parse(leak) }),
  ];
}
