import { activityEntities } from '../activities/entities';
import { deviceEntities } from '../devices/entities';
import { doctorEntities } from '../doctor/entities';
import { foodEntities } from '../food/entities';
import { goalEntities } from '../goals/entities';
import { profiles } from '../profile/profile';
import { measurements } from '../readings/measurement';
import { transferEntities } from '../transfer/entities';
import { wearableEntities } from '../wearables/entities';
import type { Entity } from './definition';

/** Everything that is synced, served over REST and backed up. */
export const entities: readonly Entity[] = [
  profiles,
  measurements,
  ...deviceEntities,
  ...wearableEntities,
  ...activityEntities,
  ...foodEntities,
  ...goalEntities,
  ...doctorEntities,
  ...transferEntities,
];

export const entitiesByName: ReadonlyMap<string, Entity> = new Map(
  entities.map((entity) => [entity.name, entity]),
);
