import { formatMoney, type BoxState } from '@bookbox/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact } from '../../components/Fact';
import { Inline } from '../../components/Flex';
import { dateLabel } from '../../locales/dates';
import { SkipsLeftFact } from './SkipsLeftFact';

/** The next charge, the renewal date and the skips left. */
export function BoxFacts({ box }: { box: BoxState }): ReactElement {
  const { t } = useTranslation('skips');
  const { nextCharge, renewalDate, toDecide } = box;
  return (
    <Inline wrap top gap="md">
      {nextCharge && (
        <Fact
          testID="next-charge"
          label={t('dashboard.nextCharge')}
          value={`${formatMoney(nextCharge.cost.price, nextCharge.cost.currency)} · ${dateLabel(nextCharge.chargeDate, 'short')}`}
        />
      )}
      {renewalDate && (
        <Fact
          testID="renewal"
          label={t('dashboard.renews')}
          value={dateLabel(renewalDate, 'short')}
        />
      )}
      {toDecide && <SkipsLeftFact box={box} left={toDecide.verdict.left} />}
    </Inline>
  );
}
