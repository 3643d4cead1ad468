import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Action } from '../../components/Action';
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

function Remedy({ obstacle }: { obstacle: Obstacle }): ReactElement {
  const { t } = useTranslation(['reminders', 'common']);
  if (obstacle === 'unasked') {
    const ask = (): Promise<void> => notifier.ask().then(reconcileReminders, reconcileReminders);
    return <Action kind="main" label={t('notice.allow')} onPress={ask} />;
  }
  if (obstacle === 'failed') {
    return <Action label={t('common:retry')} onPress={reconcileReminders} />;
  }
  const page = obstacle === 'late' ? 'alarms' : 'notifications';
  return <Action label={t('notice.openSettings')} onPress={() => notifier.openSettings?.(page)} />;
}

interface Props extends PropsWithChildren {
  obstacle: Obstacle;
}

/** Says what the obstacle is and offers the way past it. Children are further actions. */
export function AccessNotice({ obstacle, children }: Props): ReactElement {
  const { t } = useTranslation('reminders');
  const silent = obstacle === 'denied' || obstacle === 'failed';
  const differs = !notifier.worksWhenClosed && (obstacle === 'denied' || obstacle === 'unasked');
  const hasRemedy = notifier.openSettings || obstacle === 'unasked' || obstacle === 'failed';
  return (
    <Notice
      testID="reminder-notice"
      tone={silent ? 'caution' : 'note'}
      icon={silent ? BellOff : Bell}
      title={t(`notice.${obstacle}.title`)}
      text={differs ? t(`notice.${obstacle}.browser`) : t(`notice.${obstacle}.text`)}
    >
      {(hasRemedy || children) && (
        <Inline wrap>
          {hasRemedy && <Remedy obstacle={obstacle} />}
          {children}
        </Inline>
      )}
    </Notice>
  );
}
