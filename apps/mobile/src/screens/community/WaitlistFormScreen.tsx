import { changedFields, today, waitlistFormInput, waitlistFormSchema } from '@bookbox/rules';
import type { Fields, Waitlist } from '@bookbox/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { newId, readRecordMap, saveChanges } from '../../api/records';
import { Action } from '../../components/Action';
import { FormPage } from '../../components/FormPage';
import { GonePage } from '../../components/GonePage';
import { WaitlistFields } from '../../features/waitlists/WaitlistFields';
import { useClock } from '../../state/clock';
import { showToast } from '../../state/toasts';

const put = (id: string, fields: Partial<Fields<'waitlists'>>): Promise<boolean> =>
  saveChanges([{ op: 'put', kind: 'waitlists', id, fields }]);

export function WaitlistFormScreen({
  route,
}: StaticScreenProps<{ id?: string } | undefined>): ReactElement {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const id = route.params?.id;
  const [entry] = useState(() => readRecordMap('waitlists').get(id ?? ''));
  const day = today(useClock());
  const form = useForm({
    resolver: zodResolver(waitlistFormSchema(day)),
    defaultValues: { ...waitlistFormInput(entry), joinedAt: entry?.joinedAt ?? day },
  });
  if (id && !entry) return <GonePage title={t('waitlists.edit')} />;

  async function remove({ id, ...fields }: Waitlist): Promise<void> {
    form.reset();
    if (!(await saveChanges([{ op: 'delete', kind: 'waitlists', id }]))) return;
    showToast({
      text: t('waitlists.removed', { name: fields.name }),
      undo: () => put(newId(), fields),
    });
    navigation.goBack();
  }
  return (
    <FormPage
      form={form}
      title={t(entry ? 'waitlists.edit' : 'waitlists.add')}
      onSave={(values) =>
        entry ? put(entry.id, changedFields(values, entry)) : put(newId(), values)
      }
    >
      <WaitlistFields admitted={!!entry?.admittedAt} />
      {entry && (
        <Action icon={Trash} label={t('waitlists.remove')} onPress={() => void remove(entry)} />
      )}
    </FormPage>
  );
}
