// react-native-web's View, Text and Pressable each set up measuring, gestures and a paint layer.
// These are its bare elements, with the base styles in assets/web.css.
import type { ReactNode } from 'react';
import { Pressable, unstable_createElement as element } from 'react-native-web';
import type {
  PlainButtonProps,
  PlainScrollProps,
  PlainTextProps,
  PlainViewProps,
} from './plainViews.types';

const cssClass = (name: string): object => ({ $$css: true, [name]: name });
const VIEW = cssClass('plain-view');
const TEXT = cssClass('plain-text');
const ONE_LINE = cssClass('one-line');
const LINES = cssClass('some-lines');
const SCROLL = cssClass('plain-scroll');
const BUTTON = cssClass('plain-button');

export function PlainView({ accessible, style, ...rest }: PlainViewProps): ReactNode {
  return element('div', { ...rest, style: [VIEW, style] });
}

/** A browser makes room for its keyboard by itself. */
export const AboveKeyboard = PlainView;

export function PlainScroll({ contentStyle, children }: PlainScrollProps): ReactNode {
  const content = element('div', { children, style: [VIEW, contentStyle] });
  return element('div', { children: content, style: [VIEW, SCROLL] });
}

export function PlainText(props: PlainTextProps): ReactNode {
  const { adjustsFontSizeToFit, maxFontSizeMultiplier, selectable, numberOfLines, ...rest } = props;
  const cut =
    numberOfLines && (numberOfLines > 1 ? [LINES, { WebkitLineClamp: numberOfLines }] : ONE_LINE);
  return element('span', { ...rest, style: [TEXT, cut || null, props.style] });
}

/** The browser seeks a caret that was left behind through every hidden screen, at each frame. */
const dropCaret = (): void => getSelection()?.empty();

export function PlainButton(props: PlainButtonProps): ReactNode {
  const { onPress, onLongPress, style, ...rest } = props;
  // A browser has no event for a long press.
  if (onLongPress) return <Pressable {...props} onFocus={dropCaret} style={[BUTTON, style]} />;
  return element('button', {
    ...rest,
    onClick: onPress,
    onFocus: dropCaret,
    style: [VIEW, BUTTON, style],
  });
}
