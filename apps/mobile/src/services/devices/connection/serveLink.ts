import type { DeviceDriver, SyncReport } from '@health/bluetooth/lifecycle/driver';
import type { Device } from '@health/domain/devices/device';
import { action, observable, when } from 'mobx';
import type { DeviceAddress } from '../../../data/devices/tables';
import type { ConnectionState, OpenLink } from './ConnectionState';

export interface Target {
  device: Device;
  address: DeviceAddress;
  driver: DeviceDriver;
}

/** One device's place in the app. The three questions are mobx observables. */
export interface Surroundings {
  /** Absent unless the device is paired with this phone and the account is open. */
  target(): Target | undefined;
  /** Bluetooth is on, and no pairing needs the device. */
  mayConnect(): boolean;
  /** The app syncs without being asked: it is open, or background sync is on. */
  isListening(): boolean;
  onSynced(report: SyncReport): Promise<void>;
}

/** Syncs over a link, and keeps it for as long as it is wanted. */
export async function serveLink(
  { link, session }: OpenLink,
  state: ConnectionState,
  surroundings: Surroundings,
): Promise<void> {
  const closed = observable.box(false);
  link.onClose(action(() => closed.set(true)));
  let stopLive: (() => Promise<void>) | undefined;
  let synced = false;

  async function sync({ device, driver }: Target): Promise<void> {
    state.update({ activity: 'syncing', progress: undefined });
    const answer = state.takeRequests();
    try {
      const report = await session.sync(device, (progress) => state.update({ progress }));
      await surroundings.onSynced(report);
      synced = true;
      state.rest(report.restMs ?? driver.restMs);
      answer('synced');
    } catch (error) {
      // They are answered once the failure can be seen in the status.
      state.update({ requests: [answer, ...state.requests] });
      throw error;
    }
  }

  async function toggleLive({ device }: Target): Promise<void> {
    const stop = stopLive;
    stopLive = stop ? undefined : await session.startLive?.(device);
    await stop?.();
  }

  function nextStep(): (() => Promise<void>) | 'wait' | 'leave' {
    const target = surroundings.target();
    // A device that hung up during pairing still has its first sync recorded.
    if (!target || (synced && closed.get())) return 'leave';
    const held = state.holds > 0;
    if (session.startLive && held !== (stopLive !== undefined)) return () => toggleLive(target);
    const kept =
      surroundings.mayConnect() && (held || (target.driver.staysConnected && surroundings.isListening()));
    if (!synced || state.requests.length > 0 || (kept && !state.resting)) return () => sync(target);
    return kept ? 'wait' : 'leave';
  }

  for (let step = nextStep(); step !== 'leave'; step = nextStep()) {
    if (step === 'wait') state.update({ activity: 'connected', progress: undefined });
    await (step === 'wait' ? when(() => nextStep() !== 'wait') : step());
  }
}
