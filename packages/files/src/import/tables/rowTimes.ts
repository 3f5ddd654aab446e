import { fail, type Result, succeed } from '@health/domain/result';
import type { Zone } from '@health/domain/time/clock';
import { DAY_MS, SECOND_MS } from '@health/domain/time/durations';
import type { Moment, WallTime } from '@health/domain/time/moment';
import {
  type DateOrder,
  dateOrders,
  parseOffset,
  parseTimeOfDay,
  parseDateTime,
  type DateTimeParts,
} from '../cells/dateTimeParts';
import { isPlausibleTime, resolveTime, IMPLAUSIBLE_DATE_MESSAGE } from '../cells/resolveTime';
import { type Cells, quoteText } from '../cells/valueReader';
import { findZone } from '../cells/zones';
import type { RowContext } from '../records/parseRow';
import type { ReadContext } from '../report';
import { foldText } from '../vocabulary/spelling';
import { readingLabelWords } from '../vocabulary/words';
import { type Column, filterByRole } from './columns';
import type { FileScan } from './fileScan';
import type { Layout } from './layout';

export type TimeReader = (cells: Cells) => Result<Pick<RowContext, 'start' | 'end' | 'day'>, string>;

type TimeRole = 'start' | 'date' | 'time' | 'end';
type ParsedCell = DateTimeParts & { text: string };

const SERIAL_DAY = /^\d{5}(?=\.\d+$|$)/;
const TWO_DIGIT_DATE = /^(\d\d)[/.-](?:0?\d|1[0-2])[/.-](\d\d?)(?!\d)/;
const MIN_BLANK_DATE_COUNT = 2;
const MIN_BLANK_DATE_SHARE = 0.25;

