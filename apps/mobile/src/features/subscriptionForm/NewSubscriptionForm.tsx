import {
  editSubscription,
  latestPolicyChange,
  overridesFor,
  pastCycles,
  today,
} from '@bookbox/rules';
import type { Plan } from '@bookbox/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { newId, saveChanges, useSettings } from '../../api/records';
import { FormText } from '../../components/fields/formFields';
import { Column } from '../../components/Flex';
import { FormPage } from '../../components/FormPage';
import { Part } from '../../components/Part';
import { readClock } from '../../state/clock';
import { PriceFields } from '../money/PriceFields';
import { homeCurrencyChanges, priceToForm } from '../money/priceForm';
import { PolicyFields } from '../policy/PolicyFields';
import { policyToForm } from '../policy/policyForm';
import { PolicySummary } from '../policy/PolicySummary';
import { readBoxes } from '../skips/useBoxes';
import { DeadlinePreview } from './DeadlinePreview';
import { ScheduleFields } from './ScheduleFields';
import { firstMonthOf, subscriptionFormSchema, type EnteredSubscription } from './subscriptionForm';

interface Props {
  /** Undefined for a private box. */
  plan: Plan | undefined;
  name: string;
}

export function NewSubscriptionForm({ plan, name }: Props): ReactElement {
  const { t } = useTranslation('subscription');
  const navigation = useNavigation();
  const settings = useSettings();
  const [id] = useState(() => newId());
  const catalog = plan?.policy ?? {};
  const form = useForm({
    resolver: zodResolver(subscriptionFormSchema),
    defaultValues: {
      name,
      startedAt: today(readClock()),
      cadence: plan ? plan.cadence : 'monthly',
      billingDay: String(plan?.billingDay ?? ''),
      firstMonth: null,
      cost: priceToForm(settings, { price: plan?.defaultPrice, currency: plan?.currency }),
      priceFrom: '',
      correction: false,
      policy: policyToForm(catalog),
    },
  });

  const save = (entered: EnteredSubscription): Promise<boolean> =>
    saveChanges([
      editSubscription(id, {
        name: entered.name,
        boxId: plan?.boxId ?? null,
        planId: plan?.id ?? null,
        cadence: entered.cadence,
        ...entered.cost.priced,
        billingDay: entered.billingDay,
        startedAt: entered.startedAt,
        firstMonth: firstMonthOf(entered, plan?.fixedMonths),
        // Until the user fills in past boxes, none is asked about.
        trackFrom: today(readClock()),
        offsets: settings.defaultOffsets,
        overrides: overridesFor(catalog, entered.policy),
        policySeenAt: latestPolicyChange(plan),
      }),
      ...homeCurrencyChanges(entered.cost),
    ]);

  const showSubscription = (): void => {
    const clock = readClock();
    const hasPast = readBoxes(clock).some(
      (box) => box.subscription.id === id && pastCycles(box, clock).length > 0,
    );
    const next = (hasPast ? ['Subscription', 'PastBoxes'] : ['Subscription']).map((screen) => ({
      name: screen,
      params: { id },
    }));
    navigation.dispatch((state) =>
      CommonActions.reset({
        ...state,
        routes: [...state.routes.slice(0, 1), ...next],
        index: next.length,
      } as typeof state),
    );
  };

  return (
    <FormPage
      form={form}
      title={plan ? name : t('form.privateTitle')}
      caption={plan?.name}
      saveLabel={t('form.save')}
      onSave={save}
      onSaved={showSubscription}
    >
      {!plan && <FormText name="name" label={t('form.name')} />}
      <PriceFields />
      <ScheduleFields plan={plan} />
      <Part title={t('policy')}>
        <Column gap="page">
          {plan && <PolicySummary policy={plan.policy} billingDay={plan.billingDay} plan={plan} />}
          <PolicyFields
            catalog={catalog}
            expandLabel={plan && t('form.override')}
            afterDeadline={<DeadlinePreview plan={plan} />}
          />
        </Column>
      </Part>
    </FormPage>
  );
}
