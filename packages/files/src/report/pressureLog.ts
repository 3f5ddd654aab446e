import { rangeOfReport } from '@health/domain/doctor/reportForm';
import { pressureText } from '@health/domain/doctor/wording';
import { groupBy, slicesOf } from '@health/domain/lists';
import { cuffFlagLabels, dayTaken, momentTaken } from '@health/domain/readings/measurement';
import type { Reading } from '@health/domain/readings/reading';
import type { Sitting } from '@health/domain/readings/sitting';
import { type Content, headRow, markup, type Markup, row } from './markup';
import { noteText, pulseText, sourceText } from './readingWords';
import type { Report } from './report';

const headings = ['Date', 'Time', 'Average', 'Readings (pulse)', 'Source', 'Cuff flags and notes'];
const READINGS_PER_LINE = 2;
const LINE_BREAK = markup`<br>`;

function remarks(readings: readonly Reading[], report: Report): Content[] {
  return readings.map((reading) => {
    const flags = reading.flags?.map((flag) => cuffFlagLabels[flag]).join(', ');
    const note = noteText(reading, report);
    if (!flags && !note) return undefined;
    const which = readings.length > 1 && `${pressureText(reading.values, report.formats)}: `;
    return markup`<div>${which}${flags && markup`<b>${flags}.</b> `}${note}</div>`;
  });
}

function cellsOf(sitting: Sitting, report: Report): Content[] {
  const { formats } = report;
  const { readings } = sitting;
  const each = readings.map(
    ({ values }) =>
      pressureText(values, formats) + (values.pulse === undefined ? '' : ` (${pulseText(values, formats)})`),
  );
  return [
    sitting.dateOnly ? '–' : formats.time(momentTaken(sitting)),
    markup`<b>${pressureText(sitting.values, formats)}</b>`,
    slicesOf(each, READINGS_PER_LINE).map((line, i) => [i > 0 && LINE_BREAK, line.join(', ')]),
    [...new Set(readings.map((reading) => sourceText(reading, report)))].map((source, i) => [
      i > 0 && LINE_BREAK,
      source,
    ]),
    remarks(readings, report),
  ];
}

/** A row for each sitting. Its heading repeats on every page and says whose it is, in case pages come apart. */
export function pressureLog(report: Report, sittings: readonly Sitting[]): Markup {
  const { formats, choices, birthDate } = report;
  const whose = [choices.name, `Born ${formats.day(birthDate)}`, formats.dayRange(rangeOfReport(choices))];
  const days = [...groupBy(sittings, dayTaken)].map(([day, ofDay]) => {
    const date = `${formats.day(day, 'weekday')} ${formats.day(day)}`;
    return markup`<tbody>${ofDay.map((sitting, i) => row([i === 0 && date, ...cellsOf(sitting, report)]))}</tbody>`;
  });
  return markup`<h2>Readings <small>mmHg; local time where each was taken; readings minutes apart share a row</small></h2>
<table class="log"><thead><tr><td class="running" colspan="${headings.length}">${whose.filter(Boolean).join(' · ')}</td></tr>
${headRow(choices.notes ? headings : [...headings.slice(0, -1), 'Cuff flags'])}</thead>${days}</table>`;
}
