import { restoreStatus, resubscribe } from '@bookbox/rules';
import type { Subscription } from '@bookbox/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Action } from '../../components/Action';
import { Notice } from '../../components/Notice';
import { dateLabel } from '../../locales/dates';
import { readClock } from '../../state/clock';
import { saveWithUndo } from '../skips/actions';

export function CancelledNotice({ subscription }: { subscription: Subscription }): ReactElement {
  const { t } = useTranslation(['subscription', 'skips']);
  const { name, cancelledAt } = subscription;
  const resume = (): void =>
    void saveWithUndo(
      [resubscribe(subscription, readClock())],
      [restoreStatus(subscription)],
      t('resubscribed', { name }),
    );
  const title = cancelledAt
    ? t('skips:dashboard.cancelledOn', { date: dateLabel(cancelledAt) })
    : t('skips:dashboard.cancelled');
  return (
    <Notice tone="neutral" title={title} text={t('cancelledBody')}>
      <Action kind="main" label={t('resubscribe')} onPress={resume} />
    </Notice>
  );
}
