import { rejectionSchema } from '@bookbox/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { errorMessage } from '../../api/http';
import { useRuling } from '../../api/moderation';
import { Action } from '../../components/Action';
import { FormText } from '../../components/fields/formFields';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';

export function RejectSheet({ id, onClose }: { id: string; onClose(): void }): ReactElement {
  const { t } = useTranslation('catalog');
  const form = useForm({ resolver: zodResolver(rejectionSchema) });
  const { mutate, isPending, error } = useRuling();
  const reject = form.handleSubmit(({ reason }) =>
    mutate({ id, verdict: 'reject', reason }, { onSuccess: onClose }),
  );
  return (
    <Sheet title={t('moderation.rejectTitle')} onClose={onClose}>
      <FormProvider {...form}>
        <FormText name="reason" label={t('moderation.reason')} multiline />
      </FormProvider>
      {error && <Notice tone="danger" text={errorMessage(error)} />}
      <Action
        kind="danger"
        label={t('moderation.reject')}
        busy={isPending}
        onPress={() => void reject()}
      />
    </Sheet>
  );
}
