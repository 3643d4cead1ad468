import {
  formatTotal,
  isZeroTotal,
  spendingByBox,
  spendingByPreorder,
  type Spending,
  type Total,
} from '@bookbox/rules';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRecordMap, useRecords, useSettings } from '../../api/records';
import { EntryRow } from '../../components/EntryRow';
import { Panel } from '../../components/Panel';
import { Part } from '../../components/Part';
import { Txt } from '../../components/Txt';

const MOST_PREORDERS = 10;

function Amount({ total }: { total: Total }): ReactElement {
  return (
    <Txt type="figure" style={styles.amount}>
      {formatTotal(total)}
    </Txt>
  );
}

function BoxBreakdown({ spending }: { spending: Spending }): ReactElement | null {
  const { t } = useTranslation('spending');
  const navigation = useNavigation();
  const boxes = spendingByBox(spending.cycles, useRecords('subscriptions'), useSettings());
  if (boxes.length === 0) return null;
  return (
    <Part title={t('byBox')}>
      <Panel flush>
        {boxes.map(({ subscription: { id, name }, ...split }) => (
          <EntryRow
            key={id}
            title={name}
            detail={(['saved', 'undecided'] as const)
              .filter((outcome) => !isZeroTotal(split[outcome]))
              .map((outcome) => t(`share.${outcome}`, { amount: formatTotal(split[outcome]) }))
              .join(' · ')}
            trailing={<Amount total={split.spent} />}
            onPress={() => navigation.navigate('Subscription', { id })}
          />
        ))}
      </Panel>
    </Part>
  );
}

function PreorderBreakdown({ spending }: { spending: Spending }): ReactElement {
  const { t } = useTranslation('spending');
  const navigation = useNavigation();
  const charges = spendingByPreorder(spending.charges, useRecordMap('editions'), useSettings());
  const unlisted = charges.length - MOST_PREORDERS;
  return (
    <Part title={t('preorders')}>
      <Panel flush>
        {charges.slice(0, MOST_PREORDERS).map(({ preorder: { id, store }, edition, spent }) => (
          <EntryRow
            key={id}
            title={edition.title}
            detail={store}
            trailing={<Amount total={spent} />}
            onPress={() => navigation.navigate('PreorderForm', { id })}
          />
        ))}
        <EntryRow
          ink="accent"
          title={t('allPreorders')}
          detail={unlisted > 0 ? t('unlisted', { count: unlisted }) : undefined}
          onPress={() => navigation.navigate('Preorders')}
        />
      </Panel>
    </Part>
  );
}

/** A period's spending by box and by preorder. */
export const Breakdown = memo(function Breakdown(props: { spending: Spending }): ReactElement {
  return (
    <>
      <BoxBreakdown {...props} />
      <PreorderBreakdown {...props} />
    </>
  );
});

const styles = StyleSheet.create({ amount: { maxWidth: '45%', textAlign: 'right' } });
