import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@health/domain/time/durations';
import type { WallTime } from '@health/domain/time/moment';
import { foldText } from '../vocabulary/spelling';
import { parseMonthName } from '../vocabulary/words';

export const dateOrders = ['DMY', 'MDY'] as const;

export type DateOrder = (typeof dateOrders)[number];

/** The date and time components that are present in a cell. */
export interface DateTimeParts {
  /** Midnight of the date in each `DateOrder`, or undefined where that order is invalid. */
  day?: Record<DateOrder, WallTime | undefined>;
  /** True for a date such as 03.02.2025, a format that is conventionally day first. */
  dotted?: boolean;
  clockMs?: number;
  offsetMin?: number;
}

const CLOCK =
  /(\d{1,2})[:h時时](\d{1,2})(?:[:分](?:(\d{1,2})(?:[.,]\d+)?)?)?\s*(?:([ap])\.? ?m\b\.?)?\s*(z\b|(?:utc|gmt)?[+-]\d\d?(?::?\d\d)?(?![\d./-])|utc|gmt)?/;
const LEADING_MERIDIEM = /\b([ap]m) (\d\d?:[\d:]+)$/;
const BASIC_ISO_TIME = /^(\d{4})(\d\d)(\d\d)t(\d\d)(\d\d)(\d\d)/;
const OFFSET = /^(?:z|utc|gmt|(?:utc|gmt)? ?([+-])(\d\d?)(?::?(\d\d))?)$/i;
const SPREADSHEET_DAY_ZERO = Date.UTC(1899, 11, 30);
const MAX_LENGTH = 80;

export function parseOffset(text: string): number | undefined {
  const match = OFFSET.exec(text);
  if (!match) return undefined;
  const minutes = Number(match[2] ?? 0) * 60 + Number(match[3] ?? 0);
  if (minutes > 14 * 60) return undefined;
  return match[1] === '-' ? 0 - minutes : minutes;
}

function getMidnight(yearText: string, month: number, day: number): WallTime | undefined {
  if (yearText.length !== 2 && yearText.length !== 4) return undefined;
  const century = Number(yearText) < 70 ? 2000 : 1900;
  const time = Date.UTC(Number(yearText) + (yearText.length === 2 ? century : 0), month - 1, day);
  return month >= 1 && month <= 12 && new Date(time).getUTCDate() === day ? time : undefined;
}

const createUnambiguousDate = (day: WallTime | undefined): DateTimeParts | undefined =>
  day === undefined ? undefined : { day: { DMY: day, MDY: day } };

function parseDate(text: string): DateTimeParts | undefined {
  const [first, second, third, ...extraNumbers] = text.match(/\d+/g) ?? [];
  if (!first || !second || extraNumbers.length > 0) return undefined;
  const yearFirst = first.length === 4 || /^\d\d[年년]/.test(text);
  if (!third) {
    // Uses the last match, because "mar" also abbreviates Tuesday in Spanish.
    const month = text
      .match(/[a-zıа-я]+/g)
      ?.map(parseMonthName)
      .filter(Boolean)
      .at(-1);
    return createUnambiguousDate(
      month && getMidnight(yearFirst ? first : second, month, Number(yearFirst ? second : first)),
    );
  }
  if (yearFirst) return createUnambiguousDate(getMidnight(first, Number(second), Number(third)));
  const day = {
    DMY: getMidnight(third, Number(second), Number(first)),
    MDY: getMidnight(third, Number(first), Number(second)),
  };
  return (day.DMY ?? day.MDY) === undefined ? undefined : { day, dotted: /\d\. ?\d+\./.test(text) };
}

function splitWallTime(time: WallTime, offsetMin?: number): DateTimeParts {
  const clockMs = time % DAY_MS;
  return { ...createUnambiguousDate(time - clockMs), clockMs: clockMs - (clockMs % SECOND_MS), offsetMin };
}

