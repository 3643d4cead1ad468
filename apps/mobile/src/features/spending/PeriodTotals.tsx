import { formatTotal, type Spending, type Total } from '@bookbox/rules';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Fact } from '../../components/Fact';
import { Column, Inline } from '../../components/Flex';
import { Panel } from '../../components/Panel';
import { Txt } from '../../components/Txt';
import { PlainView } from '../../platform/plainViews';

/** What a period cost, above its parts. Children go between the two. */
export function PeriodTotals({
  spending,
  children,
}: PropsWithChildren<{ spending: Spending }>): ReactElement {
  const { t } = useTranslation('spending');
  const { spent, boxes, preorders } = spending;
  const fact = (
    name: 'boxes' | 'preorders' | 'saved' | 'undecided',
    total: Total,
  ): ReactElement => (
    <PlainView style={styles.half}>
      <Fact label={t(name)} value={formatTotal(total)} testID={`spending-${name}`} />
    </PlainView>
  );
  return (
    <Panel>
      <Column gap="none" accessible testID="spending-spent">
        <Txt type="caption">{t('spent')}</Txt>
        <Txt type="hero">{formatTotal(spent)}</Txt>
      </Column>
      {children}
      <Inline top>
        {fact('boxes', boxes.spent)}
        {fact('preorders', preorders)}
      </Inline>
      <Inline top>
        {fact('saved', boxes.saved)}
        {fact('undecided', boxes.undecided)}
      </Inline>
    </Panel>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
