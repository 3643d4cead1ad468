import { codeRequestSchema } from '@bookbox/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { errorMessage } from '../../api/http';
import { requestCode, useSession } from '../../api/session';
import { Action } from '../../components/Action';
import { FormText } from '../../components/fields/formFields';
import { Column } from '../../components/Flex';
import { Notice } from '../../components/Notice';
import { Txt } from '../../components/Txt';
import { FIXED_SERVER } from '../../platform/serverAddress';
import { serverAddressSchema } from './serverAddress';

export interface SentCode {
  server: string;
  email: string;
  delivery: 'smtp' | 'outbox';
}

interface Props {
  initial: { server: string; email: string };
  onSent(sent: SentCode): void;
}

const resolver = zodResolver(codeRequestSchema.extend({ server: serverAddressSchema }));

export function EmailStep({ initial: { server, email }, onSent }: Props): ReactElement {
  const { t } = useTranslation('session');
  const wasEnded = useSession((session) => session.wasEnded);
  const form = useForm({ resolver, defaultValues: { server, email } });
  const { errors, isSubmitting } = form.formState;
  const send = form.handleSubmit(async (values) => {
    try {
      onSent({ ...values, delivery: await requestCode(values.server, values.email) });
    } catch (error) {
      form.setError('root', { message: errorMessage(error) });
    }
  });
  const field = {
    autoCapitalize: 'none',
    autoCorrect: false,
    enterKeyHint: 'send',
    onSubmitEditing: () => void (isSubmitting || send()),
  } as const;

  return (
    <FormProvider {...form}>
      <Column gap="lg">
        <Column gap="xs">
          <Txt type="title" role="heading" aria-level={2}>
            {t('signIn')}
          </Txt>
          <Txt ink="faint">{t('intro')}</Txt>
        </Column>
        {wasEnded ? <Notice text={t('ended')} /> : null}
        <FormText
          {...field}
          name="email"
          label={t('email')}
          inputMode="email"
          autoComplete="email"
        />
        {FIXED_SERVER ? null : (
          <FormText
            {...field}
            name="server"
            label={t('server')}
            hint={t('serverHint')}
            inputMode="url"
          />
        )}
        {errors.root ? <Notice tone="danger" text={errors.root.message} /> : null}
        <Action kind="main" label={t('sendCode')} busy={isSubmitting} onPress={() => void send()} />
      </Column>
    </FormProvider>
  );
}
