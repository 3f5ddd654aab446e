import type { CorePorts } from '@health/mobile/src/services/account/corePorts';
import type { ActivityPorts } from '@health/mobile/src/services/activities/ports';
import type { Kit } from '../root/kit';

export const activityKit = (_core: CorePorts): Kit<ActivityPorts> => ({ ports: {}, Panel: () => null });
