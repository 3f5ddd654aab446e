import type { Person } from '../profile/person';

/** Where zones 1 to 5 begin, in percent of the maximum heart rate. */
export const zoneFloorsPct = [50, 60, 70, 80, 90] as const;

export const maxHrOf = ({ ageYears, ownMaxHr }: Pick<Person, 'ageYears' | 'ownMaxHr'>): number =>
  ownMaxHr ?? 220 - ageYears;

/** Zone 1 to 5, or 0 below zone 1. Multiplied out, because 126 / 180 must be exactly 70%. */
export const zoneOf = (bpm: number, maxHr: number): number =>
  zoneFloorsPct.filter((floorPct) => bpm * 100 >= floorPct * maxHr).length;
