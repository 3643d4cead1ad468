import { corners, space } from '@bookbox/design';
import { formatTotal, splitByDecision, type DecisionMonth } from '@bookbox/rules';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSettings } from '../../api/records';
import { Action } from '../../components/Action';
import { Fact } from '../../components/Fact';
import { Column, Inline } from '../../components/Flex';
import { Txt } from '../../components/Txt';
import { useBusy } from '../../components/useBusy';
import { monthLabel } from '../../locales/dates';
import { PlainView } from '../../platform/plainViews';
import { usePalette } from '../../theme/palette';
import { closeMonth } from '../skips/actions';

/** A month's heading on Decisions: its money, and Close month. */
export function MonthSummary({ month }: { month: DecisionMonth }): ReactElement {
  const { t } = useTranslation('skips');
  const palette = usePalette();
  const cycles = month.all.map(({ cycle }) => cycle);
  const { spent, saved, undecided } = splitByDecision(cycles, useSettings());
  const name = monthLabel(month.month);
  const close = useBusy(() => closeMonth(month));
  const shares = [
    { flexGrow: spent.amount, backgroundColor: palette.good.ink },
    { flexGrow: saved.amount, backgroundColor: palette.accent.ink },
    { flexGrow: undecided.amount, backgroundColor: palette.neutral.line },
  ];
  return (
    <Column gap="sm" testID="month-summary" style={styles.summary}>
      <Inline wrap spread>
        <Txt type="title" role="heading" aria-level={2}>
          {name}
        </Txt>
        <Action
          icon={CheckCheck}
          label={t('decisions.close')}
          aria-label={t('decisions.closeNamed', { month: name })}
          disabled={cycles.every(({ decision }) => decision !== 'undecided')}
          {...close}
        />
      </Inline>
      <PlainView style={styles.bar} aria-hidden>
        {shares.map(
          (share) => share.flexGrow > 0 && <PlainView key={share.backgroundColor} style={share} />,
        )}
      </PlainView>
      <Inline wrap top gap="md">
        <Fact
          testID="month-kept"
          label={t('decisions.kept')}
          value={formatTotal(spent)}
          ink="good"
        />
        <Fact
          testID="month-skipped"
          label={t('decisions.skipped')}
          value={formatTotal(saved)}
          ink="accent"
        />
        <Fact
          testID="month-undecided"
          label={t('decisions.undecided')}
          value={formatTotal(undecided)}
        />
      </Inline>
      {month.unlisted.length > 0 && (
        <Txt type="small" ink="faint">
          {t('decisions.notOpen', { count: month.unlisted.length })}
        </Txt>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: space.xs },
  bar: { flexDirection: 'row', gap: 2, height: 6, borderRadius: corners.round, overflow: 'hidden' },
});
