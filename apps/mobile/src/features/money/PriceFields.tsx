import { convert, formatMoney, parsePrice, parseRate } from '@bookbox/rules';
import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../api/records';
import { FormText } from '../../components/fields/formFields';
import { SelectBox } from '../../components/fields/SelectBox';
import { CURRENCY_CHOICES } from './currencyChoices';
import type { PriceValues } from './priceForm';

/** The price and what it comes to at home, once both numbers can be read. */
function preview(
  values: PriceValues,
  from: string,
  to: string,
): { from: string; to: string } | null {
  const { value: price } = parsePrice(values.price, from);
  const { value: rate } = parseRate(values.rate);
  if (price === undefined || rate === undefined) return null;
  return {
    from: formatMoney(price, from),
    to: formatMoney(convert(price, { from, to, rate }), to),
  };
}

/** Price, currency and rate, for the `cost` field of the form around them. See `priceForm`. */
export function PriceFields({ label, hint }: { label?: string; hint?: string }): ReactElement {
  const { t } = useTranslation('money');
  const form = useFormContext<{ cost: PriceValues }>();
  const values = useWatch({ control: form.control, name: 'cost' });
  const { fieldState, formState } = useController({ control: form.control, name: 'cost.currency' });
  const { isSubmitted } = formState;
  const asksForHome = useSettings().currency === null;
  const { currency } = values;
  const home = values.home ?? currency;
  const converted = currency && home && preview(values, currency, home);

  // A rate belongs to its pair of currencies, so it never carries over to another.
  const choose = (field: 'currency' | 'home', code: string): void => {
    if (code === values[field]) return;
    form.setValue(`cost.${field}`, code, { shouldDirty: true });
    form.setValue('cost.rate', '');
    form.setValue('cost.opened', null);
    if (isSubmitted) void form.trigger('cost');
  };

  return (
    <>
      <FormText name="cost.price" label={label ?? t('price')} hint={hint} inputMode="decimal" />
      <SelectBox
        label={t('currency')}
        choices={CURRENCY_CHOICES}
        value={currency}
        error={fieldState.error?.message}
        onChange={(code) => choose('currency', code)}
      />
      {asksForHome && currency && (
        <SelectBox
          label={t('home.label')}
          hint={t('home.firstHint')}
          choices={CURRENCY_CHOICES}
          value={home}
          onChange={(code) => choose('home', code)}
        />
      )}
      {currency && home && currency !== home && (
        <FormText
          name="cost.rate"
          label={t('rate.label', { from: currency, to: home })}
          hint={converted ? t('rate.preview', converted) : t('rate.hint')}
          inputMode="decimal"
        />
      )}
    </>
  );
}
