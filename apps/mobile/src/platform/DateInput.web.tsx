import type { ReactElement } from 'react';
import type { DateInputProps } from './DateInput.types';

export function DateInput({ label, value, textStyle, onChange }: DateInputProps): ReactElement {
  return (
    <input
      type="date"
      aria-label={label}
      value={value ?? ''}
      onChange={(event) => onChange(event.target.value || null)}
      style={{
        ...textStyle,
        background: 'none',
        border: 0,
        boxSizing: 'border-box',
        width: '100%',
      }}
    />
  );
}
