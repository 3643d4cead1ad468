import type { ComponentType, ReactElement } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import type {
  PlainButtonProps,
  PlainScrollProps,
  PlainTextProps,
  PlainViewProps,
} from './plainViews.types';

export const PlainView: ComponentType<PlainViewProps> = View;
export const PlainText: ComponentType<PlainTextProps> = Text;

/** Keeps its content above the keyboard. */
export function AboveKeyboard(props: PlainViewProps): ReactElement {
  return <KeyboardAvoidingView {...props} behavior="padding" />;
}

/** Scrolls up and down. A tap on a button in it counts while the keyboard is open. */
export function PlainScroll({ contentStyle, children }: PlainScrollProps): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={contentStyle}>
      {children}
    </ScrollView>
  );
}

/** Dimmed while pressed. */
export function PlainButton({ style, ...rest }: PlainButtonProps): ReactElement {
  return <Pressable {...rest} style={({ pressed }) => [style, pressed && styles.pressed]} />;
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
