import { formatMoney, type BoxState } from '@bookbox/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Fact } from '../../components/Fact';
import { Inline } from '../../components/Flex';
import { dateLabel } from '../../locales/dates';
import { SkipsLeftFact } from './SkipsLeftFact';

/** The next charge, the renewal date and the skips left. */
export function BoxFacts({ box }: { box: BoxState }): ReactElement {
  const { t } = useTranslation('skips');
  const { nextCharge, renewalDate, toDecide } = box;
  return (
    <Inline wrap top>
      {nextCharge && (
        <Fact
          testID="next-charge"
          label={t('dashboard.nextCharge')}
          value={formatMoney(nextCharge.cost.price, nextCharge.cost.currency)}
          detail={
            nextCharge.chargeDate === renewalDate
              ? undefined
              : t('dashboard.chargedOn', { date: dateLabel(nextCharge.chargeDate, 'short') })
          }
          style={styles.charge}
        />
      )}
      {renewalDate && (
        <Fact
          testID="renewal"
          label={t('dashboard.renews')}
          value={dateLabel(renewalDate, 'short')}
          style={styles.renewal}
        />
      )}
      {toDecide && <SkipsLeftFact box={box} left={toDecide.verdict.left} style={styles.skips} />}
    </Inline>
  );
}

// Columns that line up from card to card, and still wrap under large text.
const styles = StyleSheet.create({
  charge: { flexGrow: 0, minWidth: '33%' },
  renewal: { flexGrow: 0, minWidth: '23%' },
  skips: { flexBasis: '36%' },
});
