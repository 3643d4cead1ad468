import {
  addMonths,
  agendaFor,
  dateIn,
  firstBusyDay,
  isPastLastCycle,
  monthOf,
} from '@bookbox/rules';
import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../api/records';
import { Action } from '../../components/Action';
import { Blank } from '../../components/Blank';
import { Column } from '../../components/Flex';
import { Notice } from '../../components/Notice';
import { ScreenPage } from '../../components/ScreenPage';
import { Stepper } from '../../components/Stepper';
import { DayAgenda } from '../../features/calendar/DayAgenda';
import { DayGrid } from '../../features/calendar/DayGrid';
import { usePreorders } from '../../features/preorders/usePreorders';
import { useBoxes } from '../../features/skips/useBoxes';
import { monthLabel } from '../../locales/dates';
import { useAfterPaint } from '../../state/afterPaint';
import { useToday, useZone } from '../../state/clock';

export function CalendarScreen(): ReactElement {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const day = useToday();
  const zone = useZone();
  // A day, a month with no day picked yet, or nothing, which follows today.
  const [wanted, setPicked] = useState<string>();
  const named = monthOf(wanted ?? day);
  // Another month is named at once, and its days follow.
  const last = useAfterPaint(wanted);
  const picked = monthOf(last ?? day) === named ? wanted : last;
  const month = monthOf(picked ?? day);

  const [boxes, preorders, sales] = [useBoxes(), usePreorders(), useRecords('saleEvents')];
  const agenda = useMemo(
    () => agendaFor(month, { boxes, preorders, sales }, zone),
    [month, boxes, preorders, sales, zone],
  );
  const firstDay = month === monthOf(day) ? day : (firstBusyDay(agenda, month) ?? dateIn(month, 1));
  const chosen = picked === month ? firstDay : (picked ?? day);

  return (
    <ScreenPage
      tab
      title={t('title')}
      caption={t('caption')}
      actions={chosen !== day && <Action label={t('today')} onPress={() => setPicked(undefined)} />}
    >
      <Column>
        <Stepper
          title={monthLabel(named)}
          back={{ label: t('previous'), onPress: () => setPicked(addMonths(named, -1)) }}
          forward={{ label: t('next'), onPress: () => setPicked(addMonths(named, 1)) }}
        />
        <DayGrid month={month} agenda={agenda} today={day} chosen={chosen} onChoose={setPicked} />
      </Column>
      {boxes.length > 0 && isPastLastCycle(month, monthOf(day)) && <Notice text={t('tooFar')} />}
      {boxes.length === 0 && agenda.size === 0 ? (
        <Blank
          icon={CalendarDays}
          title={t('empty.title')}
          body={t('empty.body')}
          action={{
            label: t('empty.action'),
            onPress: () => navigation.navigate('AddSubscription'),
          }}
        />
      ) : (
        <DayAgenda date={chosen} agenda={agenda} zone={zone} onChoose={setPicked} />
      )}
    </ScreenPage>
  );
}
