import type { NotificationKind } from '@health/domain/notifications/notification';
import type { LocalDay } from '@health/domain/time/localDay';
import { localValue, type LocalValue } from '../store/localValue';

/** Each phone has its own switches, as it has its own permission. */
export const mutedKinds = localValue<readonly NotificationKind[]>('mutedNotificationKinds', []);

/** Android lets an app ask twice, but the second time is left for the user to start. */
export const askedPermission = localValue('askedNotificationPermission', false);

/** The latest period of a goal that this phone has announced as achieved. */
export const lastAnnounced = (goalId: string): LocalValue<LocalDay> => localValue(`announced:${goalId}`, '');
