import { MARKER_REACH_DAYS } from '@health/domain/doctor/markerEffect';
import { type Average, homeThresholdsFor, reaches } from '@health/domain/doctor/pressureAverage';
import {
  type PressureGroup,
  type PressureSummary,
  summarisePressures,
} from '@health/domain/doctor/pressureSummary';
import { rangeOfReport } from '@health/domain/doctor/reportForm';
import { counted, partLabels, pressureText } from '@health/domain/doctor/wording';
import { groupBy } from '@health/domain/lists';
import { cuffFlagLabels } from '@health/domain/readings/measurement';
import type { Sitting } from '@health/domain/readings/sitting';
import { type Content, markup, type Markup, table } from './markup';
import { grainOf, plotPoints } from './plotPoints';
import { formatValueRange, pulseText, sourceText } from './readingWords';
import type { Report } from './report';
import { renderChart } from './reportChart';

const CHART_HEIGHT = 155;

const groupLabels: Record<PressureGroup, string> = {
  ...partLabels,
  all: 'All readings',
  other: 'Other times',
};

const tally = (labels: readonly string[], { formats }: Report): string =>
  [...groupBy(labels, (label) => label)]
    .map(([label, { length }]) => `${label.toLowerCase()} (${counted(length, 'reading', formats)})`)
    .join(', ');

export function renderAverages(report: Report, sittings: readonly Sitting[]): Markup {
  const { formats, pressures } = report;
  const thresholds = homeThresholdsFor(report.person).slice(0, 1);
  const toRow = ({ group, values, count, readings, ...summary }: PressureSummary): Content[] => [
    groupLabels[group],
    markup`<b>${pressureText(values, formats)}</b>`,
    pulseText(values, formats),
    formats.number(count),
    formats.number(summary.dayCount),
    formatValueRange(summary.systolic, formats),
    formatValueRange(summary.diastolic, formats),
    ...thresholds.map((threshold) => {
      const reaching = readings.filter((reading) => reaches(reading.values, threshold));
      return `${formats.number((100 * reaching.length) / count)}%`;
    }),
  ];
  const headings = [
    'Time of day',
    'Average',
    'Pulse',
    'Readings',
    'Days',
    'Systolic range',
    'Diastolic range',
  ];
  const flags = pressures.flatMap(({ flags: raised = [] }) => raised.map((flag) => cuffFlagLabels[flag]));
  const sources = pressures.map((reading) => sourceText(reading, report));
  return markup`<section class="whole"><h2>Averages <small>mmHg and beats a minute; every reading in the period</small></h2>
${table(
  'figures',
  [...headings, ...thresholds.map((threshold) => `≥ ${pressureText(threshold, formats)}`)],
  summarisePressures(sittings).map(toRow),
)}
<p><b>Source:</b> ${tally(sources, report)}. <b>Cuff flags:</b> ${tally(flags, report) || 'none recorded'}.</p></section>`;
}

export function chartSection(report: Report, sittings: readonly Sitting[]): Markup {
  const { formats } = report;
  const grain = grainOf(report);
  const [threshold] = homeThresholdsFor(report.person);
  const plot = {
    summary: 'Systolic and diastolic pressure over the period. The tables give the same values.',
    range: rangeOfReport(report.choices),
    height: CHART_HEIGHT,
    series: plotPoints(report, sittings, ['systolic', 'diastolic']),
    levels: threshold ? [threshold.systolic, threshold.diastolic] : [],
    markedDays: report.markers.map(({ marker }) => marker.day),
  };
  return markup`<section class="whole"><h2>Over time <small>mmHg; systolic above, diastolic below</small></h2>
${renderChart(plot, formats)}
<p class="fine">Each point is the average of one ${grain}, with a line from its lowest to its highest reading.
${grain === 'sitting' && 'Filled: morning. Open: any other time.'}
${threshold && `Dashed: ${pressureText(threshold, formats)}.`}</p></section>`;
}

export function markersSection({ markers, formats }: Report): Content {
  const side = (average: Average | undefined): Content =>
    average
      ? markup`<b>${pressureText(average.values, formats)}</b> (${counted(average.count, 'reading', formats)})`
      : 'No readings';
  const rows = markers.map(({ marker, before, after }, i) => [
    markup`<b>[${i + 1}]</b> ${marker.label}`,
    formats.day(marker.day),
    side(before),
    side(after),
  ]);
  return (
    rows.length > 0 &&
    markup`<h2>Markers <small>in the patient&rsquo;s words; averages of up to ${MARKER_REACH_DAYS} days, stopping at the next marker</small></h2>
${table('figures', ['What changed', 'Date', 'Before', 'From that day'], rows)}`
  );
}
