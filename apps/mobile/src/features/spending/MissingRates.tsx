import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../api/records';
import { Action } from '../../components/Action';
import { Notice } from '../../components/Notice';
import { HomeCurrencyField } from '../money/HomeCurrencyField';
import { RateSheet } from '../money/RateSheet';

/** Says which currencies are left out of the totals, and takes their rates. */
export function MissingRates({ currencies }: { currencies: string[] }): ReactElement {
  const { t } = useTranslation('spending');
  const home = useSettings().currency;
  const [asked, setAsked] = useState<string>();
  if (!home) {
    return (
      <Notice tone="caution" title={t('missing.home')}>
        <HomeCurrencyField />
      </Notice>
    );
  }
  return (
    <Notice
      tone="caution"
      title={t('missing.title', { count: currencies.length })}
      text={t('missing.body', { currencies: currencies.join(', '), home })}
    >
      {currencies.map((currency) => (
        <Action
          key={currency}
          label={t('missing.add', { currency })}
          onPress={() => setAsked(currency)}
        />
      ))}
      {asked && <RateSheet from={asked} to={home} onClose={() => setAsked(undefined)} />}
    </Notice>
  );
}
