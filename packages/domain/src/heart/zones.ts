import type { Person } from '../profile/person';

/** Where zones 1 to 5 begin, in percent of the maximum heart rate. */
export const zoneFloorsPct = [50, 60, 70, 80, 90] as const;

export const maxHrOf = ({ ageYears, ownMaxHr }: Pick<Person, 'ageYears' | 'ownMaxHr'>): number =>
  ownMaxHr ?? 220 - ageYears;

/** Zone 1 to 5, or 0 below zone 1. Multiplied out, because 126 / 180 must be exactly 70%. */
export const zoneOf = (bpm: number, maxHr: number): number =>
  zoneFloorsPct.filter((floorPct) => bpm * 100 >= floorPct * maxHr).length;

export interface ZoneRange {
  zone: number;
  minPct: number;
  maxPct: number;
  /** Inclusive bounds of the whole rates that `zoneOf` assigns to the zone. */
  minBpm: number;
  maxBpm: number;
}

/** Zone 5 is listed up to `maxHr`, although higher rates belong to it too. */
export function listZoneRanges(maxHr: number): ZoneRange[] {
  const getFirstBpm = (floorPct: number): number => Math.ceil((floorPct * maxHr) / 100);
  return zoneFloorsPct.map((minPct, index) => {
    const nextPct = zoneFloorsPct[index + 1];
    return {
      zone: index + 1,
      minPct,
      maxPct: nextPct ?? 100,
      minBpm: getFirstBpm(minPct),
      maxBpm: nextPct === undefined ? maxHr : getFirstBpm(nextPct) - 1,
    };
  });
}
