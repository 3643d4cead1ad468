import type { ComponentRef, ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { usePalette } from '../../theme/palette';
import { Labelled, useFieldStyles, type LabelledProps } from './Labelled';

export interface TextBoxProps extends LabelledProps, Omit<TextInputProps, 'style' | 'onChange'> {
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function TextBox({ label, hint, error, ...input }: TextBoxProps): ReactElement {
  const styles = useFieldStyles();
  return (
    <Labelled label={label} hint={hint} error={error}>
      <TextInput
        {...input}
        aria-label={label}
        placeholderTextColor={usePalette().faintInk}
        style={[
          styles.box,
          styles.text,
          input.multiline && styles.tall,
          error ? styles.wrong : null,
        ]}
      />
    </Labelled>
  );
}
