import type { Tone } from '@bookbox/design';
import { isMissed, isPencilled, isUnconfirmed, type Cycle } from '@bookbox/rules';
import type { Decision } from '@bookbox/schemas';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import PackageX from 'lucide-react-native/icons/package-x';
import Pencil from 'lucide-react-native/icons/pencil';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import PriceTag from 'lucide-react-native/icons/tag';

interface Look {
  tone: Tone;
  icon: LucideIcon;
}

export const DECISION_LOOKS: Record<Decision, Look> = {
  undecided: { tone: 'neutral', icon: CircleDashed },
  skip: { tone: 'accent', icon: SkipForward },
  keep: { tone: 'good', icon: Check },
  sell: { tone: 'note', icon: PriceTag },
  not_shipped: { tone: 'neutral', icon: PackageX },
};

export function cycleLook(cycle: Cycle, now: number): Look {
  if (isUnconfirmed(cycle) || isMissed(cycle, now))
    return { tone: 'caution', icon: CircleQuestionMark };
  return isPencilled(cycle, now)
    ? { tone: 'accent', icon: Pencil }
    : DECISION_LOOKS[cycle.decision];
}
