import {
  activeSpansOf,
  activityLabels,
  type ActivitySession,
} from '@health/domain/activities/activitySession';
import type { Fix } from '@health/domain/activities/route/activityRoute';

// The words that Garmin Connect and Strava use.
const types = { walk: 'walking', run: 'running', cycle: 'cycling' };

const timeOf = (at: number): string => `<time>${new Date(at).toISOString()}</time>`;

const pointOf = ({ lat, lon, t }: Fix): string =>
  `      <trkpt lat="${lat.toFixed(6)}" lon="${lon.toFixed(6)}">${timeOf(t)}</trkpt>`;

/** GPX 1.1, with a segment for each stretch between pauses. It holds no text of the user's. */
export function toGpx(session: ActivitySession, fixes: readonly Fix[]): string {
  const segments = activeSpansOf(session)
    .map(({ startAt, endAt }) => fixes.filter(({ t }) => t >= startAt && t <= endAt))
    .filter((segment) => segment.length > 0);
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Connected Health Tracker" xmlns="http://www.topografix.com/GPX/1/1">',
    `  <metadata>${timeOf(session.startAt)}</metadata>`,
    '  <trk>',
    `    <name>${activityLabels[session.kind]}</name>`,
    `    <type>${types[session.kind]}</type>`,
    ...segments.flatMap((segment) => ['    <trkseg>', ...segment.map(pointOf), '    </trkseg>']),
    '  </trk>',
    '</gpx>\n',
  ].join('\n');
}
