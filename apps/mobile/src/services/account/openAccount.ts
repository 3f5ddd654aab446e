import { type Result, succeed } from '@health/domain/result';
import type { OpenFailure } from '../../data/store/migrate';
import type { ActivityPorts } from '../activities/ports';
import { type ActivitiesService, startActivities } from '../activities/startActivities';
import type { DevicePorts } from '../devices/ports';
import { type DevicesService, startDevices } from '../devices/startDevices';
import type { DoctorPorts } from '../doctor/ports';
import { type DoctorService, startDoctor } from '../doctor/startDoctor';
import { type FoodService, startFood } from '../food/startFood';
import { type GoalsService, startGoals } from '../goals/startGoals';
import { type InsightsService, startInsights } from '../insights/startInsights';
import type { NotificationPorts } from '../notifications/ports';
import { type NotificationsService, startNotifications } from '../notifications/startNotifications';
import { type ProfileService, startProfile } from '../profile/startProfile';
import { type ReadingsService, startReadings } from '../readings/startReadings';
import type { SyncPorts } from '../sync/ports';
import { type SyncService, startSync } from '../sync/startSync';
import type { TransferPorts } from '../transfer/ports';
import { type TransferService, startTransfer } from '../transfer/startTransfer';
import { type WearablesService, startWearables } from '../wearables/startWearables';
import { type AccountContext, openAccountContext } from './context';
import type { CorePorts } from './corePorts';

/** Everything that a root hands to the app. */
export interface AppPorts
  extends CorePorts, SyncPorts, NotificationPorts, DevicePorts, ActivityPorts, DoctorPorts, TransferPorts {}

export interface Account extends AccountContext<AppPorts> {
  profile: ProfileService;
  readings: ReadingsService;
  sync: SyncService;
  notifications: NotificationsService;
  devices: DevicesService;
  food: FoodService;
  wearables: WearablesService;
  activities: ActivitiesService;
  goals: GoalsService;
  insights: InsightsService;
  doctor: DoctorService;
  transfer: TransferService;
}

/** Opens one account's database and starts its services. */
export async function openAccount(uid: string, ports: AppPorts): Promise<Result<Account, OpenFailure>> {
  const opened = await openAccountContext(uid, ports);
  if (!opened.ok) return opened;

  const context = opened.value;
  const sync = startSync(context);
  const notifications = startNotifications(context);
  const devices = startDevices(context, sync);
  const wearables = startWearables(context, devices);
  const goals = startGoals(context, notifications);
  // The system can suspend the app as soon as the background task resolves.
  devices.onBackgroundSyncEnd(async () => {
    await goals.review();
    await notifications.refresh();
  });
  const account: Account = {
    ...context,
    sync,
    notifications,
    devices,
    wearables,
    profile: startProfile(context),
    readings: startReadings(context),
    food: startFood(context),
    activities: startActivities(context, wearables),
    goals,
    insights: startInsights(context),
    doctor: startDoctor(context, notifications),
    transfer: startTransfer(context),
  };
  // Days that were still stale when the app last stopped.
  context.derivations.settle().catch(ports.reportError);
  return succeed(account);
}
