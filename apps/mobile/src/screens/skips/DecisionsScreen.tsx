import { space } from '@bookbox/design';
import { decisionBoard, type BoxState } from '@bookbox/rules';
import { memo, useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FilterChip } from '../../components/FilterChip';
import { Inline } from '../../components/Flex';
import { ScreenPage } from '../../components/ScreenPage';
import { PageList } from '../../components/PageList';
import { Txt } from '../../components/Txt';
import { DecisionCard } from '../../features/decisions/DecisionCard';
import {
  decisionRows,
  type DecisionFilter,
  type DecisionRow,
} from '../../features/decisions/decisionRows';
import { MonthSummary } from '../../features/decisions/MonthSummary';
import { NothingToDecide } from '../../features/decisions/NothingToDecide';
import { CycleSheet, type CycleKey } from '../../features/skips/CycleSheet';
import { MissedCard } from '../../features/skips/MissedCard';
import { useTrailingBoxes } from '../../features/skips/useBoxes';
import { useAfterPaint } from '../../state/afterPaint';
import { useClock } from '../../state/clock';

const keyOf = (row: DecisionRow): string => row.key;
const typeOf = (row: DecisionRow): string => row.type;

const DecisionsPage = memo(function DecisionsPage({
  boxes,
}: {
  boxes: readonly BoxState[];
}): ReactElement {
  const { t } = useTranslation(['skips', 'common']);
  const clock = useClock();
  const [chosen, setFilter] = useState<DecisionFilter>('all');
  const [opened, setOpened] = useState<CycleKey>();
  const board = useMemo(() => decisionBoard(boxes, clock), [boxes, clock]);
  const missed = board.missed.length;
  const filter = chosen === 'missed' && missed === 0 ? 'all' : chosen;
  const listed = useAfterPaint(filter);
  const rows = useMemo(() => decisionRows(board, listed), [board, listed]);

  const renderRow = useCallback(
    ({ item }: { item: DecisionRow }): ReactElement => {
      if (item.type === 'month') return <MonthSummary month={item.month} />;
      if (item.type === 'missedTitle') {
        return (
          <Txt type="title" role="heading" aria-level={2} style={styles.missed}>
            {t('decisions.missed')}
          </Txt>
        );
      }
      const { box, cycle } = item;
      return item.type === 'open' ? (
        <DecisionCard box={box} cycle={cycle} onMore={setOpened} />
      ) : (
        <MissedCard box={box} cycle={cycle} />
      );
    },
    [t],
  );

  const empty = useMemo(() => <NothingToDecide boxes={boxes} />, [boxes]);

  const chip = (name: DecisionFilter, label: string, count: number): ReactElement => (
    <FilterChip
      label={label}
      count={count}
      on={filter === name}
      tone={name === 'missed' ? 'caution' : 'accent'}
      onPress={() => setFilter(filter === name ? 'all' : name)}
    />
  );
  const caption = [
    t('decisions.open', { count: board.open }),
    board.closingToday > 0 && t('decisions.today', { count: board.closingToday }),
  ];
  return (
    <ScreenPage
      tab
      fill
      title={t('common:tabs.Decisions')}
      caption={caption.filter(Boolean).join(' · ')}
    >
      {board.open + missed > 0 && (
        <Inline wrap style={styles.filters}>
          {chip('undecided', t('decisions.undecidedOnly'), board.undecided + missed)}
          {missed > 0 && chip('missed', t('decisions.missed'), missed)}
        </Inline>
      )}
      <PageList
        data={rows}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={renderRow}
        ListEmptyComponent={empty}
      />
      {opened && <CycleSheet cycle={opened} onClose={() => setOpened(undefined)} />}
    </ScreenPage>
  );
});

/** A tapped choice is painted first, by itself. The totals and counters follow. */
export function DecisionsScreen(): ReactElement {
  return <DecisionsPage boxes={useTrailingBoxes()} />;
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: space.page, paddingBottom: space.xs, rowGap: 0 },
  missed: { paddingTop: space.sm },
});
