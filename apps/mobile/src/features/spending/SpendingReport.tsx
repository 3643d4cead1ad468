import {
  formatTotal,
  missingRates,
  monthBars,
  monthOf,
  neighbourMonths,
  periodOf,
  spendingIn,
  type Ledger,
  type PeriodUnit,
  type Spending,
} from '@bookbox/rules';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../api/records';
import { Fact } from '../../components/Fact';
import { FilterChip } from '../../components/FilterChip';
import { Column, Inline } from '../../components/Flex';
import { Glyph } from '../../components/Glyph';
import { Panel } from '../../components/Panel';
import { Stepper } from '../../components/Stepper';
import { monthLabel } from '../../locales/dates';
import { useAfterPaint } from '../../state/afterPaint';
import { useToday } from '../../state/clock';
import { Breakdown } from './Breakdown';
import { MissingRates } from './MissingRates';
import { MonthChart } from './MonthChart';
import { PeriodTotals } from './PeriodTotals';

const UNITS: PeriodUnit[] = ['month', 'year'];

export function SpendingReport({ ledger }: { ledger: Ledger }): ReactElement {
  const { t } = useTranslation('spending');
  const settings = useSettings();
  const thisMonth = monthOf(useToday());
  const [unit, setUnit] = useState<PeriodUnit>('month');
  const [picked, setPicked] = useState<string | null>(null);
  const month = picked ?? thisMonth;
  const period = periodOf(month, unit);

  const allTime = useMemo(() => spendingIn('', ledger, settings), [ledger, settings]);
  const bars = useMemo(() => monthBars(period, ledger, settings), [period, ledger, settings]);
  const spending = useMemo(() => spendingIn(period, ledger, settings), [period, ledger, settings]);
  // The long lists start below the fold, so the totals paint without waiting for them.
  const listed = useAfterPaint<Spending | null>(spending, null);
  const missing = missingRates(allTime);
  const { back, forward } = neighbourMonths(month, unit, ledger, thisMonth);

  return (
    <>
      {missing.length > 0 && <MissingRates currencies={missing} />}
      <Column>
        <Inline role="radiogroup" aria-label={t('period')}>
          {UNITS.map((each) => (
            <FilterChip
              key={each}
              role="radio"
              label={t(`${each}.name`)}
              on={each === unit}
              onPress={() => setUnit(each)}
            />
          ))}
        </Inline>
        <Stepper
          title={unit === 'year' ? period : monthLabel(month)}
          back={{ label: t(`${unit}.previous`), disabled: !back, onPress: () => setPicked(back) }}
          forward={{
            label: t(`${unit}.next`),
            disabled: !forward,
            onPress: () => setPicked(forward),
          }}
        />
        <PeriodTotals spending={spending}>
          <MonthChart bars={bars} period={period} />
        </PeriodTotals>
        <Panel tone="accent">
          <Inline gap="md">
            <Glyph icon={PiggyBank} ink="accent" size={24} />
            <Fact
              label={t('savedInAll')}
              value={formatTotal(allTime.boxes.saved)}
              testID="spending-saved-in-all"
            />
          </Inline>
        </Panel>
      </Column>
      {listed && <Breakdown spending={listed} />}
    </>
  );
}