function parseHeadingDateOrder(heading = ''): DateOrder | undefined {
  if (/\b(dd|tt|jj)\W?mm/i.test(heading)) return 'DMY';
  return /(^|[ ([])mm\W?dd/i.test(heading) ? 'MDY' : undefined;
}

/** The offset that a heading such as `timestampGMT` or "Time (UTC+1)" states. */
const parseHeadingOffset = (heading: string): number | undefined =>
  parseOffset(/(?:utc|gmt)(?: ?[+-][\d:]+)?(?![a-z])/i.exec(heading)?.[0] ?? '');

/** True for a diary that writes each date once, beside the first of that day's times. */
function hasManyBlankDates(columns: readonly Column[]): boolean {
  const dateCount = filterByRole(columns, 'date')[0]?.examples.length ?? 0;
  const timeCount = filterByRole(columns, 'time')[0]?.examples.length ?? 0;
  return timeCount - dateCount >= Math.max(MIN_BLANK_DATE_COUNT, MIN_BLANK_DATE_SHARE * timeCount);
}

/** True for dates such as 24/02/20 and 24/02/21, whose last field varies more than their first. */
function mayBeYearFirst(dateTexts: readonly string[]): boolean {
  const matches = dateTexts.map((text) => TWO_DIGIT_DATE.exec(text)).filter((match) => match !== null);
  const firstFields = new Set(matches.map((match) => match[1]));
  const lastFields = new Set(matches.map((match) => match[2]));
  return firstFields.size < lastFields.size;
}

/** Returns the order that the dialect or the heading states. Asks the user if the year may come first. */
function getStatedOrder({ columns, dialect, askQuestion }: Layout): DateOrder | 'YMD' | undefined {
  const { heading, examples = [] } = filterByRole(columns, 'date')[0] ?? {};
  const order = dialect.dateOrder ?? parseHeadingDateOrder(heading);
  if (order || !mayBeYearFirst(examples)) return order;
  return askQuestion('dateOrder', examples[0] ?? '', ['YMD', ...dateOrders] as const);
}

/** The reader keeps the previous row's date, so it must be given the rows of one table in order. */
export function createTimeReader(
  layout: Layout,
  { provenOrders }: FileScan,
  { homeZone, now, report }: ReadContext,
): TimeReader {
  const { columns, dialect, serialDayOffset, askQuestion } = layout;
  const hasOneTimeColumn = filterByRole(columns, 'start', 'date', 'time').length === 1;
  const mayInheritDates = hasManyBlankDates(columns);
  const statedOrder = getStatedOrder(layout);
  const dayMonthOrder = statedOrder === 'YMD' ? undefined : statedOrder;
  const headingOffsets = new Map(columns.map(({ role, heading }) => [role, parseHeadingOffset(heading)]));
  let previousDate: ParsedCell | undefined;

  const isTimeOfDay = (role: TimeRole): boolean => role === 'time' && !hasOneTimeColumn;

  function parseCell(role: TimeRole, text: string): ParsedCell | undefined {
    const fullText = statedOrder === 'YMD' && role === 'date' ? text.replace(TWO_DIGIT_DATE, '20$&') : text;
    const rebasedText = fullText.replace(SERIAL_DAY, (day) => String(Number(day) + serialDayOffset));
    const time = isTimeOfDay(role) ? parseTimeOfDay(rebasedText) : parseDateTime(rebasedText);
    return time && { ...time, offsetMin: time.offsetMin ?? headingOffsets.get(role), text };
  }

  function getMidnight({ day, dotted, text }: ParsedCell): WallTime | undefined {
    if (!day || day.DMY === day.MDY) return day?.DMY;
    const [provenOrder, conflictingOrder] = provenOrders;
    const order = conflictingOrder
      ? undefined
      : (provenOrder ?? dayMonthOrder ?? (dotted ? 'DMY' : undefined));
    return day[order ?? askQuestion('dateOrder', text, dateOrders)];
  }

  function getClock({ clockMs, offsetMin, text }: ParsedCell): DateTimeParts {
    if (dialect.lastSecondIsNoTime && clockMs === DAY_MS - SECOND_MS) return {};
    const isAmbiguous = dialect.hasAmbiguousClock && !dialect.valueRole && offsetMin === undefined;
    return {
      clockMs,
      offsetMin: isAmbiguous && askQuestion('clock', text, ['local', 'utc']) === 'utc' ? 0 : offsetMin,
    };
  }

  function inheritsDate(cells: Cells, hasClock: boolean): boolean {
    // Garmin gives each date a row of its own, above that day's times.
    if (hasOneTimeColumn) return hasClock;
    const text = cells.time?.text ?? '';
    const namesTime = hasClock || readingLabelWords.has(foldText(text));
    return mayInheritDates && namesTime && askQuestion('blankDate', text, ['inherit', 'skip']) === 'inherit';
  }

  /** An end with no date is on the day of the start, and is dropped if that puts it before the start. */
  function readEnd(cell: ParsedCell, start: Moment, startMidnight: WallTime, zone: Zone): Moment | undefined {
    if (cell.clockMs === undefined) return undefined;
    const midnight = cell.day ? getMidnight(cell) : startMidnight;
    if (midnight === undefined) return undefined;
    const end = resolveTime(midnight, getClock(cell), zone);
    return cell.day || end.at >= start.at ? end : undefined;
  }

  return (cells) => {
    const parsedCells: ParsedCell[] = [];
    for (const role of ['start', 'date', 'time'] as const) {
      const text = cells[role]?.text;
      if (text === undefined) continue;
      const cell = parseCell(role, text);
      if (cell) parsedCells.push(cell);
      else if (!isTimeOfDay(role)) {
        previousDate = undefined;
        return fail(`${quoteText(text)} is not a date`);
      }
      // A word such as "morning" makes the row date-only.
      else if (/\d/.test(text)) return fail(`${quoteText(text)} is not a time`);
      if (cell?.day) previousDate = cell;
    }
    const hasDate = parsedCells.some(({ day }) => day) || inheritsDate(cells, parsedCells.length > 0);
    const date = hasDate ? (parsedCells.find(({ day }) => day) ?? previousDate) : undefined;
    if (!date) return fail('No date');
    const midnight = getMidnight(date);
    if (midnight === undefined)
      return fail(`${quoteText(date.text)} has its day and month the other way round`);

    const zone = cells.zone ? findZone(cells.zone.text) : homeZone;
    if (!zone) return fail(`${quoteText(cells.zone?.text ?? '')} is not a time zone`);
    const clockCell =
      parsedCells.find(({ clockMs }) => clockMs) ?? parsedCells.find(({ clockMs }) => clockMs === 0);
    const clock = clockCell ? getClock(clockCell) : {};
    const start = resolveTime(midnight, clock, zone);
    if (!isPlausibleTime(start.at, now)) return fail(IMPLAUSIBLE_DATE_MESSAGE);
    report.usedHomeZone ||= !cells.zone && !start.dateOnly && !clock.offsetMin;

    const endCell = cells.end && parseCell('end', cells.end.text);
    if (cells.end && !endCell) return fail(`${quoteText(cells.end.text)} is not an end time`);
    const end = endCell && !start.dateOnly ? readEnd(endCell, start, midnight, zone) : undefined;
    return succeed({ start, end, day: clock.clockMs === 0 ? resolveTime(midnight, {}, zone) : start });
  };
}
