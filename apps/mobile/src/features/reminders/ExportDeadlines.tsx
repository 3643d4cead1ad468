import { undecidedDeadlines, deadlineCalendar } from '@bookbox/rules';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { readSettings } from '../../api/records';
import { Action } from '../../components/Action';
import { saveFile } from '../../platform/saveFile';
import { clockStore } from '../../state/clock';
import { showToast } from '../../state/toasts';
import { readBoxes } from '../skips/useBoxes';
import { calendarWords } from './wording';

export function ExportDeadlines(): ReactElement {
  const { t } = useTranslation('reminders');
  const save = async (): Promise<void> => {
    const clock = clockStore.getState();
    const deadlines = undecidedDeadlines(readBoxes(clock), clock.now);
    if (deadlines.length === 0) return showToast({ text: t('calendar.none') });
    const text = deadlineCalendar(
      deadlines,
      (deadline) => calendarWords(deadline, clock.zone),
      readSettings().reminderHour,
      clock,
    );
    try {
      const saved = await saveFile({ name: 'book-box-deadlines.ics', type: 'text/calendar', text });
      if (saved) showToast({ text: t('calendar.saved', { count: deadlines.length }) });
    } catch {
      showToast({ tone: 'error', text: t('calendar.failed') });
    }
  };
  return <Action icon={CalendarPlus} label={t('calendar.export')} onPress={save} />;
}
