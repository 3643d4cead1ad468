import { space, type Tone } from '@bookbox/design';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Action } from './Action';
import { Column } from './Flex';
import { Glyph } from './Glyph';
import { Panel } from './Panel';
import { Txt } from './Txt';

interface Props {
  icon: LucideIcon;
  title: string;
  body?: string;
  tone?: Tone;
  action?: { label: string; onPress(): void };
}

/** What a screen shows when it has nothing, or has failed: why, and what to do next. */
export function Blank({ icon, title, body, tone = 'accent', action }: Props): ReactElement {
  return (
    <Panel style={styles.blank}>
      <Panel tone={tone}>
        <Glyph icon={icon} ink={tone} size={26} />
      </Panel>
      <Column gap="xs" style={styles.words}>
        <Txt type="heading" role="heading" aria-level={2} centred>
          {title}
        </Txt>
        {body ? (
          <Txt ink="faint" centred>
            {body}
          </Txt>
        ) : null}
      </Column>
      {action && <Action kind="main" {...action} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  blank: { alignItems: 'center', gap: space.lg, paddingVertical: space.xxl },
  words: { maxWidth: 340 },
});