/** Selects the format by digit count: a spreadsheet serial day, 20240131, or Unix seconds or milliseconds. */
function parseNumericTime(whole: string, fraction: string | undefined): DateTimeParts | undefined {
  const count = Number(`${whole}.${fraction ?? 0}`);
  const serialMs = Math.round((count * DAY_MS) / SECOND_MS) * SECOND_MS;
  if (count < 1) return { clockMs: Math.min(serialMs, DAY_MS - SECOND_MS) };
  if (whole.length === 5)
    return (fraction ? splitWallTime : createUnambiguousDate)(SPREADSHEET_DAY_ZERO + serialMs);
  if (whole.length === 8) return parseDate(whole.replace(/(....)(..)/, '$1-$2-'));
  if (whole.length === 9 || whole.length === 10) return splitWallTime(Number(whole) * SECOND_MS, 0);
  if (/^20(\d{10}|\d{12})$/.test(whole))
    return parseDateTime(whole.padEnd(14, '0').replace(/(....)(..)(..)(..)(..)/, '$1-$2-$3 $4:$5:'));
  return whole.length === 12 || whole.length === 13 ? splitWallTime(Number(whole), 0) : undefined;
}

/** Truncates fractional seconds, since rounding could change the day. */
export function parseDateTime(cell: string): DateTimeParts | undefined {
  if (cell.length > MAX_LENGTH) return undefined;
  let text = foldText(cell).replace(LEADING_MERIDIEM, '$2 $1').replace(BASIC_ISO_TIME, '$1-$2-$3 $4:$5:$6');
  const [, whole, fraction] = /^(\d+)(?:[.,](\d+))?$/.exec(text) ?? [];
  if (whole) return parseNumericTime(whole, fraction);
  if (!text.includes(':'))
    text = text
      .replace(
        /(\d{4}.*\s\d\d?)\.(\d\d)(?:\.(\d\d))?(?= ?[ap]m$|$)/,
        (_, ...[start, min, s = '0']: string[]) => [start, min, s].join(':'),
      )
      .replace(/(^|\s)(\d\d?)(?= ?[ap]m$)/, '$1$2:00');

  const clock = CLOCK.exec(text);
  if (!clock) return parseDate(text);
  const [clockText, hours, minutes, seconds = 0, meridiem, zone] = clock;
  const rest = text.replace(clockText, ' ');
  const afternoon = meridiem === 'p' || /午後|下午|晚上|오후/.test(rest);
  const twelveHour = afternoon || meridiem === 'a' || /午前|上午|오전/.test(rest);
  const hour =
    twelveHour && Number(hours) <= 12 ? (Number(hours) % 12) + (afternoon ? 12 : 0) : Number(hours);
  const date = /\d/.test(rest) ? parseDate(rest) : {};
  const offsetMin = zone ? parseOffset(zone) : undefined;
  if (!date || hour > 23 || Number(minutes) > 59 || Number(seconds) > 59) return undefined;
  if (zone && offsetMin === undefined) return undefined;
  const clockMs = hour * HOUR_MS + Number(minutes) * MINUTE_MS + Number(seconds) * SECOND_MS;
  return { day: date.day, dotted: date.dotted, clockMs, offsetMin };
}

/** Also accepts 7.30 and 0730, which are unambiguous in a table with a separate date column. */
export const parseTimeOfDay = (cell: string): DateTimeParts | undefined =>
  parseDateTime(
    cell
      .replace(/^(\d\d|[1-9])[.,]?(\d\d)(?= ?[a-z]*$)/i, '$1:$2')
      .replace(/^(\d\d?)\.(\d\d)\.(\d\d)$/, '$1:$2:$3'),
  );

/** False for a bare number: 11204 is a serial date only in a date column. */
export const isDateText = (cell: string): boolean =>
  !/^\d*[.,]?\d*$/.test(cell) && parseDateTime(cell)?.day !== undefined;
