import { pressureText } from '@health/domain/doctor/wording';
import { groupBy } from '@health/domain/lists';
import { cuffFlagLabels, dayTaken, momentTaken } from '@health/domain/readings/measurement';
import type { Reading } from '@health/domain/readings/reading';
import type { Sitting } from '@health/domain/readings/sitting';
import { type Content, headRow, markup, type Markup, row } from './markup';
import type { PressureMonth } from './pressureMonths';
import { noteText, pulseText, sourceText } from './readingWords';
import type { Report } from './report';

function renderFlagsAndNotes(readings: readonly Reading[], report: Report): Content[] {
  return readings.map((reading) => {
    const flags = reading.flags?.map((flag) => cuffFlagLabels[flag]).join(', ');
    const note = noteText(reading, report);
    if (!flags && !note) return undefined;
    const prefix = readings.length > 1 && `${pressureText(reading.values, report.formats)}: `;
    return markup`<div>${prefix}${flags && markup`<b>${flags}.</b> `}${note}</div>`;
  });
}

/** A comma-separated list that wraps only between items. */
const renderInlineList = (items: readonly string[]): Markup[] =>
  items.map((item, index) => markup`<span class="nowrap">${item}${index < items.length - 1 && ','}</span> `);

function renderSittingCells(sitting: Sitting, report: Report): Content[] {
  const { formats } = report;
  const { readings } = sitting;
  const readingTexts = readings.map(
    ({ values }) =>
      pressureText(values, formats) + (values.pulse === undefined ? '' : ` (${pulseText(values, formats)})`),
  );
  return [
    sitting.dateOnly ? '–' : formats.time(momentTaken(sitting)),
    markup`<b>${pressureText(sitting.values, formats)}</b>`,
    renderInlineList(readingTexts),
    renderInlineList([...new Set(readings.map((reading) => sourceText(reading, report)))]),
    renderFlagsAndNotes(readings, report),
  ];
}

/**
 * One table per month, with one row per sitting. The table header identifies the patient,
 * so that a page can be matched to them if it is separated from the first.
 */
export function renderMonthLog({ firstDay, sittings }: PressureMonth, report: Report): Markup {
  const { formats, choices, birthDate } = report;
  const patient = [choices.name, `Born ${formats.day(birthDate)}`].filter(Boolean).join(' · ');
  const lastHeading = choices.notes ? 'Cuff flags and notes' : 'Cuff flags';
  const dayGroups = [...groupBy(sittings, dayTaken)].map(([day, daySittings]) => {
    const date = formats.day(day, 'weekdayDayMonth');
    const rows = daySittings.map((sitting, index) =>
      row([index === 0 && date, ...renderSittingCells(sitting, report)]),
    );
    return markup`<tbody>${rows}</tbody>`;
  });
  return markup`<table class="log">
<colgroup><col class="date"><col class="time"><col class="mean"><col class="readings"><col class="source"><col></colgroup>
<thead><tr class="title"><td colspan="2">${formats.day(firstDay, 'monthYear')}</td><td colspan="4">${patient}</td></tr>
${headRow(['Date', 'Time', 'Average', 'Readings (pulse)', 'Source', lastHeading])}</thead>${dayGroups}</table>`;
}
