import { ascending, quantile } from '../quantile';
import { metresPerDegree } from './geometry';
import type { Track, TrackPoint } from './track';

interface Point {
  x: number;
  y: number;
}

/** A track fitted to a box with north up, at one scale in both directions. */
export interface RouteDrawing {
  /** In the order travelled. `band` runs from 0, the slowest, to `PACE_BANDS - 1`. */
  lines: { band: number; points: Point[] }[];
  pointsPerMetre: number;
  slowMps: number;
  fastMps: number;
}

const PACE_BANDS = 5;
const MOST_POINTS = 600;
// Pace is taken over this many points either side.
const PACE_REACH = 3;
// An even pace should look even, not spread over every colour.
const LEAST_SPREAD = 0.1;

function withSpeeds(stretch: readonly TrackPoint[], stride: number): (TrackPoint & { mps: number })[] {
  const kept = stretch.filter((_, i) => i % stride === 0 || i === stretch.length - 1);
  return kept.map((point, i) => {
    const from = kept[Math.max(0, i - PACE_REACH)] ?? point;
    const to = kept[Math.min(kept.length - 1, i + PACE_REACH)] ?? point;
    return { ...point, mps: (to.distanceM - from.distanceM) / Math.max(1, to.movingS - from.movingS) };
  });
}

function extentOf(values: number[]): { middle: number; size: number } {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  return { middle: (least + most) / 2, size: most - least };
}

export function drawRoute(track: Track, width: number, height: number): RouteDrawing {
  const stride = Math.ceil(track.stretches.flat().length / MOST_POINTS);
  const stretches = track.stretches.map((stretch) => withSpeeds(stretch, stride));
  const all = stretches.flat();

  const lats = extentOf(all.map(({ lat }) => lat));
  const lons = extentOf(all.map(({ lon }) => lon));
  const { north, east } = metresPerDegree(lats.middle);
  const pointsPerMetre = Math.min(
    width / Math.max(1, lons.size * east),
    height / Math.max(1, lats.size * north),
  );
  const place = ({ lat, lon }: TrackPoint): Point => ({
    x: width / 2 + (lon - lons.middle) * east * pointsPerMetre,
    y: height / 2 - (lat - lats.middle) * north * pointsPerMetre,
  });

  const speeds = ascending(all.map(({ mps }) => mps));
  const slowMps = Math.min(quantile(speeds, 0.05), quantile(speeds, 0.5) * (1 - LEAST_SPREAD));
  const fastMps = Math.max(quantile(speeds, 0.95), quantile(speeds, 0.5) * (1 + LEAST_SPREAD));
  const bandOf = (mps: number): number =>
    Math.max(
      0,
      Math.min(PACE_BANDS - 1, Math.floor((PACE_BANDS * (mps - slowMps)) / (fastMps - slowMps || 1))),
    );

  const lines: RouteDrawing['lines'] = [];
  for (const stretch of stretches) {
    stretch.forEach((point, i) => {
      const [before, line, band] = [stretch[i - 1], lines.at(-1), bandOf(point.mps)];
      if (i > 1 && line?.band === band) line.points.push(place(point));
      else if (before) lines.push({ band, points: [place(before), place(point)] });
    });
  }
  return { lines, pointsPerMetre, slowMps, fastMps };
}

/** The longest length of 1, 2 or 5 times a power of ten that fits, for a scale bar. */
export function roundLengthWithin(most: number): number {
  const power = 10 ** Math.floor(Math.log10(most));
  return Number((power * ([5, 2].find((step) => step * power <= most) ?? 1)).toPrecision(1));
}
