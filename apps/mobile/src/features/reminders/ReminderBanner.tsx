import type { ReactElement } from 'react';
import { useRecords } from '../../api/records';
import { notifier } from '../../platform/notifier';
import { createDeviceStore } from '../../state/deviceStore';
import { AccessNotice, useObstacle, type Obstacle } from './AccessNotice';
import { ExportDeadlines } from './ExportDeadlines';

const useDismissed = createDeviceStore<Partial<Record<Obstacle, true>>>('reminderNotices', {});

/** The Dashboard's word on why a reminder might not come. Nothing when all is well. */
export function ReminderBanner(): ReactElement | null {
  const obstacle = useObstacle();
  const dismissed = useDismissed();
  const hasBox = useRecords('subscriptions').some(({ status }) => status === 'active');
  const hasWatch = useRecords('watches').length > 0;
  if (!obstacle || dismissed[obstacle]) return null;
  if (!hasBox && !hasWatch && obstacle !== 'denied') return null;

  const inBrowser = !notifier.worksWhenClosed;
  // A phone's only reminders are these, so their silence stays in sight.
  const stays = obstacle === 'failed' || (obstacle === 'denied' && !inBrowser);
  // If this cannot be saved the banner comes back, which says as much.
  const dismiss = (): Promise<void> => useDismissed.setState({ [obstacle]: true }).catch(() => {});
  return (
    <AccessNotice
      obstacle={obstacle}
      brief={obstacle === 'unasked'}
      onDismiss={stays ? undefined : dismiss}
    >
      {inBrowser && hasBox && <ExportDeadlines />}
    </AccessNotice>
  );
}
