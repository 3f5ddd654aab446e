import { figureText } from '@health/domain/format/quantityFormats';
import { type MetricId, titleOf } from '@health/domain/metrics/catalogue';
import { DAY_MS } from '@health/domain/time/durations';
import { memo, type ReactNode, useMemo, useState } from 'react';
import type { MetricChartData } from '../../data/metrics/metricChartData';
import { Chart } from '../../ui/charts/Chart';
import { Figure } from '../../ui/Figure';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useUser } from '../shell/contexts';
import { ChartLegend } from './ChartLegend';
import { getPeriodReadout, readoutAt } from './chartReadout';
import { buildMetricChartModel, getChartRanges } from './metricChartModel';
import { spoken } from './wording';

interface Props {
  metric: MetricId;
  data: MetricChartData;
}

export const MetricChart = memo(function MetricChart({ metric, data }: Props): ReactNode {
  const user = useUser();
  const { formats, person, today } = user;
  const [scrubbedX, setScrubbedX] = useState<number>();
  const model = useMemo(() => buildMetricChartModel(metric, data, user), [metric, data, user]);

  const periodReadout = getPeriodReadout(metric, data, formats, today);
  if (!periodReadout)
    return (
      <Text color="muted" center style={{ paddingVertical: space.xxl }}>
        Nothing was recorded in this period.
      </Text>
    );

  // A value that spans the whole day has no position on an hourly axis.
  const isSingleDailyValue = data.period === 'day' && data.series[0]?.points[0]?.spanMs === DAY_MS;
  if (isSingleDailyValue) return <Figure parts={periodReadout.parts} />;

  const readout = readoutAt(scrubbedX, metric, data, formats) ?? periodReadout;
  const source = getChartRanges(metric, data, person)?.source;
  return (
    <>
      <Stack gap="none">
        <Text variant="caption" color="muted">
          {readout.caption}
        </Text>
        <Figure parts={readout.parts} />
        {/* The blank line keeps the chart's position constant while scrubbing. */}
        <Text variant="caption" color="muted">
          {readout.spread ?? ' '}
        </Text>
      </Stack>
      <Chart
        model={model}
        onScrub={setScrubbedX}
        summary={spoken(
          `${titleOf(metric)} chart`,
          formats.dayRange(data.range),
          periodReadout.caption,
          figureText(periodReadout.parts),
          periodReadout.spread,
        )}
      />
      <ChartLegend shown={data.series.map((series) => series.metric)} model={model} />
      {source ? (
        <Text variant="footnote" color="muted">
          {metric === 'systolic' && 'The upper bands are for systolic and the lower for diastolic. '}
          Ranges: {source}. They inform and do not diagnose.
        </Text>
      ) : null}
    </>
  );
});
