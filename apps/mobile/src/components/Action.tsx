import { corners, space } from '@bookbox/design';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { themed, usePalette } from '../theme/palette';
import { Glyph } from './Glyph';
import { Touch, type TouchProps } from './Touch';
import { inkColour, Txt } from './Txt';

const INKS = { main: 'onFill', plain: 'plain', quiet: 'accent', danger: 'onFill' } as const;

interface Props extends Omit<TouchProps, 'children'> {
  label: string;
  /** A screen has one `main` action. */
  kind?: keyof typeof INKS;
  icon?: LucideIcon;
  busy?: boolean;
  /** Shares its row with its neighbours. */
  grow?: boolean;
}

export function Action({
  label,
  kind = 'plain',
  icon,
  busy,
  grow,
  disabled,
  style,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const ink = INKS[kind];
  return (
    <Touch
      {...rest}
      disabled={disabled || busy}
      style={[styles.action, styles[kind], grow && styles.grow, style]}
    >
      {busy ? (
        <ActivityIndicator color={inkColour(palette, ink)} aria-hidden />
      ) : (
        icon && <Glyph icon={icon} ink={ink} />
      )}
      <Txt type="strong" ink={ink} centred>
        {label}
      </Txt>
    </Touch>
  );
}

/** An action shown as its icon alone; `label` is what a screen reader says. */
export function IconAction({
  label,
  icon,
  kind = 'plain',
  style,
  ...rest
}: Omit<Props, 'busy' | 'grow'> & { icon: LucideIcon }): ReactElement {
  const styles = useStyles();
  return (
    <Touch {...rest} aria-label={label} style={[styles.round, styles[kind], style]}>
      <Glyph icon={icon} ink={kind === 'quiet' ? 'faint' : INKS[kind]} size={20} />
    </Touch>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    action: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.sm,
      maxWidth: '100%',
      paddingHorizontal: space.lg,
      paddingVertical: space.sm,
      borderRadius: corners.card,
    },
    round: { alignItems: 'center', justifyContent: 'center', borderRadius: corners.round },
    grow: { flexGrow: 1 },
    main: { backgroundColor: palette.fill },
    plain: { backgroundColor: palette.raised, borderWidth: 1, borderColor: palette.line },
    quiet: { paddingHorizontal: space.sm },
    danger: { backgroundColor: palette.dangerFill },
  }),
);
