import type { Link } from '@health/domain/insights/finding';
import { historyOf } from '@health/domain/insights/history';
import { findLinks } from '@health/domain/insights/links';
import { dayRollup, type Rollup } from '@health/domain/metrics/rollup';
import type { Person } from '@health/domain/profile/person';
import { sleepEfficiencyPct } from '@health/domain/sleep/sleepNight';
import type { LocalDay } from '@health/domain/time/localDay';

const fields = ['steps', 'activeMin', 'totalKcal', 'asleepMin', 'inBedMin', 'restingHr'] as const;

export type ReplayedDay = { date: LocalDay } & Partial<Record<(typeof fields)[number], number | null>>;

/** Someone for whom no kind of insight is switched off. */
export const eligibleAdult: Person = {
  ageYears: 40,
  sex: 'male',
  heightCm: 175,
  pregnant: false,
  type1Diabetes: false,
  sleepDisorder: false,
};

export const toRollups = (days: readonly ReplayedDay[]): Rollup[] =>
  days.flatMap((day) => [
    ...fields.flatMap((field) => dayRollup(field, day.date, [day[field] ?? []].flat())),
    ...dayRollup(
      'efficiencyPct',
      day.date,
      day.asleepMin && day.inBedMin ? [sleepEfficiencyPct(day.asleepMin, day.inBedMin)] : [],
    ),
  ]);

export const linksOn = (today: LocalDay, rollups: readonly Rollup[]): Link[] =>
  findLinks(historyOf({ today, person: eligibleAdult, rollups, pressures: [] }), today);
