import {
  applySubscriptionEdit,
  overridesFor,
  repriceableMonths,
  type BoxState,
} from '@bookbox/rules';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { saveChanges, useSettings } from '../../api/records';
import { FormSelect, FormText, FormTick } from '../../components/fields/formFields';
import { Column } from '../../components/Flex';
import { FormPage } from '../../components/FormPage';
import { Part } from '../../components/Part';
import { Txt } from '../../components/Txt';
import { monthLabel } from '../../locales/dates';
import { readClock } from '../../state/clock';
import { PriceFields } from '../money/PriceFields';
import { homeCurrencyChanges, priceToForm } from '../money/priceForm';
import { PolicyFields } from '../policy/PolicyFields';
import { policyToForm } from '../policy/policyForm';
import { DeadlinePreview } from './DeadlinePreview';
import { ScheduleFields } from './ScheduleFields';
import {
  firstMonthOf,
  subscriptionFormSchema,
  type EnteredSubscription,
  type SubscriptionValues,
} from './subscriptionForm';

function PriceFrom({ months }: { months: string[] }): ReactElement | null {
  const { t } = useTranslation('subscription');
  if (!useFormState<SubscriptionValues>().dirtyFields.cost) return null;
  const choices = months.map((value) => ({ value, label: monthLabel(value) }));
  return (
    <FormSelect
      name="priceFrom"
      label={t('form.priceFrom')}
      hint={t('form.priceFromHint')}
      choices={choices}
    />
  );
}

function Correction(): ReactElement | null {
  const { t } = useTranslation('subscription');
  const { billingDay, policy } = useFormState<SubscriptionValues>().dirtyFields;
  if (!billingDay && !policy) return null;
  return (
    <FormTick name="correction" label={t('form.correction')} hint={t('form.correctionHint')} />
  );
}

export function EditSubscriptionForm({ box: live }: { box: BoxState }): ReactElement {
  const { t } = useTranslation('subscription');
  const settings = useSettings();
  // Compared with the box as the form found it, so what syncs meanwhile is not taken for an edit.
  const [box] = useState(live);
  const { subscription, plan } = box;
  const catalog = plan?.policy ?? {};
  const months = repriceableMonths(box, readClock());
  const form = useForm({
    resolver: zodResolver(subscriptionFormSchema),
    defaultValues: {
      name: subscription.name,
      startedAt: subscription.startedAt,
      cadence: subscription.cadence,
      billingDay: String(subscription.billingDay),
      firstMonth: box.firstMonth,
      cost: priceToForm(settings, subscription),
      priceFrom: months[0],
      correction: false,
      policy: policyToForm(box.policy),
    },
  });

  const save = (entered: EnteredSubscription): Promise<boolean> => {
    const edit = {
      ...entered,
      priced: entered.cost.priced,
      firstMonth: firstMonthOf(entered, plan?.fixedMonths),
      overrides: overridesFor(catalog, entered.policy, subscription.overrides),
    };
    return saveChanges([
      applySubscriptionEdit(box, edit, readClock()),
      ...homeCurrencyChanges(entered.cost),
    ]);
  };

  return (
    <FormPage form={form} title={t('form.editTitle')} caption={subscription.name} onSave={save}>
      <FormText name="name" label={t('form.name')} />
      <PriceFields />
      <PriceFrom months={months} />
      <ScheduleFields plan={plan} />
      <Part title={t('policy')}>
        <Column gap="page">
          {plan && (
            <Txt type="small" ink="faint">
              {t('form.overrideHint')}
            </Txt>
          )}
          <PolicyFields
            expanded
            catalog={catalog}
            afterDeadline={
              <>
                <DeadlinePreview plan={plan} />
                {box.missed.length > 0 && <Correction />}
              </>
            }
          />
        </Column>
      </Part>
    </FormPage>
  );
}
