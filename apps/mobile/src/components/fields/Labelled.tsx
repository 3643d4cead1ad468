import { corners, space, TOUCH_TARGET, typefaces } from '@bookbox/design';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { themed } from '../../theme/palette';
import { Column } from '../Flex';
import { Txt } from '../Txt';

export interface LabelledProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A field's label above it, and its error or hint below. */
export function Labelled({
  label,
  hint,
  error,
  children,
}: LabelledProps & PropsWithChildren): ReactElement {
  return (
    <Column gap="xs">
      <Txt type="smallStrong">{label}</Txt>
      {children}
      {error || hint ? (
        <Txt type="small" ink={error ? 'danger' : 'faint'} role={error ? 'alert' : undefined}>
          {error || hint}
        </Txt>
      ) : null}
    </Column>
  );
}

/** At 16 points, a phone's browser does not zoom in on the field. */
export const FIELD_TEXT = {
  fontFamily: typefaces.text,
  fontSize: 16,
  minHeight: TOUCH_TARGET,
  padding: space.md,
};

export const useFieldStyles = themed((palette) =>
  StyleSheet.create({
    box: {
      backgroundColor: palette.card,
      borderWidth: 1,
      borderColor: palette.fieldLine,
      borderRadius: corners.card,
    },
    wrong: { borderColor: palette.danger.ink },
    text: { ...FIELD_TEXT, color: palette.ink },
    tall: { minHeight: 88, textAlignVertical: 'top' },
  }),
);
