import {
  activeSpansOf,
  activityLabels,
  type ActivitySession,
} from '@health/domain/activities/activitySession';
import type { Fix } from '@health/domain/activities/route/activityRoute';

// The `<type>` values that Garmin Connect and Strava use.
const trackTypes = { walk: 'walking', run: 'running', cycle: 'cycling' };

const formatTimeElement = (at: number): string => `<time>${new Date(at).toISOString()}</time>`;

const formatTrackPoint = ({ lat, lon, t }: Fix): string =>
  `      <trkpt lat="${lat.toFixed(6)}" lon="${lon.toFixed(6)}">${formatTimeElement(t)}</trkpt>`;

/** Returns GPX 1.1 with one segment per active span of `session`. The output contains no user input. */
export function toGpx(session: ActivitySession, fixes: readonly Fix[]): string {
  const segments = activeSpansOf(session)
    .map(({ startAt, endAt }) => fixes.filter(({ t }) => t >= startAt && t <= endAt))
    .filter((segment) => segment.length > 0);
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Connected Health Tracker" xmlns="http://www.topografix.com/GPX/1/1">',
    `  <metadata>${formatTimeElement(session.startAt)}</metadata>`,
    '  <trk>',
    `    <name>${activityLabels[session.kind]}</name>`,
    `    <type>${trackTypes[session.kind]}</type>`,
    ...segments.flatMap((segment) => ['    <trkseg>', ...segment.map(formatTrackPoint), '    </trkseg>']),
    '  </trk>',
    '</gpx>\n',
  ].join('\n');
}
