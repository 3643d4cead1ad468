import type { Cycle, OldPrice } from '@bookbox/rules';
import { monthSchema, type Priced } from '@bookbox/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSettings } from '../../api/records';
import { Action } from '../../components/Action';
import { FormSelect } from '../../components/fields/formFields';
import { Sheet } from '../../components/Sheet';
import { monthLabel } from '../../locales/dates';
import { PriceFields } from '../money/PriceFields';
import { priceFormSchema, priceToForm } from '../money/priceForm';

const schema = z.object({ until: monthSchema, cost: priceFormSchema });

interface Props {
  cycles: readonly Cycle[];
  current: Priced;
  onAdd(price: OldPrice): void;
  onClose(): void;
}

export function OldPriceSheet({ cycles, current, onAdd, onClose }: Props): ReactElement {
  const { t } = useTranslation(['subscription', 'common']);
  const cost = { ...priceToForm(useSettings(), current), price: '' };
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { until: '', cost } });
  const add = form.handleSubmit(({ until, cost: { priced } }) => {
    onAdd({ until, priced });
    onClose();
  });
  const months = cycles.map(({ month }) => ({ value: month, label: monthLabel(month) })).reverse();
  return (
    <Sheet title={t('past.oldPriceTitle')} onClose={onClose}>
      <FormProvider {...form}>
        <FormSelect name="until" label={t('past.oldPriceUntil')} choices={months} />
        <PriceFields />
        <Action kind="main" label={t('common:add')} onPress={() => void add()} />
      </FormProvider>
    </Sheet>
  );
}
