import type { Tone } from '@bookbox/design';
import type { AgendaKind } from '@bookbox/rules';
import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Tag from 'lucide-react-native/icons/tag';
import Truck from 'lucide-react-native/icons/truck';
import Zap from 'lucide-react-native/icons/zap';

/** Each kind has its own shape, so the grid reads without colour. */
export const KIND_LOOKS: Record<AgendaKind, { icon: LucideIcon; ink: Tone }> = {
  deadline: { icon: AlarmClock, ink: 'caution' },
  billing: { icon: CreditCard, ink: 'accent' },
  preorder: { icon: Truck, ink: 'note' },
  drop: { icon: Zap, ink: 'danger' },
  warehouse_sale: { icon: Tag, ink: 'good' },
};
