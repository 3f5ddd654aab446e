import type { CorePorts } from '../../services/account/corePorts';
import type { ActivityPorts } from '../../services/activities/ports';
import { expoLocation } from './expoLocation';

export const activityPorts = (core: CorePorts): ActivityPorts => ({ location: expoLocation(core) });
