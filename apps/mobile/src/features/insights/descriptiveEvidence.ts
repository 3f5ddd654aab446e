import type { Formats } from '@health/domain/format/formats';
import type { Average, Comparison, Sample, Streak } from '@health/domain/insights/finding';
import type { DayValue } from '@health/domain/insights/history';
import type { InsightMetric } from '@health/domain/insights/insightInputs';
import { appearanceOf } from '../metrics/appearance';
import { metricAxisOf } from '../metrics/metricAxisOf';
import type { Evidence } from './evidence';
import { axisLabelOf, dayChart, dayCountParts, signedParts } from './evidenceParts';

const sideLabels: Record<Comparison['kind'], [subject: string, reference: string]> = {
  change: ['Past week', 'Weeks before'],
  weekend: ['Weekends', 'Weekdays'],
  timeOfDay: ['Mornings', 'Evenings'],
};

function countingNote(metric: InsightMetric): string {
  const skipped =
    metric === 'intakeKcal' || metric === 'sodiumMg' ? 'that look partly logged' : 'with no record';
  return `Each day counts once. Today is left out because it is not over, and so are days ${skipped}.`;
}

const averageLine = (metric: InsightMetric, { days, mean }: Sample): DayValue[] =>
  days.map((day) => ({ ...day, value: mean[metric] ?? day.value }));

export function buildComparisonEvidence(comparison: Comparison, formats: Formats): Evidence {
  const { kind, metric, subject, reference, difference, alike } = comparison;
  const { color } = appearanceOf[metric];
  const [subjectLabel, referenceLabel] = sideLabels[kind];
  // A line from one weekend to the next would pass over days that it does not describe.
  const scatter = kind === 'weekend' || undefined;
  return {
    chart: dayChart(
      metric,
      [
        { color: 'outline', days: reference.days, scatter },
        { color, days: subject.days, scatter },
      ],
      [
        { color: 'muted', days: averageLine(metric, reference) },
        { color: 'text', days: averageLine(metric, subject) },
      ],
      formats,
    ),
    yLabel: axisLabelOf(metric, formats),
    legend: [
      { label: subjectLabel, color },
      { label: referenceLabel, color: 'outline' },
      { label: 'Averages', color: 'text', line: true },
    ],
    stats: [
      { label: subjectLabel, parts: formats.figure(metric, subject.mean) },
      { label: referenceLabel, parts: formats.figure(metric, reference.mean) },
      {
        label: metric === 'systolic' ? 'Top number gap' : 'Difference',
        parts: signedParts(metric, difference, formats),
      },
      {
        label: 'Based on',
        parts: [{ number: `${subject.days.length} and ${reference.days.length}`, unit: 'days' }],
      },
    ],
    notes: [
      alike
        ? 'The two averages are too close to call different.'
        : 'The gap between the two averages is wider than your usual ups and downs.',
      countingNote(metric),
    ],
  };
}

export function sampleEvidence(finding: Average | Streak, formats: Formats): Evidence {
  const { metric, subject } = finding;
  const { color } = appearanceOf[metric];
  const level = finding.kind === 'streak' ? finding.level : 0;
  return {
    chart: {
      ...dayChart(metric, [{ color, days: subject.days }], [], formats),
      levels: level > 0 ? [{ y: metricAxisOf(metric, formats).toY(level), label: '' }] : [],
    },
    yLabel: axisLabelOf(metric, formats),
    legend: level > 0 ? [{ label: formats.metric(metric, level), color: 'text', line: true }] : [],
    stats: [
      { label: 'Average', parts: formats.figure(metric, subject.mean) },
      { label: 'Based on', parts: dayCountParts(subject.days.length, formats) },
    ],
    notes: [
      finding.kind === 'streak'
        ? 'The run is counted up to yesterday, so today can add to it.'
        : countingNote(metric),
    ],
  };
}
