import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Action, IconAction } from '../../components/Action';
import { Inline } from '../../components/Flex';
import { Notice } from '../../components/Notice';
import { notifier } from '../../platform/notifier';
import { reconcileReminders, useReminderStatus } from './reconciler';

export type Obstacle = 'denied' | 'unasked' | 'unsupported' | 'failed' | 'tabOnly' | 'late';

/** The worst thing that stands between the user and a reminder on time, if anything does. */
export function useObstacle(): Obstacle | null {
  return useReminderStatus(({ permission, punctual, failed }) => {
    if (permission && permission !== 'granted') return permission;
    if (failed) return 'failed';
    if (!permission) return null;
    if (!notifier.worksWhenClosed) return 'tabOnly';
    return punctual ? null : 'late';
  });
}

function Remedy({ obstacle, brief }: Props): ReactElement {
  const { t } = useTranslation(['reminders', 'common']);
  if (obstacle === 'unasked') {
    const ask = (): Promise<void> => notifier.ask().then(reconcileReminders, reconcileReminders);
    return <Action kind={brief ? 'quiet' : 'main'} label={t('notice.allow')} onPress={ask} />;
  }
  if (obstacle === 'failed') {
    return <Action label={t('common:retry')} onPress={reconcileReminders} />;
  }
  const page = obstacle === 'late' ? 'alarms' : 'notifications';
  return <Action label={t('notice.openSettings')} onPress={() => notifier.openSettings?.(page)} />;
}

interface Props extends PropsWithChildren {
  obstacle: Obstacle;
  /** The title and the remedy alone, on one row. */
  brief?: boolean;
  onDismiss?(): void;
}

/** Says what the obstacle is and offers the way past it. Children are further actions. */
export function AccessNotice({ obstacle, brief, onDismiss, children }: Props): ReactElement {
  const { t } = useTranslation('reminders');
  const silent = obstacle === 'denied' || obstacle === 'failed';
  const differs = !notifier.worksWhenClosed && (obstacle === 'denied' || obstacle === 'unasked');
  const hasRemedy = notifier.openSettings || obstacle === 'unasked' || obstacle === 'failed';
  const remedy = hasRemedy && <Remedy obstacle={obstacle} brief={brief} />;
  const text = differs ? t(`notice.${obstacle}.browser`) : t(`notice.${obstacle}.text`);
  const dismiss = onDismiss && (
    <IconAction kind="quiet" icon={X} label={t('notice.dismiss')} onPress={onDismiss} />
  );
  return (
    <Notice
      testID="reminder-notice"
      tone={silent ? 'caution' : 'note'}
      icon={silent ? BellOff : Bell}
      title={t(`notice.${obstacle}.title`)}
      text={brief ? undefined : text}
      trailing={
        brief ? (
          <>
            {remedy}
            {dismiss}
          </>
        ) : (
          dismiss
        )
      }
    >
      {!brief && (remedy || children) && (
        <Inline wrap>
          {remedy}
          {children}
        </Inline>
      )}
    </Notice>
  );
}
