import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import { LineGraph } from 'react-native-graph';
import { type ColorName, useTheme } from '../theme';

interface Props {
  /** Drawn evenly spaced: react-native-graph drops points that are not. */
  values: readonly number[];
  color: ColorName;
  width?: DimensionValue;
  height?: number;
}

// The numbers beside it should paint and answer taps before a canvas is made.
const DRAW_DELAY_MS = 200;

function Graph({ values, color }: Props): ReactNode {
  const { colors } = useTheme();
  const [due, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDue(true), DRAW_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!due) return null;

  const [least, most] = [Math.min(...values), Math.max(...values)];
  const margin = Math.max(Math.abs(most) / 100, 0.01);
  return (
    <LineGraph
      animated={false}
      points={values.map((value, i) => ({ value, date: new Date(i) }))}
      range={{ y: { min: least - margin, max: most + margin } }}
      color={colors[color]}
      lineThickness={2}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** A small trend with no axes. The text beside it carries the meaning. */
export function Sparkline({ width = 88, height = 40, ...props }: Props): ReactNode {
  const focused = useIsFocused();
  return (
    <View aria-hidden style={{ width, height, pointerEvents: 'none' }}>
      {focused && props.values.length > 1 && <Graph {...props} />}
    </View>
  );
}
