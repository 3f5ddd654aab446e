// How often the app would ever show a link between one person's habits and a stranger's nights.
// Usage: npx tsx dev/insights/falseLinks.ts FOLDER, with one CSV of days for each person in the folder.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { sum } from '@health/domain/lists';
import { periodAround } from '@health/domain/time/calendar';
import { addDays, daysIn } from '@health/domain/time/localDay';
import { parse } from 'papaparse';
import { linksOn, type ReplayedDay, toRollups } from './replayedDays';

type Row = { date: string } & Partial<
  Record<'steps' | 'active_min' | 'asleep_min' | 'in_bed_min' | 'resting_hr', number | null>
>;

const A_MONDAY = '2024-01-01';
const LONGEST_DAYS = 140;
const LEAST_OWN_DAYS = 21;
const LEAST_PAIRED_DAYS = 14;
const STRANGERS_EACH = 15;

/** A person's days from a Monday, so that two people's weekdays line up. */
function readPerson(path: string): (Row | undefined)[][] {
  const rows = parse<Row>(readFileSync(path, 'utf8'), { header: true, dynamicTyping: true }).data;
  const complete = rows.filter((row) => row.steps && row.asleep_min);
  if (!complete[0] || complete.length < LEAST_OWN_DAYS) return [];
  const { from } = periodAround(complete[0].date, 'week');
  const days = daysIn({ from, until: addDays(from, LONGEST_DAYS) });
  return [days.map((day) => rows.find(({ date }) => date === day))];
}

function mismatched(habits: (Row | undefined)[], nights: (Row | undefined)[]): ReplayedDay[] {
  const days = habits.map((habit, i) => ({
    date: addDays(A_MONDAY, i),
    steps: habit?.steps,
    activeMin: habit?.active_min,
    asleepMin: nights[i]?.asleep_min,
    inBedMin: nights[i]?.in_bed_min,
    restingHr: nights[i]?.resting_hr,
  }));
  return days.slice(0, days.map((day) => Boolean(day.steps && day.asleepMin)).lastIndexOf(true) + 1);
}

/** Sleep and resting rate come from one person, so a link between those two may be real. */
function countDaysWithFalseLink(days: readonly ReplayedDay[]): number {
  const rollups = toRollups(days);
  return days.filter(({ date }) =>
    linksOn(addDays(date, 1), rollups).some(({ habit }) => habit !== 'asleepMin'),
  ).length;
}

function measure(folder: string): object {
  const people = readdirSync(folder)
    .filter((name) => name.endsWith('.csv'))
    .sort()
    .flatMap((name) => readPerson(join(folder, name)));
  const histories = people
    .flatMap((habits, i) =>
      [...people.slice(i + 1), ...people.slice(0, i)]
        .slice(0, STRANGERS_EACH)
        .map((nights) => mismatched(habits, nights)),
    )
    .filter(
      (days) => days.filter((day, i) => day.asleepMin && days[i - 1]?.steps).length >= LEAST_PAIRED_DAYS,
    );
  const falseDays = histories.map(countDaysWithFalseLink);
  const dayCount = sum(histories.map(({ length }) => length));
  return {
    people: people.length,
    histories: histories.length,
    meanDays: dayCount / histories.length,
    everShowLinkPct: (100 * falseDays.filter(Boolean).length) / histories.length,
    daysWithLinkPct: (100 * sum(falseDays)) / dayCount,
  };
}

const [, , folder] = process.argv;
if (folder) {
  console.log(JSON.stringify(measure(folder), null, 2));
} else {
  console.error(
    'Name a folder of CSV files with date, steps, active_min, asleep_min, in_bed_min, resting_hr.',
  );
  process.exitCode = 1;
}
