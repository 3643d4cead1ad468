import { COLUMN_WIDTH, space } from '@bookbox/design';
import {
  createContext,
  useContext,
  useEffect,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard, PlainScroll, PlainView } from '../platform/plainViews';
import { useAfterPaint } from '../state/afterPaint';
import { PresenceContext } from '../state/inView';
import { themed } from '../theme/palette';
import { TitleBar, type TitleBarProps } from './TitleBar';
import { ToastStack } from './ToastStack';

/** What every page shows under its header, such as the offline banner. */
export const PageBanner = createContext<ReactNode>(null);

interface Props extends TitleBarProps, PropsWithChildren {
  /** For children that fill the page and scroll by themselves, as `PageList` does. */
  fill?: boolean;
  /** Stays in view under the content and above the keyboard. */
  footer?: ReactNode;
}

let hasOpenedOne = false;

/**
 * A page opens with its header, and its content follows without holding up the next tap. The first
 * page answers no tap, so it is drawn whole.
 */
function useIsFilled(): boolean {
  const { isInView } = useContext(PresenceContext);
  useEffect(() => void (hasOpenedOne = true), []);
  return useAfterPaint(true, !hasOpenedOne && isInView());
}

export function ScreenPage({ fill, footer, children, ...header }: Props): ReactElement {
  const styles = useStyles();
  const isFilled = useIsFilled();
  const { top, bottom, right, left } = useSafeAreaInsets();
  // On a tab, the tab bar or the rail has taken the bottom and left insets.
  const edges = header.tab ? {} : { paddingBottom: bottom, paddingLeft: left };
  return (
    <PlainView role="main" style={[styles.ground, { paddingTop: top, paddingRight: right }, edges]}>
      <AboveKeyboard style={styles.column}>
        <TitleBar {...header} />
        {useContext(PageBanner)}
        <PlainView style={styles.fill}>
          {isFilled &&
            (fill ? children : <PlainScroll contentStyle={styles.content}>{children}</PlainScroll>)}
          <ToastStack />
        </PlainView>
        {isFilled && footer ? <PlainView style={styles.footer}>{footer}</PlainView> : null}
      </AboveKeyboard>
    </PlainView>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    ground: { flex: 1, backgroundColor: palette.ground },
    column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
    fill: { position: 'relative', flex: 1 },
    content: {
      gap: space.page,
      paddingHorizontal: space.page,
      paddingTop: space.xs,
      paddingBottom: space.xxl,
    },
    footer: {
      gap: space.sm,
      paddingHorizontal: space.page,
      paddingVertical: space.md,
      borderTopWidth: 1,
      borderColor: palette.line,
    },
  }),
);
