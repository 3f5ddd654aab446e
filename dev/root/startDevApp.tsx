import { startApp } from '@health/mobile/src/app/startApp';
import { corePorts } from '@health/mobile/src/platform/core/corePorts';
import { createRoot } from 'react-dom/client';
import { activityKit } from '../activities/kit';
import { createDeviceKit } from '../devices/kit';
import { doctorKit } from '../doctor/kit';
import { InsightPanel } from '../insights/InsightPanel';
import { notificationKit } from '../notifications/kit';
import { SamplePanel } from '../sample/SamplePanel';
import { syncKit } from '../sync/kit';
import { createTransferKit } from '../transfer/kit';
import { wearableKit } from '../wearables/kit';
import { Bench } from './Bench';
import { TextSizePanel } from './TextSizePanel';

/** The browser's root: the real app and storage, with stand-ins for what only a phone has. */
export function startDevApp(): void {
  const browser = { ...corePorts(), reportError: console.error };
  const searchParams = new URLSearchParams(location.search);
  const serverUrl = searchParams.get('server') ?? String(process.env.EXPO_PUBLIC_SERVER_URL ?? '');
  const sync = syncKit(browser, serverUrl || undefined);
  const core = { ...browser, ...sync.ports };
  const devices = createDeviceKit(core);
  const wearables = wearableKit(core, devices);
  const activities = activityKit(core);
  const notifications = notificationKit(core);
  const doctor = doctorKit(core);
  const transfer = createTransferKit(core);

  const session = startApp({
    ...core,
    ...devices.ports,
    ...activities.ports,
    ...notifications.ports,
    ...doctor.ports,
    ...transfer.ports,
  });

  if (searchParams.get('bench') === 'off') return;
  const panels = [
    sync.Panel,
    SamplePanel,
    InsightPanel,
    TextSizePanel,
    ...[devices, wearables, activities, notifications, doctor, transfer].map(({ Panel }) => Panel),
  ];
  createRoot(document.getElementById('bench') as HTMLElement).render(
    <Bench session={session} panels={panels} />,
  );
}
