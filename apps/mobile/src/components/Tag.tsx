import { corners, space, type Tone } from '@bookbox/design';
import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PlainView } from '../platform/plainViews';
import { Glyph } from './Glyph';
import { useTints } from './tints';
import { Txt } from './Txt';

interface Props {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

/** A status in a word or two. It cannot be tapped. */
export const Tag = memo(function Tag({ label, tone = 'neutral', icon }: Props): ReactElement {
  return (
    <PlainView style={[styles.tag, useTints()[tone]]}>
      {icon && <Glyph icon={icon} ink={tone} size={12} />}
      <Txt type="caption" ink={tone}>
        {label}
      </Txt>
    </PlainView>
  );
});

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: corners.round,
  },
});
