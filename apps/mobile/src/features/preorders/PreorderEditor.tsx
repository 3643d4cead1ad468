import { removePreorderChanges, today, type PreorderEntry } from '@bookbox/rules';
import type { PreorderStatus } from '@bookbox/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { newId, readRecords, readSettings, saveChanges } from '../../api/records';
import { IconAction } from '../../components/Action';
import { AskSheet } from '../../components/AskSheet';
import { FormPage } from '../../components/FormPage';
import { readClock } from '../../state/clock';
import { showToast } from '../../state/toasts';
import { PreorderFields } from './PreorderFields';
import {
  preorderChanges,
  preorderFormSchema,
  preorderToForm,
  type PreorderInput,
  type PreorderValues,
} from './preorderForm';
import { useOwnedEditions } from './usePreorders';

interface Props {
  entry: PreorderEntry | undefined;
  /** The status that a new one starts with. */
  status: PreorderStatus;
}

export function PreorderEditor({ entry, status }: Props): ReactElement {
  const { t } = useTranslation(['preorders', 'common']);
  const navigation = useNavigation();
  const [ids] = useState(() => entry?.preorder ?? { id: newId(), editionId: newId() });
  const [defaultValues] = useState(() =>
    preorderToForm(entry, { status, today: today(readClock()) }, readSettings()),
  );
  const form = useForm<PreorderInput, unknown, PreorderValues>({
    resolver: zodResolver(preorderFormSchema),
    defaultValues,
  });
  const [question, setQuestion] = useState<'delete' | 'addCopy'>();
  const { editionId } = ids;
  const isOwned = useOwnedEditions().has(editionId);

  const finish = (): void => {
    const saved = form.getValues('status');
    if (saved === 'received' && defaultValues.status !== 'received' && !isOwned)
      return setQuestion('addCopy');
    showToast({ text: t(saved === 'wishlist' ? 'form.wishSaved' : 'form.saved') });
    navigation.goBack();
  };

  const remove = async (): Promise<void> => {
    setQuestion(undefined);
    // Otherwise leaving would ask about edits to a record that is gone.
    form.reset(undefined, { keepValues: true });
    const records = { copies: readRecords('copies'), preorders: readRecords('preorders') };
    if (await saveChanges(removePreorderChanges(ids, records))) navigation.goBack();
  };

  return (
    <FormPage
      form={form}
      title={t(
        `form.${entry ? 'edit' : 'add'}.${defaultValues.status === 'wishlist' ? 'wish' : 'order'}`,
      )}
      actions={
        entry && (
          <IconAction
            icon={Trash}
            label={t('common:delete')}
            onPress={() => setQuestion('delete')}
          />
        )
      }
      onSave={(values) => saveChanges(preorderChanges(values, ids))}
      onSaved={finish}
    >
      <PreorderFields editionId={editionId} />
      {question === 'delete' && (
        <AskSheet
          destructive
          title={t('delete.title')}
          body={t('delete.body')}
          confirmLabel={t('common:delete')}
          onConfirm={() => void remove()}
          onClose={() => setQuestion(undefined)}
        />
      )}
      {question === 'addCopy' && (
        <AskSheet
          title={t('received.title')}
          body={t('received.body')}
          confirmLabel={t('addCopy')}
          cancelLabel={t('received.later')}
          onConfirm={() =>
            navigation.dispatch(
              StackActions.replace('CopyForm', { editionId, acquiredVia: 'preorder' }),
            )
          }
          onClose={() => navigation.goBack()}
        />
      )}
    </FormPage>
  );
}
