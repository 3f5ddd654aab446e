import type { AccountContext } from '../account/context';
import type { NotificationsService } from '../notifications/startNotifications';

export type GoalsService = object;

export function startGoals(_context: AccountContext, _notifications: NotificationsService): GoalsService {
  return {};
}
