import { daysOfHomeWeek } from '@health/domain/doctor/homeWeek';
import { partsOfDay } from '@health/domain/doctor/partOfDay';
import { type Average, homeThresholdsFor, reaches } from '@health/domain/doctor/pressureAverage';
import type { FilledSlot, WeekProgress, WeekResult } from '@health/domain/doctor/weekProgress';
import { counted, describeShortfall, partLabels, pressureText } from '@health/domain/doctor/wording';
import { daysIn } from '@health/domain/time/localDay';
import { type Content, markup, type Markup, table } from './markup';
import { formatAverageWithCount } from './readingWords';
import type { Report } from './report';

function resultBox(result: WeekResult, { person, formats }: Report): Markup {
  const cell = (label: string, average: Average | undefined): Markup =>
    markup`<div><p>${label}</p> <p class="average">${average ? pressureText(average.values, formats) : '–'}</p> <p class="fine">${counted(average?.count ?? 0, 'reading', formats)}</p></div>`;
  const verdicts = homeThresholdsFor(person).map(
    (threshold) =>
      markup`<p><b>${reaches(result.overall.values, threshold) ? 'At or above' : 'Below'} ${pressureText(threshold, formats)}</b></p>
<p class="fine">home threshold in ${threshold.usedIn}</p>`,
  );
  return markup`<div class="week">${cell('Overall', result.overall)}
${partsOfDay.map((part) => cell(partLabels[part], result[part]))}
${verdicts.length > 0 && markup`<div>${verdicts}</div>`}</div>`;
}

function renderWeekReadings({ week, slots }: WeekProgress, { formats }: Report): Markup {
  const days = daysIn(daysOfHomeWeek(week)).map(
    (day, i) => `${formats.day(day, 'dayMonth')}${i === 0 ? ' (day 1)' : ''}`,
  );
  const renderSlot = ({ readings }: FilledSlot): Content =>
    readings.length > 0
      ? readings.map(({ values }) => markup`<div>${pressureText(values, formats)}</div>`)
      : '–';
  const rows = partsOfDay.map((part) => [
    partLabels[part],
    ...slots.filter((slot) => slot.part === part).map(renderSlot),
  ]);
  return table('figures days', ['Readings', ...days], rows);
}

/** `withReadings` adds the week's readings as a grid, which makes page one complete on its own. */
export function renderLatestWeek(report: Report, { withReadings }: { withReadings: boolean }): Content {
  const { formats } = report;
  const [latest] = report.homeWeeks;
  if (!latest) return undefined;
  return markup`<section class="whole">
<h2>Home week, ${formats.dayRange(daysOfHomeWeek(latest.week))} <small>mmHg; two readings each morning and evening, day 1 left out</small></h2>
${latest.result ? resultBox(latest.result, report) : markup`<p><b>Too few readings.</b> ${describeShortfall(latest, formats)}</p>`}
${withReadings && renderWeekReadings(latest, report)}</section>`;
}

export function renderEarlierWeeks({ homeWeeks, formats }: Report): Content {
  const toRow = ({ week, result }: WeekProgress): Content[] => [
    formats.dayRange(daysOfHomeWeek(week)),
    result ? formatAverageWithCount(result.overall, formats) : 'Too few readings',
    ...partsOfDay.map((part) => formatAverageWithCount(result?.[part], formats)),
  ];
  return (
    homeWeeks.length > 1 &&
    markup`<h2>Earlier home weeks <small>mmHg (readings), day 1 left out</small></h2>
${table('figures', ['Week', 'Overall', partLabels.morning, partLabels.evening], homeWeeks.slice(1).map(toRow))}`
  );
}
