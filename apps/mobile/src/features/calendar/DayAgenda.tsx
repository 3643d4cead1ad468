import { firstBusyDay, type Agenda } from '@bookbox/rules';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryRow } from '../../components/EntryRow';
import { Panel } from '../../components/Panel';
import { Part } from '../../components/Part';
import { dateLabel } from '../../locales/dates';
import { useAfterPaint } from '../../state/afterPaint';
import { AgendaRow } from './AgendaRow';

interface Props {
  date: string;
  agenda: Agenda;
  zone: string;
  onChoose(date: string): void;
}

/** As many rows as fit under the grid. A busier day's others are drawn a moment later. */
const FIRST_ROWS = 4;

export const DayAgenda = memo(function DayAgenda({
  date,
  agenda,
  zone,
  onChoose,
}: Props): ReactElement {
  const { t } = useTranslation('calendar');
  const all = agenda.get(date);
  const items = useAfterPaint(date, '') === date ? all : all?.slice(0, FIRST_ROWS);
  const next = firstBusyDay(agenda, date);
  return (
    <Part title={dateLabel(date, 'spoken')}>
      <Panel flush>
        {items?.map((item) => <AgendaRow key={item.kind + item.id} item={item} zone={zone} />) ?? (
          <EntryRow
            title={t('freeDay')}
            detail={next ? t('nextDay', { date: dateLabel(next, 'weekday') }) : t('freeMonth')}
            onPress={next ? () => onChoose(next) : undefined}
          />
        )}
      </Panel>
    </Part>
  );
});
