import type { ReactNode } from 'react';
import { fonts } from '../fonts';
import { radius, space, useTheme } from '../theme';
import type { DateTimeInputProps } from './dateTimeInputProps';

/** The browser's own date or time picker. */
export function DateTimeInput({ mode, label, value, onChange }: DateTimeInputProps): ReactNode {
  const { colors, dark } = useTheme();
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      style={{
        boxSizing: 'border-box',
        flexGrow: 1,
        minWidth: 0,
        minHeight: 52,
        padding: space.m,
        border: `1px solid ${colors.outline}`,
        borderRadius: radius.control,
        background: colors.surface,
        color: colors.text,
        colorScheme: dark ? 'dark' : 'light',
        font: `17px ${fonts.regular}`,
      }}
    />
  );
}
