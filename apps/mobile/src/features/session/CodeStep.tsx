import { signInCodeSchema } from '@bookbox/schemas';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { errorMessage } from '../../api/http';
import { requestCode, signInWithCode } from '../../api/session';
import { Action } from '../../components/Action';
import { TextBox } from '../../components/fields/TextBox';
import { Column, Inline } from '../../components/Flex';
import { Notice } from '../../components/Notice';
import { Txt } from '../../components/Txt';
import type { SentCode } from './EmailStep';

interface Props {
  sent: SentCode;
  onBack(): void;
}

export function CodeStep({ sent: { server, email, delivery }, onBack }: Props): ReactElement {
  const { t } = useTranslation('session');
  const [code, setCode] = useState('');
  const verify = useMutation({
    mutationFn: async (digits: string) => {
      const { error } = signInCodeSchema.safeParse(digits);
      if (error) throw new Error(error.issues[0]?.message);
      await signInWithCode(server, email, digits);
    },
  });
  const resend = useMutation({
    mutationFn: () => requestCode(server, email),
    onSuccess: () => type(''),
  });

  function submit(digits: string): void {
    if (!verify.isPending) verify.mutate(digits);
  }

  /** A pasted code may come with spaces or words around it. A whole one is sent at once. */
  function type(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, 6);
    setCode(digits);
    if (digits.length === 6 && digits !== code) submit(digits);
    else if (verify.isError) verify.reset();
  }

  return (
    <Column gap="lg">
      <Column gap="xs">
        <Txt type="title" role="heading" aria-level={2}>
          {t('codeTitle')}
        </Txt>
        <Txt ink="faint">{t(`sent.${delivery}`, { email })}</Txt>
      </Column>
      <TextBox
        autoFocus
        label={t('code')}
        value={code}
        error={verify.error ? errorMessage(verify.error) : undefined}
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={type}
        onSubmitEditing={() => submit(code)}
      />
      {resend.isSuccess ? <Notice tone="good" text={t('resent')} /> : null}
      {resend.error ? <Notice tone="danger" text={errorMessage(resend.error)} /> : null}
      <Action
        kind="main"
        label={t('signIn')}
        busy={verify.isPending}
        onPress={() => submit(code)}
      />
      <Inline wrap>
        <Action grow label={t('resend')} busy={resend.isPending} onPress={() => resend.mutate()} />
        <Action grow label={t('changeEmail')} onPress={onBack} />
      </Inline>
    </Column>
  );
}
