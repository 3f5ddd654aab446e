import { rangeOfReport } from '@health/domain/doctor/reportForm';
import { counted } from '@health/domain/doctor/wording';
import { bmiOf } from '@health/domain/metrics/bmi';
import { metrics } from '@health/domain/metrics/catalogue';
import { combineSummaries, meanOf, summaryOfValue } from '@health/domain/metrics/rollup';
import { dayTaken, momentTaken } from '@health/domain/readings/measurement';
import type { Reading } from '@health/domain/readings/reading';
import { groupIntoSittings } from '@health/domain/readings/sitting';
import { type Content, markup, type Markup, table } from './markup';
import { plotPoints } from './plotPoints';
import { noteText } from './readingWords';
import type { Report } from './report';
import { renderChart } from './reportChart';

const CHART_HEIGHT = 120;

export type OtherMetric = 'weight' | 'tempC';

function entry(metric: OtherMetric, reading: Reading, report: Report): Markup {
  const { formats } = report;
  const time = !reading.dateOnly && `, ${formats.time(momentTaken(reading))}`;
  const note = noteText(reading, report);
  return markup`<li><b>${formats.metric(metric, reading.values[metric] ?? 0)}</b> ${formats.day(dayTaken(reading))}${time}${note && markup`<div>${note}</div>`}</li>`;
}

export const renderReadingList = (
  metric: OtherMetric,
  readings: readonly Reading[],
  report: Report,
): Markup => markup`<ul class="entries">${readings.map((reading) => entry(metric, reading, report))}</ul>`;

/** Summary figures and a chart for weight or temperature. */
export function renderMetricSummary(
  metric: OtherMetric,
  readings: readonly Reading[],
  report: Report,
): Markup {
  const { formats, person } = report;
  const { label } = metrics[metric];
  const values = readings.flatMap((reading) => reading.values[metric] ?? []);
  const summary = combineSummaries(values.map(summaryOfValue));
  if (!summary) return markup`<h2>${label}</h2><p>Nothing was recorded in this period.</p>`;

  const figures = {
    First: values[0] ?? summary.last,
    Latest: summary.last,
    Average: meanOf(summary),
    Lowest: summary.min,
    Highest: summary.max,
  };
  const cells: [string, Content][] = [
    ['Count', counted(summary.count, 'reading', formats)],
    ...Object.entries(figures).map(([name, value]): [string, Content] => [
      name,
      formats.metric(metric, value),
    ]),
  ];
  if (metric === 'weight')
    cells.push(['Latest BMI', formats.metric('bmi', bmiOf(summary.last, person.heightCm))]);
  const plot = {
    summary: `${label} over the period. The list gives the same values.`,
    range: rangeOfReport(report.choices),
    height: CHART_HEIGHT,
    series: plotPoints(report, groupIntoSittings(readings), [metric]),
    levels: [],
    markedDays: report.markers.map(({ marker }) => marker.day),
  };
  return markup`<section class="whole"><h2>${label} <small>chart in ${formats.units.of(metric).symbol}</small></h2>
${table(
  'figures',
  cells.map(([name]) => name),
  [cells.map(([, cell]) => cell)],
)}
${renderChart(plot, formats)}</section>`;
}
