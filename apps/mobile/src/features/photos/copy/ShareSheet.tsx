import { photoCreditSchema } from '@bookbox/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { readRecords } from '../../../api/records';
import { Action } from '../../../components/Action';
import { FormText } from '../../../components/fields/formFields';
import { Sheet } from '../../../components/Sheet';
import { Txt } from '../../../components/Txt';
import { setSharing } from '../photoEdits';

function lastCreditName(): string {
  const credited = readRecords('photos').filter(({ creditName }) => creditName);
  return (
    credited.sort((a, b) => ((a.takenAt ?? '') < (b.takenAt ?? '') ? 1 : -1))[0]?.creditName ?? ''
  );
}

export function ShareSheet({ copyId, onClose }: { copyId: string; onClose(): void }): ReactElement {
  const { t } = useTranslation('photos');
  const form = useForm({
    resolver: zodResolver(photoCreditSchema),
    defaultValues: { creditName: lastCreditName() },
  });
  const share = form.handleSubmit(async (credit) => {
    if (await setSharing(copyId, { shared: true, ...credit })) onClose();
    else form.setError('creditName', { message: t('sharing.notSaved') });
  });
  return (
    <Sheet title={t('sharing.title')} onClose={onClose}>
      <Txt ink="faint">{t('sharing.body')}</Txt>
      <FormProvider {...form}>
        <FormText
          name="creditName"
          label={t('sharing.credit')}
          hint={t('sharing.creditHint')}
          onSubmitEditing={() => void share()}
        />
      </FormProvider>
      <Action kind="main" label={t('sharing.confirm')} onPress={() => void share()} />
    </Sheet>
  );
}
