import type { BoxCycle, SkipVerdict } from '@bookbox/rules';
import Ban from 'lucide-react-native/icons/ban';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Inline } from '../../components/Flex';
import { Glyph } from '../../components/Glyph';
import { Txt } from '../../components/Txt';
import { blockExplanation } from './words';

/** One line on why Skip is disabled, or on its gravest risk while undecided. The flow says the rest. */
export function SkipCaveat({
  box,
  cycle,
  verdict,
}: BoxCycle & { verdict: SkipVerdict }): ReactElement | null {
  const { t } = useTranslation('skips');
  const blocked = verdict.blocks.length > 0;
  const warning = cycle.decision === 'undecided' ? verdict.warnings[0] : undefined;
  const text = blocked
    ? blockExplanation(box, cycle, verdict.blocks)
    : warning && t(`warning.${warning}.title`);
  if (!text) return null;
  const ink = blocked ? 'faint' : warning === 'cancel_risk' ? 'danger' : 'caution';
  return (
    <Inline top>
      <Glyph icon={blocked ? Ban : TriangleAlert} ink={ink} size={16} />
      <Txt type="small" ink={ink}>
        {text}
      </Txt>
    </Inline>
  );
}
