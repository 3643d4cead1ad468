import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { errorMessage } from '../../api/http';
import { leaveAccount } from '../../api/session';
import { useSyncStatus } from '../../api/sync';
import { Action } from '../../components/Action';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Txt } from '../../components/Txt';
import { showToast } from '../../state/toasts';

export function LeaveSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation('account');
  const { pending } = useSyncStatus();
  const { mutate, isPending } = useMutation({
    mutationFn: leaveAccount,
    onError: (error) => showToast({ tone: 'error', text: errorMessage(error) }),
  });
  return (
    <Sheet title={t('signOut.title')} onClose={onClose}>
      <Txt ink="faint">{t('signOut.body')}</Txt>
      {pending > 0 && <Notice tone="caution" text={t('signOut.unsent', { count: pending })} />}
      <Action kind="main" label={t('signOut.label')} busy={isPending} onPress={() => mutate()} />
    </Sheet>
  );
}
