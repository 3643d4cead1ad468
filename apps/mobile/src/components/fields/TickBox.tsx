import { space } from '@bookbox/design';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../Flex';
import { Glyph } from '../Glyph';
import { Touch } from '../Touch';
import { Txt } from '../Txt';

export interface TickBoxProps {
  label: string;
  hint?: string;
  value: boolean;
  disabled?: boolean;
  onChange(value: boolean): void;
}

/** A yes or no; the whole row can be tapped. */
export function TickBox({ label, hint, value, disabled, onChange }: TickBoxProps): ReactElement {
  return (
    <Touch
      role="checkbox"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Glyph icon={value ? SquareCheck : Square} ink={value ? 'accent' : 'faint'} size={24} />
      <Column gap="none" grow>
        <Txt>{label}</Txt>
        {hint ? (
          <Txt type="small" ink="faint">
            {hint}
          </Txt>
        ) : null}
      </Column>
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
});
