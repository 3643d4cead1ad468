import type { ComponentType, ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import type { PlainButtonProps, PlainTextProps, PlainViewProps } from './plainViews.types';

export const PlainView: ComponentType<PlainViewProps> = View;
export const PlainText: ComponentType<PlainTextProps> = Text;

/** Dimmed while pressed. */
export function PlainButton({ style, ...rest }: PlainButtonProps): ReactElement {
  return <Pressable {...rest} style={({ pressed }) => [style, pressed && styles.pressed]} />;
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
