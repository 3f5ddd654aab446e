import type { AccountContext } from '../account/context';
import type { WearablesService } from '../wearables/startWearables';
import type { ActivityPorts } from './ports';

export type ActivitiesService = object;

export function startActivities(
  _context: AccountContext<ActivityPorts>,
  _wearables: WearablesService,
): ActivitiesService {
  return {};
}
