import { typedScanSchema } from '@bookbox/rules';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Action } from '../../components/Action';
import { FormText } from '../../components/fields/formFields';
import { Sheet } from '../../components/Sheet';

interface Props {
  submitLabel: string;
  onIsbn(isbn: string): void;
  onClose(): void;
}

export function TypeIsbnSheet({ submitLabel, onIsbn, onClose }: Props): ReactElement {
  const { t } = useTranslation('scan');
  const form = useForm({ resolver: zodResolver(typedScanSchema), defaultValues: { isbn: '' } });
  const typed = useWatch({ control: form.control, name: 'isbn' });
  const submit = form.handleSubmit(({ isbn }) => {
    onClose();
    onIsbn(isbn);
  });
  return (
    <Sheet
      title={t('type.open')}
      onClose={onClose}
      footer={<Action kind="main" label={submitLabel} onPress={() => void submit()} />}
    >
      <FormProvider {...form}>
        <FormText
          name="isbn"
          label={t('type.label')}
          hint={t('type.hint')}
          inputMode="numeric"
          autoFocus
          autoCorrect={false}
          enterKeyHint="search"
          onSubmitEditing={() => void submit()}
        />
      </FormProvider>
      {/* An ISBN-10 may end in X, which a number pad lacks. */}
      {/^(\d[\s-]?){9}$/.test(typed) && (
        <Action label={t('type.addX')} onPress={() => form.setValue('isbn', `${typed}X`)} />
      )}
    </Sheet>
  );
}
