import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { type ActivityKind, activityKinds } from '@health/domain/activities/activitySession';
import type { Fix } from '@health/domain/activities/route/activityRoute';
import type { Gait } from '@health/domain/activities/route/smoothing';
import { gaits } from '@health/domain/activities/route/track';
import { mean } from '@health/domain/lists';
import { parse } from 'papaparse';
import { measureRecordedRoute, type RecordedRoute } from '../measureRecordedRoute';

interface ReferenceRoute extends RecordedRoute {
  person: string;
  expectedDistanceM: number;
}

type Manifest = Record<
  string,
  { kind: ActivityKind; distanceM: number; timerPausesS: RecordedRoute['pausesS'] | null }
>;

const SMOOTHING_GRID_S = [0, 1, 2, 3, 4, 6];
// `stoppedMps` as a fraction of `usualMps`.
const STOPPED_FRACTION_GRID = [0.05, 0.1, 0.15, 0.2];

/** Each of `personGroups` is a comma-separated list of the tracks of one person. */
function readRoutes(directory: string, personGroups: readonly string[]): ReferenceRoute[] {
  const readText = (fileName: string): string => readFileSync(join(directory, fileName), 'utf8');
  const manifest = JSON.parse(readText('expected.json')) as Manifest;
  return Object.entries(manifest).map(([name, { kind, distanceM, timerPausesS }]) => ({
    kind,
    person: personGroups.find((group) => group.split(',').includes(name)) ?? name,
    expectedDistanceM: distanceM,
    pausesS: timerPausesS ?? [],
    fixes: parse<Fix>(readText(`${name}.csv`), { header: true, dynamicTyping: true }).data.filter(({ lat }) =>
      Number.isFinite(lat),
    ),
  }));
}

const measureError = (route: ReferenceRoute, gait: Gait): number =>
  Math.abs(measureRecordedRoute(route, gait) / route.expectedDistanceM - 1);

/** Grid search for the lowest mean error on the routes of `kind`. */
function fitGait(kind: ActivityKind, routes: readonly ReferenceRoute[]): Gait {
  const trainingRoutes = routes.filter((route) => route.kind === kind);
  let best = { gait: gaits[kind], error: Infinity };
  for (const leastSmoothingS of SMOOTHING_GRID_S) {
    for (const fraction of STOPPED_FRACTION_GRID) {
      const gait = { ...gaits[kind], leastSmoothingS, stoppedMps: fraction * gaits[kind].usualMps };
      const error = mean(trainingRoutes.map((route) => measureError(route, gait)));
      if (error < best.error) best = { gait, error };
    }
  }
  return best.gait;
}

const formatMeanError = (errors: readonly number[]): string => `${(100 * mean(errors)).toFixed(2)}%`;

const [directory, ...personGroups] = process.argv.slice(2);
if (!directory) throw new Error('Usage: fitRoutes.ts DIRECTORY [TRACK,TRACK ...]');

const routes = readRoutes(directory, personGroups);
for (const kind of activityKinds) console.log(kind, fitGait(kind, routes));

const currentErrors = routes.map((route) => measureError(route, gaits[route.kind]));
const heldOutErrors = routes.map((route) => {
  const trainingRoutes = routes.filter(({ person }) => person !== route.person);
  return measureError(route, fitGait(route.kind, trainingRoutes));
});
console.log(`Mean error with the app's parameters: ${formatMeanError(currentErrors)}`);
console.log(`Mean error, leave-one-person-out: ${formatMeanError(heldOutErrors)}`);
