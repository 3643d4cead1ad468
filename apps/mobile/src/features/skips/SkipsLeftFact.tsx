import { countingFrom, type BoxState, type SkipsLeft } from '@bookbox/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact } from '../../components/Fact';
import { dateLabel } from '../../locales/dates';
import { skipsLeftLabel } from './words';

interface Props {
  box: BoxState;
  left: SkipsLeft;
  label?: string;
}

export function SkipsLeftFact({ box, left, label }: Props): ReactElement {
  const { t } = useTranslation('skips');
  const from = countingFrom(box);
  return (
    <Fact
      testID="skips-left"
      label={label ?? t('skipsLeft.label')}
      value={skipsLeftLabel(box.policy, left)}
      ink={left.year === 0 || left.row === 0 ? 'danger' : undefined}
      detail={from ? t('skipsLeft.countingFrom', { date: dateLabel(from, 'short') }) : undefined}
    />
  );
}
