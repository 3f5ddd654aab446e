import type { NotificationKind } from '@health/domain/notifications/notification';
import { localValue } from '../store/localValue';

/** Each phone has its own switches, as it has its own permission. */
export const mutedKinds = localValue<readonly NotificationKind[]>('mutedNotificationKinds', []);
