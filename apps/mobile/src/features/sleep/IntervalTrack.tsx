import type { ReactNode } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import { type ColorName, useTheme } from '../../ui/theme';

export type Interval = readonly [start: number, end: number];

interface Props {
  /** The values at the left and right edges. */
  domain: Interval;
  intervals: readonly Interval[];
  color: ColorName;
  height: number;
}

/** Draws each interval as a horizontal bar. The parent supplies the accessibility label. */
export function IntervalTrack({ domain: [min, max], intervals, color, height }: Props): ReactNode {
  const backgroundColor = useTheme().colors[color];
  const toPercent = (length: number): DimensionValue => `${(100 * length) / (max - min)}%`;
  return (
    <View style={{ height }}>
      {intervals.map(([start, end]) => (
        <View
          key={start}
          style={[
            styles.bar,
            { backgroundColor, left: toPercent(start - min), width: toPercent(end - start) },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ bar: { position: 'absolute', top: 0, bottom: 0, borderRadius: 4 } });
