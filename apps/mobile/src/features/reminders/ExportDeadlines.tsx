import { undecidedDeadlines } from '@bookbox/rules';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Action } from '../../components/Action';
import { clockStore } from '../../state/clock';
import { showToast } from '../../state/toasts';
import { readBoxes } from '../skips/useBoxes';

export function ExportDeadlines(): ReactElement {
  const { t } = useTranslation('reminders');
  const save = async (): Promise<void> => {
    const clock = clockStore.getState();
    const deadlines = undecidedDeadlines(readBoxes(clock), clock.now);
    if (deadlines.length === 0) return showToast({ text: t('calendar.none') });
    try {
      // The Dashboard shows this button, and its start should not wait for the calendar library.
      const { saveDeadlines } = await import('./saveDeadlines');
      const saved = await saveDeadlines(deadlines, clock);
      if (saved) showToast({ text: t('calendar.saved', { count: deadlines.length }) });
    } catch {
      showToast({ tone: 'error', text: t('calendar.failed') });
    }
  };
  return <Action icon={CalendarPlus} label={t('calendar.export')} onPress={save} />;
}
