import { figureText } from '@health/domain/format/quantityFormats';
import { type MetricId, titleOf } from '@health/domain/metrics/catalogue';
import { type ReactNode, useMemo, useState } from 'react';
import { listChartMarkers } from '../../data/doctor/markerQueries';
import { getGoalOverlay } from '../../data/goals/goalOverlay';
import type { MetricPeriod } from '../../data/metrics/metricPeriod';
import { Chart } from '../../ui/charts/Chart';
import { Figure } from '../../ui/Figure';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useUser } from '../shell/contexts';
import { useLive } from '../shell/useLive';
import { ChartLegend } from './ChartLegend';
import { readoutAt, readoutOfPeriod } from './chartReadout';
import { chartRangesOf, metricChartModel } from './metricChartModel';
import { spoken } from './wording';

export function MetricChart({ metric, shown }: { metric: MetricId; shown: MetricPeriod }): ReactNode {
  const user = useUser();
  const { formats, person, today } = user;
  const [scrubbedX, setScrubbedX] = useState<number>();
  const { period, grain, range } = shown;
  const goal = useLive(getGoalOverlay, metric, { period, grain, range }, today).value;
  const markers = useLive(listChartMarkers, metric, range).value;
  const model = useMemo(
    () => metricChartModel(metric, shown, { ...goal, markers }, user),
    [metric, shown, goal, markers, user],
  );

  const whole = readoutOfPeriod(metric, shown, formats);
  if (!whole)
    return (
      <Text color="muted" center style={{ paddingVertical: space.xxl }}>
        Nothing was recorded in this period.
      </Text>
    );

  const readout = readoutAt(scrubbedX, metric, shown, formats) ?? whole;
  const source = chartRangesOf(metric, person)?.source;
  return (
    <>
      <Stack gap="none">
        <Text variant="caption" color="muted">
          {readout.caption}
        </Text>
        <Figure parts={readout.parts} />
        {/* A blank line keeps the chart from jumping under the finger. */}
        <Text variant="caption" color="muted">
          {readout.spread ?? ' '}
        </Text>
      </Stack>
      <Chart
        model={model}
        onScrub={setScrubbedX}
        summary={spoken(
          `${titleOf(metric)} chart`,
          formats.dayRange(range),
          whole.caption,
          figureText(whole.parts),
          whole.spread,
        )}
      />
      <ChartLegend shown={shown.series.map((series) => series.metric)} model={model} />
      {source ? (
        <Text variant="footnote" color="muted">
          Ranges: {source}. They inform and do not diagnose.
        </Text>
      ) : null}
    </>
  );
}
