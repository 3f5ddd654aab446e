import type { AccountContext } from '../account/context';
import type { NotificationsService } from '../notifications/startNotifications';
import type { DoctorPorts } from './ports';

export type DoctorService = object;

export function startDoctor(
  _context: AccountContext<DoctorPorts>,
  _notifications: NotificationsService,
): DoctorService {
  return {};
}
