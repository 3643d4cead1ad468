import { space } from '@bookbox/design';
import { AGENDA_KINDS, weeksOf, type Agenda } from '@bookbox/rules';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Inline } from '../../components/Flex';
import { Glyph } from '../../components/Glyph';
import { Txt } from '../../components/Txt';
import { monthLabel } from '../../locales/dates';
import { PlainView } from '../../platform/plainViews';
import { DayCell } from './DayCell';
import { KIND_LOOKS } from './kindLooks';

interface Props {
  month: string;
  agenda: Agenda;
  today: string;
  chosen: string;
  onChoose(date: string): void;
}

export const DayGrid = memo(function DayGrid({
  month,
  agenda,
  today,
  chosen,
  onChoose,
}: Props): ReactElement {
  const { t } = useTranslation('calendar');
  return (
    <Column gap="xs" style={styles.grid}>
      <PlainView aria-hidden style={styles.week}>
        {t('weekdays', { returnObjects: true }).map((name) => (
          <Txt key={name} type="caption" centred maxFontSizeMultiplier={1.5} style={styles.slot}>
            {name}
          </Txt>
        ))}
      </PlainView>
      <PlainView role="radiogroup" aria-label={monthLabel(month)}>
        {weeksOf(month).map((week, row) => (
          <PlainView key={row} style={styles.week}>
            {week.map((date, weekday) => (
              <PlainView key={weekday} style={styles.slot}>
                {date && (
                  <DayCell
                    date={date}
                    items={agenda.get(date)}
                    isToday={date === today}
                    chosen={date === chosen}
                    onChoose={onChoose}
                  />
                )}
              </PlainView>
            ))}
          </PlainView>
        ))}
      </PlainView>
      <PlainView aria-hidden style={styles.legend}>
        {AGENDA_KINDS.map((kind) => (
          <Inline key={kind} gap="xs">
            <Glyph {...KIND_LOOKS[kind]} size={12} />
            <Txt type="tiny" ink="faint">
              {t(`kinds.${kind}`)}
            </Txt>
          </Inline>
        ))}
      </PlainView>
    </Column>
  );
});

const styles = StyleSheet.create({
  // Seven days of 44 points need the page's margins on a 320-point phone.
  grid: { marginHorizontal: -space.lg },
  week: { flexDirection: 'row' },
  slot: { flex: 1 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.md,
    rowGap: space.xs,
    paddingTop: space.xs,
    paddingHorizontal: space.lg,
  },
});
