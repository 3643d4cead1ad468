import { timeToClose } from '@bookbox/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '../../components/Tag';
import { useClock } from '../../state/clock';

const SOON_DAYS = 3;

export function Countdown({ closesAt }: { closesAt: number }): ReactElement {
  const { t } = useTranslation('skips');
  const { unit, count, daysAway } = timeToClose(closesAt, useClock());
  const tone = daysAway === 0 ? 'danger' : daysAway <= SOON_DAYS ? 'caution' : 'neutral';
  return <Tag tone={tone} label={t(`left.${unit}`, { count })} />;
}
