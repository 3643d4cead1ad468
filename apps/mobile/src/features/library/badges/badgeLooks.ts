import { badgeColours, type Tone } from '@bookbox/design';
import type { BadgeKind } from '@bookbox/rules';
import type { LucideIcon } from 'lucide-react-native';
import Hash from 'lucide-react-native/icons/hash';
import Signature from 'lucide-react-native/icons/signature';
import SprayCan from 'lucide-react-native/icons/spray-can';

export const BADGE_LOOKS: Record<BadgeKind, { icon: LucideIcon; colour: string; tone: Tone }> = {
  signed: { icon: Signature, colour: badgeColours.signed, tone: 'caution' },
  numbered: { icon: Hash, colour: badgeColours.numbered, tone: 'note' },
  sprayedEdges: { icon: SprayCan, colour: badgeColours.sprayed, tone: 'danger' },
};
