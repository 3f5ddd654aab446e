import type { CorePorts } from '../../services/account/corePorts';
import type { NotificationPorts } from '../../services/notifications/ports';
import { expoNotifier } from './expoNotifier';

export const notificationPorts = (_core: CorePorts): NotificationPorts => ({ notifier: expoNotifier() });
