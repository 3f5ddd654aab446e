import { useFont } from '@shopify/react-native-skia';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { CartesianChart, useChartPressState } from 'victory-native';
import { fontFiles } from '../fonts';
import { useTheme } from '../theme';
import { Bands, Cursor, Guides, type Plot, Series } from './chartLayers';
import type { ChartModel } from './chartModel';
import { useIsNearStackTop } from './useIsNearStackTop';
import { yAxisOf } from './yAxisOf';

interface Props {
  /** Needs at least one point. */
  model: ChartModel;
  /** The chart in words, for screen readers. */
  summary: string;
  height?: number;
  /** Hears the `x` under the finger, and `undefined` when it lifts. */
  onScrub?: (x: number | undefined) => void;
}

const AXIS_FONT_SIZE = 12;
const MAX_AXIS_FONT_SCALE = 1.3;

function ChartCanvas({ model, onScrub }: Props): ReactNode {
  const theme = useTheme();
  const font = useFont(
    fontFiles.Figtree,
    AXIS_FONT_SIZE * Math.min(useWindowDimensions().fontScale, MAX_AXIS_FONT_SCALE),
  );
  const { state } = useChartPressState({ x: 0, y: { y: 0 } });
  const [cursor, setCursor] = useState<number>();
  const data = useMemo(() => model.series[0]?.points.map(({ x, y }) => ({ x, y })) ?? [], [model]);
  const yAxis = useMemo(() => yAxisOf(model), [model]);

  function scrub(x: number | undefined): void {
    setCursor(x);
    onScrub?.(x);
  }
  useAnimatedReaction(
    () => (state.isActive.value ? state.x.value.value : undefined),
    (x, previous) => {
      if (x !== (previous ?? undefined)) scheduleOnRN(scrub, x);
    },
  );

  const axis = { font, labelColor: theme.colors.muted, lineColor: `${theme.colors.outline}55` };
  return (
    <CartesianChart
      data={data}
      xKey="x"
      yKeys={['y']}
      domain={{ x: model.xRange, y: yAxis.range }}
      padding={{ top: 8 }}
      chartPressState={state}
      xAxis={{
        ...axis,
        lineWidth: 0,
        labelOffset: 4,
        tickValues: model.xTicks,
        tickCount: model.xTicks.length,
        formatXLabel: model.formatX,
      }}
      yAxis={[
        {
          ...axis,
          labelOffset: 6,
          tickValues: yAxis.ticks,
          tickCount: yAxis.ticks.length,
          formatYLabel: model.formatY,
        },
      ]}
    >
      {({ xScale, yScale, chartBounds }) => {
        const plot: Plot = { x: xScale, y: yScale, bounds: chartBounds, theme, font };
        return (
          <>
            <Bands plot={plot} model={model} />
            <Series plot={plot} model={model} />
            <Guides plot={plot} model={model} />
            {cursor !== undefined && <Cursor plot={plot} at={cursor} />}
          </>
        );
      }}
    </CartesianChart>
  );
}

/** Unmounts its canvas while its screen cannot be seen, to bound the number of GPU surfaces. */
export function Chart(props: Props): ReactNode {
  // Deferred, so that the screen's numbers paint before the chart libraries load.
  const isCanvasMounted = useDeferredValue(useIsNearStackTop(), false);
  return (
    <View accessible role="img" aria-label={props.summary} style={{ height: props.height ?? 220 }}>
      {isCanvasMounted && <ChartCanvas {...props} />}
    </View>
  );
}
