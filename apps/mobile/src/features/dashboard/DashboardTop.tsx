import { space } from '@bookbox/design';
import { formatTotal, isZeroTotal, monthOf, savedInAll, spendingIn, today } from '@bookbox/rules';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSettings } from '../../api/records';
import { Fact } from '../../components/Fact';
import { Column, Inline } from '../../components/Flex';
import { monthLabel } from '../../locales/dates';
import { useAfterPaint } from '../../state/afterPaint';
import { useClock } from '../../state/clock';
import { ReminderBanner } from '../reminders/ReminderBanner';
import { useBoxes } from '../skips/useBoxes';
import { useLedger } from '../spending/useLedger';
import { UnconfirmedSkips } from '../subscription/OpenQuestions';

function Totals(): ReactElement | null {
  const { t } = useTranslation('skips');
  const ledger = useAfterPaint(useLedger());
  const settings = useSettings();
  const month = monthOf(today(useClock()));
  const spent = useMemo(() => spendingIn(month, ledger, settings).spent, [month, ledger, settings]);
  const saved = useMemo(() => savedInAll(ledger, settings), [ledger, settings]);
  if (isZeroTotal(spent) && isZeroTotal(saved)) return null;
  return (
    <Inline wrap top gap="md">
      <Fact
        testID="spent-this-month"
        label={t('dashboard.spentIn', { month: monthLabel(month, 'name') })}
        value={formatTotal(spent)}
      />
      <Fact
        testID="saved-in-all"
        label={t('dashboard.saved')}
        value={formatTotal(saved)}
        ink="accent"
      />
    </Inline>
  );
}

/** What comes before the cards: open questions, then the money. */
export function DashboardTop(): ReactElement {
  return (
    <Column style={styles.top}>
      <UnconfirmedSkips boxes={useBoxes()} />
      <ReminderBanner />
      <Totals />
    </Column>
  );
}

const styles = StyleSheet.create({ top: { paddingBottom: space.md } });
