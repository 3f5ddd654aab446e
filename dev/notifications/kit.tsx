import type { CorePorts } from '@health/mobile/src/services/account/corePorts';
import type { NotificationPorts } from '@health/mobile/src/services/notifications/ports';
import type { Kit } from '../root/kit';

export const notificationKit = (_core: CorePorts): Kit<NotificationPorts> => ({
  ports: {},
  Panel: () => null,
});
