import type { CorePorts } from '../../services/account/corePorts';
import type { ActivityPorts } from '../../services/activities/ports';

export const activityPorts = (_core: CorePorts): ActivityPorts => ({});
