import type { Cadence, SkipPolicy } from '@bookbox/schemas';
import type { DemoCurrency } from './records';

export interface DemoBox {
  id: string;
  name: string;
  price: [number, DemoCurrency];
  cadence?: Cadence;
  /** Days from today to the next deadline. */
  closesIn: number;
  policy: SkipPolicy;
  /**
   * A letter a cycle, oldest first: keep, skip, resold, not shipped, pencilled in, or a dot for no
   * answer. The bar is today.
   */
  story: string;
  note?: string;
  private?: true;
  cancelled?: true;
}

const NO_LIMITS = { maxSkipsPerYear: null, maxSkipsInRow: null, cancelAfterSkips: null };

/** All made up. */
export const DEMO_BOXES: DemoBox[] = [
  {
    id: 'moth',
    name: 'Moth & Marginalia',
    price: [2700, 'GBP'],
    closesIn: 0,
    policy: { ...NO_LIMITS, method: 'portal', maxSkipsPerYear: 4, maxSkipsInRow: 2 },
    story: 'kkkkskkrkkkskk|..p',
  },
  {
    id: 'kraken',
    name: 'Velvet Kraken',
    price: [3899, 'USD'],
    closesIn: 2,
    policy: {
      ...NO_LIMITS,
      method: 'portal',
      timeZone: 'America/Los_Angeles',
      cancelAfterSkips: 3,
      cancelCounts: 'in_a_row',
    },
    story: 'kkrkkkkkkss|',
  },
  {
    id: 'newt',
    name: 'The Gilded Newt',
    price: [3200, 'GBP'],
    closesIn: 5,
    policy: { ...NO_LIMITS, method: 'email', maxSkipsPerYear: 3, losesEarlyAccessOnSkip: true },
    story: 'kkkkkknkkkskk|k',
    note: 'Completes the trilogy',
  },
  {
    id: 'comet',
    name: 'Paper Comet Club',
    price: [2999, 'USD'],
    closesIn: 7,
    policy: { ...NO_LIMITS, method: 'form', maxSkipsPerYear: 6 },
    story: 'kskkskkrk|s',
  },
  {
    id: 'chouette',
    name: 'La Chouette Imaginaire',
    price: [3450, 'EUR'],
    closesIn: 10,
    policy: { ...NO_LIMITS, method: 'portal', timeZone: 'Europe/Paris', maxSkipsPerYear: 3 },
    story: 'kkkkskkk|p..p',
  },
  {
    id: 'hedgehog',
    name: 'Hedgehog Noir',
    price: [2250, 'GBP'],
    closesIn: 16,
    policy: { method: 'portal', maxSkipsInRow: 3 },
    story: 'kkskrkk.|',
  },
  {
    id: 'thistlewick',
    name: 'Thistlewick Illustrated Classics and Curiosities Quarterly',
    price: [6400, 'EUR'],
    cadence: 'quarterly',
    closesIn: 38,
    policy: { ...NO_LIMITS, method: 'email', maxSkipsPerYear: 1 },
    story: 'kkks|',
  },
  {
    id: 'corner',
    name: 'Corner Shop Surprise',
    price: [1800, 'GBP'],
    cadence: 'bimonthly',
    closesIn: 24,
    policy: { method: 'none' },
    story: 'kkkk|',
    private: true,
  },
  {
    id: 'walrus',
    name: 'Wistful Walrus',
    price: [3300, 'USD'],
    closesIn: 12,
    policy: { ...NO_LIMITS, method: 'portal', maxSkipsPerYear: 2 },
    story: 'kkskrs....|',
    cancelled: true,
  },
];
