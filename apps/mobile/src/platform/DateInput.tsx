import { instantAt, localDate } from '@bookbox/rules';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useMemo, useState, type ReactElement } from 'react';
import { Platform, Pressable, Text } from 'react-native';
import { dateLabel } from '../locales/dates';
import { usePalette } from '../theme/palette';
import type { DateInputProps } from './DateInput.types';
import { deviceZone } from './zone';

/** The system's date picker: a dialog on Android, a calendar under the field on iOS. */
export function DateInput({
  label,
  value,
  placeholder,
  textStyle,
  onChange,
}: DateInputProps): ReactElement {
  const palette = usePalette();
  const [expanded, setExpanded] = useState(false);
  // Hermes keeps the local offset it started with, while the picker follows a travelling phone.
  const zone = useMemo(deviceZone, []);
  const shown = value ? new Date(instantAt(value, zone, 12)) : new Date();
  const pick = (date: Date): void => onChange(localDate(date.getTime(), zone));
  const picker = {
    value: shown,
    mode: 'date',
    onValueChange: (_: unknown, date: Date) => pick(date),
  } as const;
  const open = (): void => {
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(picker);
    // The calendar opens on today and reports no change when today is tapped.
    if (!value) pick(shown);
    setExpanded(!expanded);
  };
  const text = value ? dateLabel(value) : placeholder;
  return (
    <>
      <Pressable role="button" aria-label={`${label}, ${text}`} onPress={open}>
        <Text style={[textStyle, !value && { color: palette.faintInk }]}>{text}</Text>
      </Pressable>
      {expanded && (
        <DateTimePicker
          {...picker}
          display="inline"
          themeVariant={palette.scheme}
          accentColor={palette.fill}
        />
      )}
    </>
  );
}
