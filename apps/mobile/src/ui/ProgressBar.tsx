import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type ColorName, radius, useTheme } from './theme';

export function ProgressBar({
  label,
  fraction,
  color = 'accent',
}: {
  label: string;
  fraction: number;
  color?: ColorName;
}): ReactNode {
  const { colors } = useTheme();
  const percent = Math.floor(100 * Math.min(1, Math.max(0, fraction)));
  const shape = { height: 8, borderRadius: radius.round };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[shape, { backgroundColor: colors.sunken }]}
    >
      <View style={[shape, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}
