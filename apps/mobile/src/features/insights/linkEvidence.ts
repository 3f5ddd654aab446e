import type { Formats } from '@health/domain/format/formats';
import { figureText } from '@health/domain/format/quantityFormats';
import type { Link } from '@health/domain/insights/finding';
import { whenOf } from '@health/domain/insights/linkWording';
import { mean } from '@health/domain/lists';
import { scaleLinear } from 'd3-scale';
import type { ChartModel } from '../../ui/charts/chartModel';
import { appearanceOf } from '../metrics/appearance';
import { metricAxisOf } from '../metrics/metricAxisOf';
import type { Evidence } from './evidence';
import { axisLabelOf, dayCountParts, signedParts } from './evidenceParts';

const SIDE_ROOM = 0.08;

function scatterChart({ habit, metric, points, effect, habitStep }: Link, formats: Formats): ChartModel {
  const across = metricAxisOf(habit, formats);
  const { toY, ...yAxis } = metricAxisOf(metric, formats);
  const habits = points.map((point) => point.habit);
  const ends = [Math.min(...habits), Math.max(...habits)];
  const [left = 0, right = 0] = ends.map(across.toY);
  const room = SIDE_ROOM * (right - left);
  const fitted = (value: number): number =>
    mean(points.map(({ outcome }) => outcome)) + ((value - mean(habits)) * effect.value) / habitStep;
  const dots = points.map((point) => ({ x: across.toY(point.habit), y: toY(point.outcome) }));
  return {
    ...yAxis,
    xRange: [left - room, right + room],
    xTicks: scaleLinear([left, right], [0, 1])
      .ticks(3)
      .filter((tick) => tick >= 0),
    formatX: across.formatY,
    series: [{ color: appearanceOf[metric].color, scatter: true, points: dots.sort((a, b) => a.x - b.x) }],
    curves: [{ color: 'text', points: ends.map((end) => ({ x: across.toY(end), y: toY(fitted(end)) })) }],
  };
}

export function buildLinkEvidence(link: Link, formats: Formats): Evidence {
  const { habit, metric, effect, habitStep, pairsTried } = link;
  const weekly = link.timing === 'sameWeek';
  const [low, high] = [effect.low, effect.high].map((end) => figureText(signedParts(metric, end, formats)));
  const tried = pairsTried > 1 ? `, even with ${pairsTried} pairings of your records tried` : '';
  return {
    chart: scatterChart(link, formats),
    yLabel: `${axisLabelOf(metric, formats)} (${whenOf(link)})`,
    xLabel: axisLabelOf(habit, formats),
    legend: [
      { label: weekly ? 'One week' : 'One day', color: appearanceOf[metric].color },
      { label: 'The link', color: 'text', line: true },
    ],
    stats: [
      {
        label: `With ${figureText(signedParts(habit, habitStep, formats))}`,
        parts: signedParts(metric, effect.value, formats),
      },
      { label: 'Based on', parts: dayCountParts(link.dayCount, formats) },
    ],
    notes: [
      `The true size is likely ${low === high ? `close to ${low}` : `between ${low} and ${high}`}.`,
      weekly
        ? 'Slow drifts over months are taken out first, so the dots can differ from your readings.'
        : 'Slow drifts and your usual weekday pattern are taken out first, so the dots can differ from your readings. Extreme days are left out.',
      `On any one day, chance alone would give a pattern this clear less than one time in 50${tried}.`,
      'The two go together in your records. That does not show that one brings about the other: something else may lie behind both.',
    ],
  };
}
