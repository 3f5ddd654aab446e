import { array, type InferType, object } from 'yup';
import type { Entity } from '../../entities/definition';
import { boundedField, idField, instantField } from '../../entities/fields';

/** A position in degrees, at the instant `t`. */
export interface Fix {
  lat: number;
  lon: number;
  t: number;
}

const MAX_FIXES = 12_000;
const PER_DEGREE = 1_000_000;

const degreeSteps = array(
  boundedField(-360 * PER_DEGREE, 360 * PER_DEGREE)
    .integer()
    .required(),
)
  .max(MAX_FIXES)
  .required();

const schema = object({
  /** The id of its session. */
  id: idField.required(),
  latStepsE6: degreeSteps,
  lonStepsE6: degreeSteps,
  timeStepsMs: array(instantField.required()).max(MAX_FIXES).required(),
});

/** Each list holds the first fix, then the change to each next one, which is a fifth of the size. */
export type ActivityRoute = InferType<typeof schema>;

export const activityRoutes: Entity<ActivityRoute> = { name: 'activityRoutes', schema };

const toSteps = (values: number[]): number[] => values.map((value, i) => value - (values[i - 1] ?? 0));

function fromSteps(steps: readonly number[]): number[] {
  let value = 0;
  return steps.map((step) => (value += step));
}

/** Takes fixes oldest first. A very long route is thinned evenly. */
export function packRoute(id: string, fixes: readonly Fix[]): ActivityRoute {
  const stride = Math.ceil(fixes.length / (MAX_FIXES - 1));
  const kept = fixes.filter((_, i) => i % stride === 0 || i === fixes.length - 1);
  return {
    id,
    latStepsE6: toSteps(kept.map(({ lat }) => Math.round(lat * PER_DEGREE))),
    lonStepsE6: toSteps(kept.map(({ lon }) => Math.round(lon * PER_DEGREE))),
    timeStepsMs: toSteps(kept.map(({ t }) => Math.round(t))),
  };
}

export function fixesOf({ latStepsE6, lonStepsE6, timeStepsMs }: ActivityRoute): Fix[] {
  const [lats, lons] = [fromSteps(latStepsE6), fromSteps(lonStepsE6)];
  return fromSteps(timeStepsMs).flatMap((t, i) => {
    const [lat, lon] = [lats[i], lons[i]];
    return lat === undefined || lon === undefined ? [] : { lat: lat / PER_DEGREE, lon: lon / PER_DEGREE, t };
  });
}
