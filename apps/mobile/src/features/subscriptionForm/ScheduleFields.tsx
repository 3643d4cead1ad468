import { monthOf, today } from '@bookbox/rules';
import { CADENCES, type Plan } from '@bookbox/schemas';
import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateBox } from '../../components/fields/DateBox';
import { FormChoice, FormText } from '../../components/fields/formFields';
import { SelectBox } from '../../components/fields/SelectBox';
import { monthLabel } from '../../locales/dates';
import { useClock } from '../../state/clock';
import { firstMonthChoices, type SubscriptionValues } from './subscriptionForm';

function FirstMonthField({ plan }: { plan: Plan | undefined }): ReactElement | null {
  const { t } = useTranslation('subscription');
  const { field } = useController<SubscriptionValues, 'firstMonth'>({ name: 'firstMonth' });
  const [startedAt, billingDay] = useWatch<SubscriptionValues, ['startedAt', 'billingDay']>({
    name: ['startedAt', 'billingDay'],
  });
  const choices = firstMonthChoices(
    { startedAt, billingDay, firstMonth: field.value },
    plan?.fixedMonths,
  );
  const month = monthOf(today(useClock()));
  if (!choices) return null;
  const blocksSoon = plan?.policy.firstBoxUnskippable && choices.chosen >= month;
  return (
    <SelectBox
      label={t('form.firstMonth')}
      hint={t(blocksSoon ? 'form.firstBoxComing' : 'form.firstMonthHint')}
      choices={choices.months.map((value) => ({ value, label: monthLabel(value) }))}
      value={choices.chosen}
      onChange={field.onChange}
    />
  );
}

export function ScheduleFields({ plan }: { plan: Plan | undefined }): ReactElement {
  const { t } = useTranslation(['subscription', 'policy']);
  const form = useFormContext<SubscriptionValues>();
  const start = useController({ control: form.control, name: 'startedAt' });
  const moveStart = (date: string | null): void => {
    start.field.onChange(date);
    form.setValue('firstMonth', null);
  };
  return (
    <>
      <DateBox
        label={t('form.startedAt')}
        hint={t('form.startedAtHint')}
        value={start.field.value}
        error={start.fieldState.error?.message}
        onChange={moveStart}
      />
      {!plan?.cadence && (
        <FormChoice
          name="cadence"
          label={t('form.cadence')}
          choices={CADENCES.map((value) => ({ value, label: t(`policy:cadence.${value}`) }))}
        />
      )}
      <FormText
        name="billingDay"
        label={t('form.billingDay')}
        hint={t('form.billingDayHint')}
        inputMode="numeric"
      />
      <FirstMonthField plan={plan} />
    </>
  );
}
