import { cycleIn } from '@bookbox/rules';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GonePage } from '../../components/GonePage';
import { SkipSteps } from '../../features/skipFlow/SkipSteps';
import { boxWithId, useTrailingBoxes } from '../../features/skips/useBoxes';

export function SkipFlowScreen({
  route,
}: StaticScreenProps<{ id: string; month: string }>): ReactElement {
  const { t } = useTranslation('skips');
  const { id, month } = route.params;
  // A recorded skip leaves this screen, which need not be drawn again first.
  const box = boxWithId(useTrailingBoxes(), id);
  const cycle = box && cycleIn(box, month);
  return box && cycle ? (
    <SkipSteps key={id + month} box={box} cycle={cycle} />
  ) : (
    <GonePage title={t('choice.skip')} />
  );
}
