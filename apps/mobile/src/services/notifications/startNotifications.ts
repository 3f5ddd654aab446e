import type { AccountContext } from '../account/context';
import type { NotificationPorts } from './ports';

export type NotificationsService = object;

export function startNotifications(_context: AccountContext<NotificationPorts>): NotificationsService {
  return {};
}
