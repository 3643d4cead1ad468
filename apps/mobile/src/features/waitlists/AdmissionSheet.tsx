import { today, waitlistFormInput, waitlistFormSchema } from '@bookbox/rules';
import type { Waitlist } from '@bookbox/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { saveChanges } from '../../api/records';
import { Action } from '../../components/Action';
import { Sheet } from '../../components/Sheet';
import { useClock } from '../../state/clock';
import { AdmissionFields } from './AdmissionFields';

/** Ends the wait, and leads on to the subscription. */
export function AdmissionSheet({
  entry,
  onClose,
}: {
  entry: Waitlist;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const day = today(useClock());
  const form = useForm({
    resolver: zodResolver(waitlistFormSchema(day)),
    defaultValues: { ...waitlistFormInput(entry), admittedAt: day },
  });
  const save = form.handleSubmit(async ({ admittedAt, shared }) => {
    const fields = { admittedAt, shared };
    const saved = await saveChanges([{ op: 'put', kind: 'waitlists', id: entry.id, fields }]);
    onClose();
    if (saved) navigation.navigate('AddSubscription', entry.boxId ? { boxId: entry.boxId } : {});
  });
  return (
    <Sheet title={t('waitlists.gotInTo', { name: entry.name })} onClose={onClose}>
      <FormProvider {...form}>
        <AdmissionFields canShare={entry.boxId !== null} />
      </FormProvider>
      <Action kind="main" label={t('waitlists.subscribe')} onPress={() => void save()} />
    </Sheet>
  );
}
