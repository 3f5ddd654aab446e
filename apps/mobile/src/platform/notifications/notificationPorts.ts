import type { CorePorts } from '../../services/account/corePorts';
import type { NotificationPorts } from '../../services/notifications/ports';

export const notificationPorts = (_core: CorePorts): NotificationPorts => ({});
