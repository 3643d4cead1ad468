import { space, type Tone } from '@bookbox/design';
import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Inline } from './Flex';
import { Glyph } from './Glyph';
import { Panel } from './Panel';
import { Txt } from './Txt';

interface Props extends PropsWithChildren {
  tone?: Tone;
  icon?: LucideIcon;
  title?: string;
  text?: string;
  /** Quiet actions at the end of the first row. */
  trailing?: ReactNode;
  testID?: string;
}

/** A banner inside a page. Children, such as an action, go under the text. */
export function Notice({
  tone = 'note',
  icon,
  title,
  text,
  trailing,
  children,
  testID,
}: Props): ReactElement {
  const urgent = tone === 'danger' || tone === 'caution';
  return (
    <Panel tone={tone} role={urgent ? 'alert' : undefined} style={styles.notice} testID={testID}>
      <Inline top>
        <Glyph icon={icon ?? (urgent ? TriangleAlert : Info)} ink={tone} />
        <Column gap="xs" grow>
          {title ? (
            <Txt type="smallStrong" ink={tone}>
              {title}
            </Txt>
          ) : null}
          {text ? <Txt type="small">{text}</Txt> : null}
        </Column>
        {trailing ? (
          <Inline gap="none" style={styles.trailing}>
            {trailing}
          </Inline>
        ) : null}
      </Inline>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.md, gap: space.sm },
  // Full-size targets that reach into the padding, and so add no height.
  trailing: { marginVertical: -space.md - 1, marginRight: -space.sm },
});
