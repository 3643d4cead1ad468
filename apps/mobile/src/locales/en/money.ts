export const money = {
  price: 'Price',
  currency: 'Currency',
  home: {
    label: 'Your own currency',
    firstHint: 'Totals are shown in this. Change it if your bank account is in another currency.',
    hint: 'Totals are shown in this. Prices stay in the currency you entered.',
  },
  rate: {
    label: 'Rate: 1 {{from}} in {{to}}',
    hint: 'Your card statement shows it. It is kept with this price.',
    preview: '{{from}} counts as {{to}}.',
    known: '1 {{from}} = {{rate}} {{to}}',
    knownUse: 'For {{from}} amounts with no rate of their own',
    notSaved: 'The rate was not saved. Try again.',
    move: {
      title: 'Show totals in {{to}}',
      body: 'Your prices stay as you entered them. This rate turns what you have counted in {{from}} into {{to}}.',
      confirm: 'Change to {{to}}',
    },
    supply: {
      title: 'Rate for {{from}}',
      body: 'It is used for every {{from}} amount that has no rate of its own. You can correct it in Settings.',
      confirm: 'Save rate',
    },
  },
} as const;
