import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { errorMessage, http } from '../../api/http';
import { eraseDeviceData } from '../../api/session';
import { Action } from '../../components/Action';
import { TextBox } from '../../components/fields/TextBox';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Txt } from '../../components/Txt';
import { showToast } from '../../state/toasts';

const CONFIRMATION = 'DELETE';

export function DeleteAccountSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation('account');
  const [typed, setTyped] = useState('');
  // The device is cleared only once the server has let go, so a failure loses nothing.
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => http.delete('/me'),
    onSuccess: () =>
      eraseDeviceData().then(
        () => showToast({ text: t('erase.done') }),
        (failure) =>
          showToast({
            tone: 'error',
            text: t('erase.leftovers', { reason: errorMessage(failure) }),
          }),
      ),
  });
  return (
    <Sheet title={t('erase.title')} onClose={onClose}>
      <Txt>{t('erase.body')}</Txt>
      <Notice tone="caution" title={t('erase.continuesTitle')} text={t('erase.continues')} />
      <TextBox
        label={t('erase.type', { word: CONFIRMATION })}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {error && <Notice tone="danger" text={errorMessage(error)} />}
      <Action
        kind="danger"
        label={t('erase.confirm')}
        busy={isPending}
        disabled={typed.trim() !== CONFIRMATION}
        onPress={() => mutate()}
      />
    </Sheet>
  );
}
