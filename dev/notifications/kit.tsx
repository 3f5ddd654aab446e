import type { CorePorts } from '@health/mobile/src/services/account/corePorts';
import type { NotificationPorts } from '@health/mobile/src/services/notifications/ports';
import { autorun } from 'mobx';
import type { Kit } from '../root/kit';
import { benchNotifier, type NotificationCentre } from './benchNotifier';
import { NotificationPanel } from './NotificationPanel';

const STORAGE_KEY = 'bench.notifications';
const DELIVERY_CHECK_MS = 500;

export function notificationKit({ clock }: CorePorts): Kit<NotificationPorts> {
  const saved = localStorage.getItem(STORAGE_KEY);
  const notifier = benchNotifier(clock, saved ? (JSON.parse(saved) as NotificationCentre) : undefined);
  autorun(() => localStorage.setItem(STORAGE_KEY, JSON.stringify(notifier.centre)));
  // A phone would have shown these while the app was closed.
  notifier.deliverDue();
  setInterval(() => notifier.deliverDue(), DELIVERY_CHECK_MS);
  return { ports: { notifier }, Panel: () => <NotificationPanel notifier={notifier} /> };
}
