import { homeThresholdsFor } from '@health/domain/doctor/pressureAverage';
import { rangeOfReport } from '@health/domain/doctor/reportForm';
import { describeHours, pressureText } from '@health/domain/doctor/wording';
import { slicesOf } from '@health/domain/lists';
import type { Reading } from '@health/domain/readings/reading';
import { groupIntoSittings } from '@health/domain/readings/sitting';
import { renderEarlierWeeks, renderLatestWeek } from './homeWeekSection';
import { type Content, markup, type Markup } from './markup';
import { type OtherMetric, renderMetricSummary, renderReadingList } from './otherReadings';
import { renderMonthLog } from './pressureLog';
import { groupByMonth, hasMonthlyAverages, renderMonthlyAverages } from './pressureMonths';
import { chartSection, markersSection, renderAverages } from './pressureOverview';
import type { ProgressCallback, Report, ReportDocument } from './report';
import { renderStylesheet } from './reportStyle';

/** With at most this many marker and earlier-week rows, the summary fits on one page of either paper size. */
const MAX_EXTRA_SUMMARY_ROWS = 1;
/** A multiple of the list's three columns, so that consecutive lists leave no gap. */
const READINGS_PER_LIST = 300;

/** A part of the document that is rendered in one synchronous step. */
type SectionRenderer = () => Content;

function header({ choices, birthDate, person, formats }: Report): Markup {
  const facts = [`Born ${formats.day(birthDate)}`, `age ${person.ageYears}`, person.sex];
  return markup`<header><div><h1>Home blood pressure report</h1><p class="lead">${formats.dayRange(rangeOfReport(choices))}</p></div>
<div class="patient"><p class="lead">${choices.name ? markup`<b>${choices.name}</b>` : markup`Name <span class="blank"></span>`}</p>
<p>${facts.join(', ')}${person.pregnant && markup`, <b>pregnant</b>`}</p></div></header>`;
}

function method({ person, today, formats }: Report): Markup {
  const thresholds = homeThresholdsFor(person).map(
    (threshold) => `${pressureText(threshold, formats)} in ${threshold.usedIn} (${threshold.source})`,
  );
  return markup`<p class="method fine whole">Mornings are sittings begun ${describeHours('morning', formats)}; evenings are ${describeHours('evening', formats)}.
${thresholds.length > 0 && `Home thresholds apply to averages, and either number is enough: ${thresholds.join(' and ')}.`}
Self-measured; this report informs and does not diagnose. Made with Connected Health Tracker on ${formats.day(today)}.</p>`;
}

function listPressureSections(report: Report): SectionRenderer[] {
  const sittings = groupIntoSittings(report.pressures);
  if (sittings.length === 0)
    return [
      () => markup`<h2>Averages</h2><p>No blood pressure was recorded in this period.</p>`,
      () => [markersSection(report), method(report)],
    ];

  const months = groupByMonth(sittings);
  const extraRowCount = report.markers.length + report.homeWeeks.slice(1).length;
  const fitsOnePage = extraRowCount <= MAX_EXTRA_SUMMARY_ROWS && !hasMonthlyAverages(months);
  const summarySections: SectionRenderer[] = [
    () => renderLatestWeek(report, { withReadings: fitsOnePage }),
    () => renderAverages(report, sittings),
    () => chartSection(report, sittings),
    () => [markersSection(report), renderEarlierWeeks(report), method(report)],
    () => hasMonthlyAverages(months) && renderMonthlyAverages(months, report),
  ];
  if (!report.choices.readings) return summarySections;

  // A forced break after a summary that overflows page one could leave a nearly empty page.
  const logHeading = markup`<h2 class="${fitsOnePage && 'new-page'}">Readings <small>mmHg; local time where each was taken; readings minutes apart share a row</small></h2>`;
  return [
    ...summarySections,
    () => logHeading,
    ...months.map((month) => () => renderMonthLog(month, report)),
  ];
}

function listMetricSections(
  metric: OtherMetric,
  readings: readonly Reading[],
  report: Report,
): SectionRenderer[] {
  const batches = report.choices.readings ? slicesOf(readings, READINGS_PER_LIST) : [];
  return [
    () => renderMetricSummary(metric, readings, report),
    ...batches.map((batch) => () => renderReadingList(metric, batch, report)),
  ];
}

/** Renders averages and a chart on page one, then the readings. Awaits `onProgress` before each section. */
export async function renderReportDocument(
  report: Report,
  onProgress: ProgressCallback,
): Promise<ReportDocument> {
  const { firstDay, lastDay, paper, weight, temperature } = report.choices;
  const renderers = [
    ...listPressureSections(report),
    ...(weight ? listMetricSections('weight', report.weights, report) : []),
    ...(temperature ? listMetricSections('tempC', report.temperatures, report) : []),
  ];
  const sections: Content[] = [];
  for (const renderSection of renderers) {
    await onProgress(sections.length / renderers.length);
    sections.push(renderSection());
  }

  const fileName = `Blood pressure ${firstDay} to ${lastDay}`;
  const page = markup`<!doctype html>
<html lang="en"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${fileName}</title>${renderStylesheet(paper)}</head>
<body>${header(report)}<main>${sections}</main></body></html>`;
  return { html: page.source, paper, fileName };
}
