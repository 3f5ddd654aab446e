import { partsOfDay } from '@health/domain/doctor/partOfDay';
import { summarisePressures } from '@health/domain/doctor/pressureSummary';
import { partLabels } from '@health/domain/doctor/wording';
import { groupBy } from '@health/domain/lists';
import { dayTaken } from '@health/domain/readings/measurement';
import type { Sitting } from '@health/domain/readings/sitting';
import type { LocalDay } from '@health/domain/time/localDay';
import { type Content, markup, table } from './markup';
import { formatAverageWithCount, formatValueRange, pulseText } from './readingWords';
import type { Report } from './report';

/** A shorter period is covered by the overall averages and the chart. */
const MIN_MONTHS_FOR_TABLE = 3;

/** The sittings of one calendar month, oldest first. */
export interface PressureMonth {
  firstDay: LocalDay;
  sittings: readonly Sitting[];
}

/** Omits months without sittings. `sittings` must be oldest first. */
export function groupByMonth(sittings: readonly Sitting[]): PressureMonth[] {
  const sittingsByMonth = groupBy(sittings, (sitting) => dayTaken(sitting).slice(0, 'YYYY-MM'.length));
  return [...sittingsByMonth].map(([month, monthSittings]) => ({
    firstDay: `${month}-01`,
    sittings: monthSittings,
  }));
}

function renderMonthCells({ firstDay, sittings }: PressureMonth, { formats }: Report): Content[] {
  const summaries = new Map(summarisePressures(sittings).map((summary) => [summary.group, summary]));
  const overall = summaries.get('all');
  const flaggedCount = overall?.readings.filter(({ flags }) => flags?.length).length;
  return [
    formats.day(firstDay, 'monthYear'),
    markup`<b>${formatAverageWithCount(overall, formats)}</b>`,
    ...partsOfDay.map((part) => formatAverageWithCount(summaries.get(part), formats)),
    pulseText(overall?.values ?? {}, formats),
    formatValueRange(overall?.systolic, formats),
    flaggedCount ? formats.number(flaggedCount) : '–',
  ];
}

export const hasMonthlyAverages = (months: readonly PressureMonth[]): boolean =>
  months.length >= MIN_MONTHS_FOR_TABLE;

export function renderMonthlyAverages(months: readonly PressureMonth[], report: Report): Content {
  const { morning, evening } = partLabels;
  const headings = ['Month', 'All readings', morning, evening, 'Pulse', 'Systolic range', 'Cuff flags'];
  const rows = months.map((month) => renderMonthCells(month, report));
  return markup`<h2>Month by month <small>average in mmHg (readings)</small></h2>${table('figures', headings, rows)}`;
}
