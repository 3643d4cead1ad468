import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenPage } from '../../components/ScreenPage';
import { Panel } from '../../components/Panel';
import { Part } from '../../components/Part';
import { Txt } from '../../components/Txt';
import { AccessNotice, useObstacle } from '../../features/reminders/AccessNotice';
import { ExportDeadlines } from '../../features/reminders/ExportDeadlines';
import { useReminderStatus } from '../../features/reminders/reconciler';
import { ReminderTiming } from '../../features/reminders/ReminderTiming';
import { ScheduledList } from '../../features/reminders/ScheduledList';

export function RemindersScreen(): ReactElement {
  const { t } = useTranslation('reminders');
  const obstacle = useObstacle();
  const permission = useReminderStatus((status) => status.permission);
  return (
    <ScreenPage
      title={t('title')}
      caption={permission && t(permission === 'granted' ? 'on' : 'off')}
    >
      {obstacle && <AccessNotice obstacle={obstacle} />}
      <Part title={t('when.title')}>
        <ReminderTiming />
      </Part>
      <Part title={t('calendar.title')}>
        <Panel>
          <Txt type="small" ink="faint">
            {t('calendar.about')}
          </Txt>
          <ExportDeadlines />
        </Panel>
      </Part>
      <Part title={t('scheduled.title')}>
        <ScheduledList />
      </Part>
    </ScreenPage>
  );
}
