import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button } from '../Button';
import type { DateTimeInputProps } from './dateTimeInputProps';

// After travel, Hermes and the native picker disagree on the local time zone, so both use UTC.
const TIME_ZONE = 'UTC';

const modes = {
  date: {
    icon: 'calendar',
    parseValue: (day: string): Date => new Date(`${day}T12:00:00Z`),
    serializeValue: (date: Date): string => date.toISOString().slice(0, 10),
    formatOptions: { day: 'numeric', month: 'short', year: 'numeric' },
  },
  time: {
    icon: 'clock-outline',
    parseValue: (time: string): Date => new Date(`2000-01-01T${time}:00Z`),
    serializeValue: (date: Date): string => date.toISOString().slice(11, 16),
    formatOptions: { hour: 'numeric', minute: '2-digit' },
  },
} as const;

/** The platform's native date or time picker. */
export function DateTimeInput({ mode, label, value, onChange }: DateTimeInputProps): ReactNode {
  const { icon, parseValue, serializeValue, formatOptions } = modes[mode];
  const picker = {
    mode,
    timeZoneName: TIME_ZONE,
    value: parseValue(value),
    onValueChange: (_event: unknown, date: Date) => onChange(serializeValue(date)),
  };
  if (Platform.OS === 'ios') return <DateTimePicker aria-label={label} display="compact" {...picker} />;
  return (
    <Button
      variant="secondary"
      icon={icon}
      label={new Intl.DateTimeFormat(undefined, { ...formatOptions, timeZone: TIME_ZONE }).format(
        picker.value,
      )}
      onPress={() => DateTimePickerAndroid.open(picker)}
    />
  );
}
