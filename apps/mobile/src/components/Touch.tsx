import { TOUCH_TARGET } from '@bookbox/design';
import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Whatever can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Touch({ role = 'button', style, disabled, ...rest }: TouchProps): ReactElement {
  return (
    <Pressable
      {...rest}
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // A click on selectable text leaves a caret, which a browser then seeks through every hidden screen.
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, userSelect: 'none' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
