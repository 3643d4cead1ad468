import { ICON_STROKE } from '@bookbox/design';
import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { usePalette } from '../theme/palette';
import { inkColour, type Ink } from './Txt';

interface Props {
  icon: LucideIcon;
  ink?: Ink;
  size?: number;
}

/** An icon beside words. It is decoration, so screen readers pass over it. */
export const Glyph = memo(function Glyph({
  icon: Icon,
  ink = 'plain',
  size = 18,
}: Props): ReactElement {
  const colour = inkColour(usePalette(), ink);
  return <Icon size={size} color={colour} strokeWidth={ICON_STROKE} style={fixed} aria-hidden />;
});

const fixed = { flexShrink: 0 };
