import type { Cycle } from '@bookbox/rules';
import type { ReactElement } from 'react';
import { Tag } from '../../components/Tag';
import { useClock } from '../../state/clock';
import { cycleLook } from './decisionLook';
import { statusLabel } from './words';

export function StatusTag({ cycle }: { cycle: Cycle }): ReactElement {
  const { now } = useClock();
  return <Tag tone={cycleLook(cycle, now).tone} label={statusLabel(cycle, now)} />;
}
