import type { planSchema, SkipPolicy } from '@bookbox/schemas';
import type { z } from 'zod';

/**
 * Only what each company has published. What it has not is left out, so that the app asks:
 * an absent limit is unknown, and `null` is "no limit".
 */
export interface StarterBox {
  id: string;
  name: string;
  siteUrl?: string;
  /** By the end of the plan's id. A box without any gets one that states nothing. */
  plans?: Record<string, StarterPlan>;
}
type StarterPlan = Omit<z.input<typeof planSchema>, 'boxId'>;

const illumicrateArticles = (...numbers: number[]): string[] =>
  numbers.map((number) => `https://support.illumicrate.com/support/solutions/articles/${number}`);

const ILLUMICRATE_PORTAL: SkipPolicy = {
  method: 'portal',
  timeZone: 'Europe/London',
  yearBasis: 'calendar',
  cancelCounts: 'per_year',
};

const ILLUMICRATE_MONTHLY: StarterPlan = {
  name: 'Monthly',
  cadence: 'monthly',
  billingDay: 1,
  policy: {
    ...ILLUMICRATE_PORTAL,
    daysBeforeCharge: 1,
    maxSkipsPerYear: 6,
    cancelAfterSkips: 7,
    firstBoxUnskippable: true,
  },
  sources: illumicrateArticles(101000529574, 101000506425, 101000556530, 101000383620),
};

const ILLUMICRATE_QUARTERLY: StarterPlan = {
  name: 'Quarterly',
  cadence: 'quarterly',
  billingDay: 3,
  policy: { ...ILLUMICRATE_PORTAL, deadlineDay: 1, maxSkipsPerYear: 2, cancelAfterSkips: 3 },
  sources: illumicrateArticles(101000529574, 101000506425, 101000556530),
};

const UNLIMITED: SkipPolicy = { maxSkipsPerYear: null, maxSkipsInRow: null };

const OWLCRATE: Omit<StarterPlan, 'name'> = {
  cadence: 'monthly',
  billingDay: 1,
  sources: ['https://help.owlcrate.com/en-US/how-to-skip-a-box-146028'],
};

const BILLED_ON_SIGN_UP_DAY = 'Billed on the day of the month that you signed up.';

