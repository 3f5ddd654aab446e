import { fromCalendarDate, toCalendarDate } from '@health/domain/time/calendar';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button } from '../Button';
import type { DateTimeInputProps } from './dateTimeInputProps';

const modes = {
  date: {
    icon: 'calendar',
    toDate: toCalendarDate,
    fromDate: fromCalendarDate,
    shown: { day: 'numeric', month: 'short', year: 'numeric' },
  },
  time: {
    icon: 'clock-outline',
    toDate: (time: string): Date => new Date(`2000-01-01T${time}:00`),
    fromDate: (date: Date): string => lightFormat(date, 'HH:mm'),
    shown: { hour: 'numeric', minute: '2-digit' },
  },
} as const;

/** The platform's own date or time picker. */
export function DateTimeInput({ mode, label, value, onChange }: DateTimeInputProps): ReactNode {
  const { icon, toDate, fromDate, shown } = modes[mode];
  const picker = {
    mode,
    value: toDate(value),
    onValueChange: (_event: unknown, date: Date) => onChange(fromDate(date)),
  };
  if (Platform.OS === 'ios') return <DateTimePicker aria-label={label} display="compact" {...picker} />;
  return (
    <Button
      variant="secondary"
      icon={icon}
      label={picker.value.toLocaleString(undefined, shown)}
      onPress={() => DateTimePickerAndroid.open(picker)}
    />
  );
}
