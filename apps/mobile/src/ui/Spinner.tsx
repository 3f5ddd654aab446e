import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { space, useTheme } from './theme';

export function Spinner({ label = 'Loading' }: { label?: string }): ReactNode {
  return (
    <ActivityIndicator aria-label={label} color={useTheme().colors.accent} style={{ padding: space.xl }} />
  );
}
