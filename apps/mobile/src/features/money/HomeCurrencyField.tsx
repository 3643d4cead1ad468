import { plainRate } from '@bookbox/rules';
import { SETTINGS_ID } from '@bookbox/schemas';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { readRecords, saveChanges, useSettings } from '../../api/records';
import { SelectBox } from '../../components/fields/SelectBox';
import { Column } from '../../components/Flex';
import { EntryRow } from '../../components/EntryRow';
import { Panel } from '../../components/Panel';
import { CURRENCY_CHOICES } from './currencyChoices';
import { RateSheet } from './RateSheet';

type Question = Omit<ComponentProps<typeof RateSheet>, 'onClose'>;

/** The home currency and the rates that lead to it. It saves by itself. */
export function HomeCurrencyField(): ReactElement {
  const { t } = useTranslation('money');
  const { currency: home, homeRates } = useSettings();
  const [question, setQuestion] = useState<Question>();

  const choose = (currency: string): void => {
    if (currency === home) return;
    const hasPrices = readRecords('subscriptions').length + readRecords('preorders').length > 0;
    if (home && hasPrices) return setQuestion({ from: home, to: currency, movesHome: true });
    const fields = { currency, homeRates: [] };
    void saveChanges([{ op: 'put', kind: 'settings', id: SETTINGS_ID, fields }]);
  };

  return (
    <Column gap="sm">
      <SelectBox
        label={t('home.label')}
        hint={t('home.hint')}
        choices={CURRENCY_CHOICES}
        value={home}
        onChange={choose}
      />
      {homeRates.length > 0 && (
        <Panel flush>
          {homeRates.map((known) => (
            <EntryRow
              key={known.from}
              title={t('rate.known', { ...known, rate: plainRate(known.rate) })}
              detail={t('rate.knownUse', { from: known.from })}
              onPress={() => setQuestion(known)}
            />
          ))}
        </Panel>
      )}
      {question && <RateSheet {...question} onClose={() => setQuestion(undefined)} />}
    </Column>
  );
}
