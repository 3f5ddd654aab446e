import { memo, type ReactNode } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import { LineGraph } from 'react-native-graph';
import { type ColorName, useTheme } from '../theme';

interface Props {
  /** Drawn evenly spaced: react-native-graph drops points that are not. Fewer than two leave the area blank. */
  values: readonly number[];
  color: ColorName;
  width?: DimensionValue;
  height?: number;
}

const Graph = memo(function Graph({ values, color }: Props): ReactNode {
  const { colors } = useTheme();
  const [minValue, maxValue] = [Math.min(...values), Math.max(...values)];
  const margin = Math.max(Math.abs(maxValue) / 100, 0.01);
  return (
    <LineGraph
      animated={false}
      points={values.map((value, index) => ({ value, date: new Date(index) }))}
      range={{ y: { min: minValue - margin, max: maxValue + margin } }}
      color={colors[color]}
      lineThickness={2}
      style={StyleSheet.absoluteFill}
    />
  );
});

/** A small trend with no axes. The text beside it carries the meaning. */
export function Sparkline({ width = 88, height = 40, ...props }: Props): ReactNode {
  return (
    <View aria-hidden style={{ width, height, pointerEvents: 'none' }}>
      {props.values.length > 1 && <Graph {...props} />}
    </View>
  );
}
