import {
  parseRate,
  plainRate,
  withHomeCurrency,
  withHomeRate,
  type HomeRate,
} from '@bookbox/rules';
import { SETTINGS_ID } from '@bookbox/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { saveChanges, useSettings } from '../../api/records';
import { Action } from '../../components/Action';
import { FormText } from '../../components/fields/formFields';
import { Sheet } from '../../components/Sheet';
import { Txt } from '../../components/Txt';

const rateFormSchema = z.object({
  rate: z.string().transform((typed, context) => {
    const { value, problem } = parseRate(typed);
    if (problem) context.addIssue({ code: 'custom', message: problem });
    return value ?? z.NEVER;
  }),
});

interface Props {
  from: string;
  to: string;
  /** The rate being corrected. */
  rate?: number;
  /** Whether `to` becomes the home currency. */
  movesHome?: boolean;
  onClose(): void;
}

/** Asks what one currency is worth in another, and keeps the answer in the settings. */
export function RateSheet({ from, to, rate, movesHome, onClose }: Props): ReactElement {
  const { t } = useTranslation('money');
  const settings = useSettings();
  const form = useForm({
    resolver: zodResolver(rateFormSchema),
    defaultValues: { rate: rate ? plainRate(rate) : '' },
  });
  const submit = form.handleSubmit(async (values) => {
    const given: HomeRate = { from, to, rate: values.rate };
    const fields = movesHome
      ? withHomeCurrency(settings, given)
      : { homeRates: withHomeRate(settings.homeRates, given) };
    if (await saveChanges([{ op: 'put', kind: 'settings', id: SETTINGS_ID, fields }])) onClose();
    else form.setError('rate', { message: t('rate.notSaved') });
  });
  const purpose = movesHome ? 'move' : 'supply';
  return (
    <Sheet title={t(`rate.${purpose}.title`, { from, to })} onClose={onClose}>
      <Txt ink="faint">{t(`rate.${purpose}.body`, { from, to })}</Txt>
      <FormProvider {...form}>
        <FormText
          autoFocus
          name="rate"
          label={t('rate.label', { from, to })}
          inputMode="decimal"
          onSubmitEditing={() => void submit()}
        />
      </FormProvider>
      <Action
        kind="main"
        label={t(`rate.${purpose}.confirm`, { to })}
        busy={form.formState.isSubmitting}
        onPress={() => void submit()}
      />
    </Sheet>
  );
}
