import type { AccessibilityProps, TextProps, ViewProps } from 'react-native';

/** A view that is only laid out and painted. One that is measured or dragged needs `View`. */
export type PlainViewProps = AccessibilityProps & Pick<ViewProps, 'children' | 'style' | 'testID'>;

export type PlainTextProps = AccessibilityProps &
  Pick<
    TextProps,
    | 'adjustsFontSizeToFit'
    | 'children'
    | 'maxFontSizeMultiplier'
    | 'numberOfLines'
    | 'selectable'
    | 'style'
    | 'testID'
  >;

export interface PlainScrollProps extends Pick<ViewProps, 'children'> {
  contentStyle: ViewProps['style'];
}

export interface PlainButtonProps extends PlainViewProps {
  disabled?: boolean;
  onPress?(): void;
  onLongPress?(): void;
}
