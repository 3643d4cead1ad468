import { corners, space } from '@bookbox/design';
import { countByKind, dayOf, type AgendaItem } from '@bookbox/rules';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Glyph } from '../../components/Glyph';
import { Touch } from '../../components/Touch';
import { Txt } from '../../components/Txt';
import { dateLabel } from '../../locales/dates';
import { PlainView } from '../../platform/plainViews';
import { themed } from '../../theme/palette';
import { KIND_LOOKS } from './kindLooks';

interface Props {
  date: string;
  items: readonly AgendaItem[] | undefined;
  isToday: boolean;
  chosen: boolean;
  onChoose(date: string): void;
}

export const DayCell = memo(function DayCell(props: Props): ReactElement {
  const { date, items = [], isToday, chosen, onChoose } = props;
  const { t } = useTranslation('calendar');
  const styles = useStyles();
  const counts = countByKind(items);
  const spoken = [
    dateLabel(date, 'spoken'),
    ...(isToday ? [t('today')] : []),
    ...counts.map(({ kind, count }) => t(`counts.${kind}`, { count })),
  ];
  return (
    <Touch
      role="radio"
      aria-checked={chosen}
      aria-label={spoken.join(', ')}
      onPress={() => onChoose(date)}
      style={[styles.cell, chosen && styles.chosen]}
    >
      <PlainView style={[styles.number, isToday && styles.today]}>
        <Txt type="figure" ink={isToday ? 'onFill' : 'plain'} maxFontSizeMultiplier={1.5}>
          {dayOf(date)}
        </Txt>
      </PlainView>
      <PlainView style={styles.marks}>
        {counts.map(({ kind }) => (
          <Glyph key={kind} {...KIND_LOOKS[kind]} size={12} />
        ))}
      </PlainView>
    </Touch>
  );
});

const useStyles = themed((palette) =>
  StyleSheet.create({
    cell: {
      flexGrow: 1,
      alignItems: 'center',
      gap: 2,
      paddingVertical: 2,
      borderWidth: 1,
      borderColor: 'transparent',
      borderRadius: corners.small,
    },
    chosen: { backgroundColor: palette.accent.wash, borderColor: palette.accent.ink },
    number: {
      alignItems: 'center',
      justifyContent: 'center',
      minWidth: 26,
      minHeight: 26,
      paddingHorizontal: space.xs,
      borderRadius: corners.round,
    },
    today: { backgroundColor: palette.fill },
    marks: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'center',
      gap: 2,
      minHeight: 14,
    },
  }),
);
