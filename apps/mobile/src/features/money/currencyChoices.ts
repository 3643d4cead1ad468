import { CURRENCIES } from '@bookbox/rules';

export const CURRENCY_CHOICES = CURRENCIES.map(({ code, name }) => ({
  value: code,
  label: `${code} · ${name}`,
}));
