import { diastolicRanges, type Ranges, systolicRanges } from './ranges';

const DEFAULT_BOUNDARY_MMHG = 100;

/** Both pressures share one axis, so each one's bands are clipped to contain no plotted value of the other. */
export function getPressureChartRanges(minSystolic: number, maxDiastolic: number): Ranges {
  const aboveDiastolic = maxDiastolic + 1;
  const systolicFrom = Math.max(Math.min(DEFAULT_BOUNDARY_MMHG, minSystolic), aboveDiastolic);
  const diastolicUntil = Math.min(systolicFrom, minSystolic);
  const bands = [
    ...systolicRanges.bands.map((band) => ({ ...band, from: Math.max(band.from, systolicFrom) })),
    ...diastolicRanges.bands.map((band) => ({ ...band, until: Math.min(band.until, diastolicUntil) })),
  ];
  return { bands: bands.filter(({ from, until }) => from < until), source: systolicRanges.source };
}
