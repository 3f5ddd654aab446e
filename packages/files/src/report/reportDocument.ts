import { homeThresholdsFor } from '@health/domain/doctor/pressureAverage';
import { rangeOfReport } from '@health/domain/doctor/reportForm';
import { describeHours, pressureText } from '@health/domain/doctor/wording';
import { groupIntoSittings } from '@health/domain/readings/sitting';
import { earlierWeeksSection, homeWeekSection } from './homeWeekSection';
import { type Content, markup, type Markup } from './markup';
import { otherReadingsSection } from './otherReadings';
import { pressureLog } from './pressureLog';
import { averagesSection, chartSection, markersSection } from './pressureOverview';
import type { Report, ReportDocument } from './report';
import { reportStyle } from './reportStyle';

/** With no more markers and earlier weeks than this, page one has room to spare on either paper. */
const MOST_EXTRA_ROWS = 1;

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

function pressurePages(report: Report): Content {
  const sittings = groupIntoSittings(report.pressures);
  if (sittings.length === 0)
    return [
      markup`<h2>Averages</h2><p>No blood pressure was recorded in this period.</p>`,
      markersSection(report),
      method(report),
    ];
  const roomy = report.markers.length + report.homeWeeks.slice(1).length <= MOST_EXTRA_ROWS;
  return [
    homeWeekSection(report, roomy),
    averagesSection(report, sittings),
    chartSection(report, sittings),
    markersSection(report),
    earlierWeeksSection(report),
    method(report),
    // After a page one that has spilled over, a forced break would leave a page nearly empty.
    markup`<section class="${roomy && 'new-page'}">${pressureLog(report, sittings)}</section>`,
  ];
}

/** Averages and a chart on page one, then every reading. */
export function reportDocument(report: Report): ReportDocument {
  const { firstDay, lastDay, paper, weight, temperature } = report.choices;
  const fileName = `Blood pressure ${firstDay} to ${lastDay}`;
  const page = markup`<!doctype html>
<html lang="en"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${fileName}</title>${reportStyle(paper)}</head>
<body>${header(report)}<main>${pressurePages(report)}
${weight && otherReadingsSection('weight', report.weights, report)}
${temperature && otherReadingsSection('tempC', report.temperatures, report)}</main></body></html>`;
  return { html: page.source, paper, fileName };
}
