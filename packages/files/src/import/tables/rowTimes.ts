import { fail, type Result, succeed } from '@health/domain/result';
import { DAY_MS, SECOND_MS } from '@health/domain/time/durations';
import type { WallTime } from '@health/domain/time/moment';
import { type Cells, quoted } from '../cells/figureReader';
import { isLikely, placeTime, UNLIKELY_DATE } from '../cells/placeTime';
import {
  type DateOrder,
  dateOrders,
  parseTimeOfDay,
  parseWrittenTime,
  type WrittenTime,
} from '../cells/writtenTime';
import { zoneNamed } from '../cells/zones';
import type { RowSetting } from '../records/recordsOfRow';
import type { ReadContext } from '../report';
import { withRole } from './columns';
import type { Layout } from './layout';
import type { Survey } from './survey';

export type RowTimes = Pick<RowSetting, 'start' | 'end' | 'day'>;

type Written = WrittenTime & { text: string };

function orderInHeading(heading = ''): DateOrder | undefined {
  if (/\b(dd|tt|jj)\W?mm/i.test(heading)) return 'DMY';
  return /(^|[ ([])mm\W?dd/i.test(heading) ? 'MDY' : undefined;
}

/** Gives a function that places each row of one table in time. It must see the rows in order. */
export function timeReader(
  { columns, habit, ask }: Layout,
  { provenOrders }: Survey,
  { homeZone, now, report }: ReadContext,
): (cells: Cells) => Result<RowTimes, string> {
  const whenColumns = withRole(columns, 'start', 'date', 'time');
  const oneColumn = whenColumns.length === 1;
  const statedOrder = habit.dateOrder ?? orderInHeading(withRole(columns, 'date')[0]?.heading);
  let dateAbove: Written | undefined;

  function midnightOf({ day, dotted, text }: Written): WallTime | undefined {
    if (!day || day.DMY === day.MDY) return day?.DMY;
    const [proven, contrary] = provenOrders;
    const known = contrary ? undefined : (proven ?? statedOrder ?? (dotted ? 'DMY' : undefined));
    return day[known ?? ask('dateOrder', text, dateOrders)];
  }

  function clockOf({ clockMs, offsetMin, text }: Written): WrittenTime {
    if (habit.lastSecondIsNoTime && clockMs === DAY_MS - SECOND_MS) return {};
    const doubtful = habit.doubtfulClock && !habit.value && clockMs !== undefined && offsetMin === undefined;
    return { clockMs, offsetMin: doubtful && ask('clock', text, ['local', 'utc']) === 'utc' ? 0 : offsetMin };
  }

  return (cells) => {
    const written: Written[] = [];
    for (const role of ['start', 'date', 'time'] as const) {
      const text = cells[role]?.text;
      if (text === undefined) continue;
      const isTime = role === 'time' && !oneColumn;
      const time = isTime ? parseTimeOfDay(text) : parseWrittenTime(text);
      if (time) written.push({ ...time, text });
      // A word such as "morning" leaves the date standing alone.
      else if (!isTime || /\d/.test(text))
        return fail(`${quoted(text)} is not a ${isTime ? 'time' : 'date'}`);
    }
    // Garmin gives each date a row of its own, above that day's times.
    const date = written.find(({ day }) => day) ?? (oneColumn && written.length > 0 ? dateAbove : undefined);
    if (!date) return fail('No date');
    dateAbove = { ...date, clockMs: undefined };
    const midnight = midnightOf(date);
    if (midnight === undefined) return fail(`${quoted(date.text)} has its day and month the other way round`);

    const zone = cells.zone ? zoneNamed(cells.zone.text) : homeZone;
    if (!zone) return fail(`${quoted(cells.zone?.text ?? '')} is not a time zone`);
    const timed = written.find(({ clockMs }) => clockMs) ?? written.find(({ clockMs }) => clockMs === 0);
    const clock = timed ? clockOf(timed) : {};
    const start = placeTime(midnight, clock, zone);
    if (!isLikely(start.at, now)) return fail(UNLIKELY_DATE);
    report.usedHomeZone ||= !cells.zone && !start.dateOnly && !clock.offsetMin;

    const ending = cells.end && { ...parseWrittenTime(cells.end.text), text: cells.end.text };
    const lastMidnight = ending?.clockMs === undefined || start.dateOnly ? undefined : midnightOf(ending);
    const end =
      ending && lastMidnight !== undefined ? placeTime(lastMidnight, clockOf(ending), zone) : undefined;
    return succeed({ start, end, day: clock.clockMs === 0 ? placeTime(midnight, {}, zone) : start });
  };
}
