import { space, TOUCH_TARGET } from '@bookbox/design';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PlainView } from '../platform/plainViews';
import { Column } from './Flex';
import { Glyph } from './Glyph';
import { Touch, type TouchProps } from './Touch';
import { Txt, type Ink } from './Txt';

interface Props extends Omit<TouchProps, 'children' | 'style'> {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  ink?: Ink;
  iconInk?: Ink;
  /** Replaces the chevron of a row that can be tapped. */
  trailing?: ReactNode;
}

export function EntryRow({
  title,
  detail,
  icon,
  ink,
  iconInk = ink ?? 'faint',
  trailing,
  ...touch
}: Props): ReactElement {
  const content = (
    <>
      {icon && <Glyph icon={icon} ink={iconInk} size={20} />}
      <Column gap="none" grow>
        <Txt ink={ink}>{title}</Txt>
        {detail ? (
          <Txt type="small" ink="faint">
            {detail}
          </Txt>
        ) : null}
      </Column>
      {trailing === undefined && touch.onPress ? (
        <Glyph icon={ChevronRight} ink="faint" />
      ) : (
        trailing
      )}
    </>
  );
  return touch.onPress ? (
    <Touch {...touch} style={styles.row}>
      {content}
    </Touch>
  ) : (
    <PlainView style={styles.row} testID={touch.testID}>
      {content}
    </PlainView>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TOUCH_TARGET + space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
});
