import { countingFrom, type BoxState, type SkipsLeft } from '@bookbox/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewStyle } from 'react-native';
import { Fact } from '../../components/Fact';
import { dateLabel } from '../../locales/dates';
import { skipsLeftLabel } from './words';

interface Props {
  box: BoxState;
  left: SkipsLeft;
  label?: string;
  style?: ViewStyle;
  testID?: string;
}

export function SkipsLeftFact({
  box,
  left,
  label,
  style,
  testID = 'skips-left',
}: Props): ReactElement {
  const { t } = useTranslation('skips');
  const from = countingFrom(box);
  // Of two limits, the one on skips in a row goes under the yearly one.
  const row = left.year === null || box.policy.method === 'none' ? null : left.row;
  const details = [
    row !== null && t('skipsLeft.row', { left: row }),
    from && t('skipsLeft.countingFrom', { date: dateLabel(from, 'short') }),
  ];
  return (
    <Fact
      testID={testID}
      style={style}
      label={label ?? t('skipsLeft.label')}
      value={skipsLeftLabel(box.policy, row === null ? left : { ...left, row: null })}
      ink={left.year === 0 || left.row === 0 ? 'danger' : undefined}
      detail={details.filter(Boolean).join('\n')}
    />
  );
}