export const STARTER_BOXES: StarterBox[] = [
  {
    id: 'illumicrate',
    name: 'Illumicrate',
    siteUrl: 'https://illumicrate.com',
    plans: { monthly: ILLUMICRATE_MONTHLY },
  },
  {
    id: 'afterlight',
    name: 'Afterlight',
    siteUrl: 'https://illumicrate.com',
    plans: { monthly: ILLUMICRATE_MONTHLY },
  },
  {
    id: 'evernight',
    name: 'Evernight',
    siteUrl: 'https://illumicrate.com',
    plans: { quarterly: { ...ILLUMICRATE_QUARTERLY, fixedMonths: [1, 4, 7, 10] } },
  },
  {
    id: 'starbright',
    name: 'Starbright',
    siteUrl: 'https://illumicrate.com',
    plans: { quarterly: { ...ILLUMICRATE_QUARTERLY, fixedMonths: [2, 5, 8, 11] } },
  },
  {
    id: 'owlcrate',
    name: 'OwlCrate',
    siteUrl: 'https://owlcrate.com',
    plans: {
      monthly: {
        ...OWLCRATE,
        name: 'Monthly',
        policy: { ...UNLIMITED, method: 'portal', daysBeforeCharge: 1 },
        note: 'Once a renewal has gone through, the skip button skips the next box instead.',
      },
      prepaid: {
        ...OWLCRATE,
        name: 'Prepaid',
        policy: { ...UNLIMITED, method: 'email', daysBeforeCharge: 1 },
        note: 'Prepaid plans are skipped by e-mail. Enter the price of one box.',
      },
    },
  },
  {
    id: 'page-and-wick',
    name: 'Page & Wick',
    siteUrl: 'https://pageandwick.co.uk',
    plans: {
      standard: {
        name: 'Subscription',
        billingDay: 1,
        policy: { method: 'portal', deadlineDay: 28, maxSkipsPerYear: 3, yearBasis: 'calendar' },
        sources: ['https://pageandwick.co.uk/frequently-asked-questions'],
        note: 'An older page says that it comes every two months.',
      },
    },
  },
  {
    id: 'moonlight',
    name: 'Moonlight',
    siteUrl: 'https://moonlightbookbox.com',
    plans: {
      standard: {
        name: 'Subscription',
        billingDay: 5,
        policy: { daysBeforeCharge: 1, cancelAfterSkips: 4, cancelCounts: 'in_a_row' },
        sources: ['https://moonlightbookbox.com/pages/gallery'],
        note: 'The page gives the 5th as the billing day, but also the 1st to the 5th. If you are charged earlier, enter that day.',
      },
    },
  },
  {
    id: 'little-wicked',
    name: 'Little Wicked',
    siteUrl: 'https://littlewickedbookbox.store',
    plans: {
      standard: {
        name: 'Subscription',
        policy: { maxSkipsInRow: 2 },
        sources: ['https://littlewickedbookbox.store/pages/faq'],
        note: BILLED_ON_SIGN_UP_DAY,
      },
    },
  },
  {
    id: 'dark-and-quirky',
    name: 'Dark & Quirky',
    siteUrl: 'https://shopdarkandquirky.com',
    plans: {
      quarterly: {
        name: 'Quarterly',
        cadence: 'quarterly',
        billingDay: 15,
        policy: { ...UNLIMITED, daysBeforeCharge: 1, firstBoxUnskippable: true },
        sources: ['https://shopdarkandquirky.com/pages/skip-charge-dates'],
        note: 'You can skip until you are charged. The hour is not known, so the deadline here is the day before.',
      },
    },
  },
  {
    id: 'satisfiction',
    name: 'Satisfiction',
    siteUrl: 'https://satisfiction.co',
    plans: {
      bimonthly: {
        name: 'Every two months',
        cadence: 'bimonthly',
        billingDay: 20,
        fixedMonths: [2, 4, 6, 8, 10, 12],
        policy: { daysBeforeCharge: 1, boxMonthOffset: 1 },
        sources: ['https://satisfiction.co/faq'],
        note: 'From a 2023 copy of the page.',
      },
    },
  },
  {
    id: 'bookish-box',
    name: 'Bookish Box',
    siteUrl: 'https://thebookishshop.com',
    plans: {
      standard: {
        name: 'Subscription',
        billingDay: 20,
        policy: { boxMonthOffset: 1 },
        sources: ['https://thebookishshop.com/pages/bookish-box-faq'],
      },
    },
  },
  {
    id: 'dazzling',
    name: 'Dazzling',
    siteUrl: 'https://dazzlingbookishshop.com',
    plans: {
      monthly: {
        name: 'Monthly',
        cadence: 'monthly',
        policy: { losesEarlyAccessOnSkip: true },
        sources: ['https://dazzlingbookishshop.com/pages/monthly-subscription-information'],
      },
    },
  },
  {
    id: 'fairyloot',
    name: 'FairyLoot',
    siteUrl: 'https://fairyloot.com',
    plans: {
      ya: {
        name: 'YA monthly',
        cadence: 'monthly',
        billingDay: 1,
        policy: { daysBeforeCharge: 1 },
        sources: ['https://us.fairyloot.com/faq/'],
        note: 'From an old copy of the page.',
      },
    },
  },
  {
    id: 'locked-library',
    name: 'The Locked Library',
    siteUrl: 'https://thelockedlibrary.co.uk',
    plans: {
      standard: {
        name: 'Subscription',
        sources: ['https://thelockedlibrary.co.uk/products/subscribe-for-1-month'],
        note: BILLED_ON_SIGN_UP_DAY,
      },
    },
  },
  {
    id: 'goldsboro',
    name: 'Goldsboro',
    siteUrl: 'https://goldsborobooks.com',
    plans: {
      standard: {
        name: 'Subscription',
        sources: ['https://goldsborobooks.com/article/new-subscription-hub-faqs'],
        note: `${BILLED_ON_SIGN_UP_DAY} From a 2023 copy of the page.`,
      },
    },
  },
  { id: 'fae-crate', name: 'Fae Crate', siteUrl: 'https://faecrate.com' },
  { id: 'broken-binding', name: 'The Broken Binding' },
  { id: 'book-of-the-month', name: 'Book of the Month' },
  { id: 'aardvark', name: 'Aardvark' },
];
