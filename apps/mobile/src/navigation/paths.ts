/** The link to each tab, in the order they are shown. */
export const tabPaths = {
  Dashboard: 'dashboard',
  Decisions: 'decisions',
  Calendar: 'calendar',
  Library: 'library',
  Spending: 'spending',
  More: 'more',
};

/** The link to each screen above the tabs. */
export const stackPaths = {
  AddSubscription: 'add-box',
  NewSubscription: 'add-box/details',
  Subscription: 'subscriptions/:id',
  EditSubscription: 'subscriptions/:id/edit',
  PastBoxes: 'subscriptions/:id/past',
  SkipFlow: 'subscriptions/:id/skip/:month',
  Reminders: 'reminders',
  Copy: 'copies/:id',
  CopyForm: 'copy-form',
  Import: 'import',
  Shelves: 'shelves',
  Series: 'series',
  Scan: 'scan',
  ScanBatch: 'scan/batch',
  PhotoCapture: 'copies/:copyId/photos',
  Viewer: 'copies/:copyId/3d',
  ShelfView: 'shelf-view',
  Preorders: 'preorders',
  PreorderForm: 'preorder',
  Membership: 'membership',
  Review: 'review',
  Compare: 'compare',
  Reveals: 'reveals',
  RevealForm: 'reveal-form',
  Sales: 'sales',
  SaleForm: 'sale-form',
  Waitlists: 'waitlists',
  WaitlistForm: 'waitlist-form',
  Catalog: 'catalog',
  CatalogBox: 'catalog/:id',
  BoxForm: 'box-form',
  PolicyForm: 'policy-form/:planId',
  EditionOffer: 'edition-offer',
  Proposals: 'proposals',
  Moderation: 'moderation',
  Settings: 'settings',
};

export type TabName = keyof typeof tabPaths;
export type StackName = keyof typeof stackPaths;
