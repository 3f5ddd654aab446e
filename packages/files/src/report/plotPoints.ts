import { slotOf } from '@health/domain/doctor/partOfDay';
import { groupBy, mean } from '@health/domain/lists';
import type { MetricId } from '@health/domain/metrics/catalogue';
import { chartWindowOf } from '@health/domain/metrics/chartPeriod';
import { combineSummaries, type Grain, meanOf, summaryOfValue } from '@health/domain/metrics/rollup';
import { dayTaken, momentTaken } from '@health/domain/readings/measurement';
import type { Sitting } from '@health/domain/readings/sitting';
import { periodAround } from '@health/domain/time/calendar';
import { daysBetween } from '@health/domain/time/localDay';
import { wallTimeOf } from '@health/domain/time/moment';
import type { Report } from './report';
import type { PlotPoint } from './reportChart';

const LONGEST_BY_SITTING_DAYS = 35;

/** What one point of a chart stands for. */
export const grainOf = ({ choices: { firstDay, lastDay } }: Report): Grain | 'sitting' =>
  daysBetween(firstDay, lastDay) < LONGEST_BY_SITTING_DAYS
    ? 'sitting'
    : chartWindowOf('all', lastDay, firstDay).grain;

/** A series for each metric. Points keep their lowest and highest reading, so a long chart never hides a peak. */
export function plotPoints(
  report: Report,
  sittings: readonly Sitting[],
  shown: readonly MetricId[],
): PlotPoint[][] {
  const grain = grainOf(report);
  const groups = [
    ...groupBy(sittings, (sitting) =>
      grain === 'sitting' ? sitting.id : periodAround(dayTaken(sitting), grain).from,
    ).values(),
  ];
  return shown.map((metric) => {
    const unit = report.formats.units.of(metric);
    const points = groups.flatMap((group): PlotPoint[] => {
      const values = group.flatMap(({ readings }) =>
        readings.flatMap((reading) => reading.values[metric] ?? []),
      );
      const summary = combineSummaries(values.map((value) => summaryOfValue(unit.fromStored(value))));
      if (!summary) return [];
      const at = mean(group.map((sitting) => wallTimeOf(momentTaken(sitting))));
      const hollow = grain === 'sitting' && shown.length > 1 && slotOf(group[0])?.part !== 'morning';
      return [{ at, hollow, mean: meanOf(summary), min: summary.min, max: summary.max }];
    });
    return points.sort((a, b) => a.at - b.at);
  });
}
