import { TOUCH_TARGET } from '@bookbox/design';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PlainButton } from '../platform/plainViews';
import type { PlainButtonProps } from '../platform/plainViews.types';

export type TouchProps = PlainButtonProps;

/** Whatever can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Touch({ role = 'button', style, ...rest }: TouchProps): ReactElement {
  return (
    <PlainButton
      {...rest}
      role={role}
      style={[styles.target, style, rest.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  disabled: { opacity: 0.45 },
});
