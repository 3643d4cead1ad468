/** The fields, each bound by `name` to the form of the `FormPage` or `FormProvider` around it. */
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { ChoiceBox, type ChoiceBoxProps } from './ChoiceBox';
import { DateBox, type DateBoxProps } from './DateBox';
import { SelectBox } from './SelectBox';
import { TextBox, type TextBoxProps } from './TextBox';
import { TickBox, type TickBoxProps } from './TickBox';

type Bound<Props> = Omit<Props, 'value' | 'onChange' | 'error'> & { name: string };

function useBinding<Value>(name: string): {
  value: Value;
  error?: string;
  onChange(value: Value): void;
} {
  const { field, fieldState } = useController({ name });
  return {
    value: field.value as Value,
    error: fieldState.error?.message,
    onChange: field.onChange,
  };
}

export function FormText({ name, ...props }: Bound<TextBoxProps>): ReactElement {
  const { field, fieldState } = useController({ name });
  return (
    <TextBox
      {...props}
      ref={field.ref}
      value={(field.value as string | null) ?? ''}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
    />
  );
}

export function FormDate({ name, ...props }: Bound<DateBoxProps>): ReactElement {
  return <DateBox {...props} {...useBinding<string | null>(name)} />;
}

export function FormChoice<Value>({ name, ...props }: Bound<ChoiceBoxProps<Value>>): ReactElement {
  return <ChoiceBox {...props} {...useBinding<Value>(name)} />;
}

export function FormSelect<Value>({ name, ...props }: Bound<ChoiceBoxProps<Value>>): ReactElement {
  return <SelectBox {...props} {...useBinding<Value>(name)} />;
}

export function FormTick({ name, ...props }: Bound<TickBoxProps>): ReactElement {
  return <TickBox {...props} {...useBinding<boolean>(name)} />;
}
