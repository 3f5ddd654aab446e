import { BluetoothError, type DeviceFailure, type FailureReason } from '@health/bluetooth/gatt/failure';
import type { Link, Stop } from '@health/bluetooth/gatt/radio';
import type { Central } from '@health/bluetooth/lifecycle/central';
import { MINUTE_MS, SECOND_MS } from '@health/domain/time/durations';
import { action, observable, reaction, when } from 'mobx';
import type { ConnectionState, OpenLink } from './ConnectionState';
import { serveLink, type Surroundings, type Target } from './serveLink';

export const LOOK_MS = 4 * SECOND_MS;
const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 30 * SECOND_MS;
const WAIT_FOR_USER_MS = 10 * MINUTE_MS;
/** iOS suspends a background app, timers included, about ten seconds after a Bluetooth event. */
const MAX_BACKGROUND_RECONNECT_DELAY_MS = 4 * SECOND_MS;

/** Trying again cannot mend these, and could raise the system's pairing request each time. */
const needsUser: readonly FailureReason[] = ['notBonded', 'staleBond', 'unsupported', 'consentRefused'];

export const asFailure = (error: unknown, reportError: (error: unknown) => void): DeviceFailure => {
  if (error instanceof BluetoothError) return { reason: error.reason, advice: error.advice };
  reportError(error);
  return { reason: 'notSaved' };
};

/** The one connection lifecycle: wait for the device, connect, sync, rest. It ends when `ended` turns true. */
export async function keepConnection(
  state: ConnectionState,
  central: Central,
  surroundings: Surroundings & {
    ended(): boolean;
    isInForeground(): boolean;
    reportError(error: unknown): void;
  },
): Promise<void> {
  const advertsHeard = observable.box(0);
  let failures = 0;

  const isWanted = (): boolean =>
    surroundings.target() !== undefined &&
    surroundings.mayConnect() &&
    (surroundings.isListening() || state.holds > 0 || state.requests.length > 0);

  // The scan runs on through a sync and the rest after it, because Android rations its starts.
  let stopScan: Stop | undefined;
  const stopFollowing = reaction(
    () =>
      central.waitsBy === 'scanning' && isWanted() && !(state.activity !== 'idle' && isKept())
        ? surroundings.target()?.address.bleId
        : undefined,
    (bleId) => {
      stopScan?.();
      const hear = action(() => advertsHeard.set(advertsHeard.get() + 1));
      const services = surroundings.target()?.address.services ?? [];
      stopScan = bleId ? central.scan(services, (advert) => advert.bleId === bleId && hear()) : undefined;
    },
    { fireImmediately: true },
  );

  // Only a pending connection wakes a suspended iOS app, so a short delay must end before the suspension.
  const stopLimitingDelay = reaction(
    () =>
      central.waitsBy === 'connecting' &&
      !surroundings.isInForeground() &&
      state.activity === 'idle' &&
      state.resting &&
      state.restMs > MAX_BACKGROUND_RECONNECT_DELAY_MS &&
      state.restMs <= LONGEST_RETRY_MS,
    (exceedsLimit) => {
      if (exceedsLimit) state.rest(MAX_BACKGROUND_RECONNECT_DELAY_MS);
    },
  );

  function isKept(): boolean {
    return state.holds > 0 || surroundings.target()?.driver.staysConnected === true;
  }

  async function reach(bleId: string): Promise<Link> {
    const abort = new AbortController();
    const isNeedless = (): boolean => !isWanted() || state.handedOver !== undefined;
    const stopWatching = when(isNeedless, () => abort.abort());
    try {
      if (central.waitsBy === 'connecting') return await central.connectWhenAwake(bleId, abort.signal);
      const heardBefore = advertsHeard.get();
      await when(() => isNeedless() || advertsHeard.get() > heardBefore);
      state.update({ activity: 'connecting' });
      return await central.connectNow(bleId, abort.signal);
    } finally {
      stopWatching();
    }
  }

  async function open({ address, driver }: Target): Promise<OpenLink> {
    const link = await reach(address.bleId);
    const requestSync = (): void => void state.request(LOOK_MS);
    return { link, session: driver.open(link, { advertisedName: address.name, requestSync }) };
  }

  async function meet(target: Target): Promise<void> {
    let opened = state.handedOver;
    if (opened) state.update({ handedOver: undefined, activity: 'syncing' });
    const stopWatching = when(
      () => !surroundings.target(),
      () => void opened?.link.close(),
    );
    try {
      opened ??= await open(target);
      state.update({ activity: 'syncing' });
      await serveLink(opened, state, { ...surroundings, onSynced });
      if (isKept()) state.rest(FIRST_RETRY_MS);
    } catch (error) {
      noteFailure(asFailure(error, surroundings.reportError), opened !== undefined);
    } finally {
      stopWatching();
      await opened?.link.close();
      state.update({ activity: 'idle' });
    }
  }

  const onSynced: Surroundings['onSynced'] = (report) => {
    failures = 0;
    state.update({ failure: undefined });
    return surroundings.onSynced(report);
  };

  function noteFailure(failure: DeviceFailure, wasConnected: boolean): void {
    const { reason } = failure;
    // A device that fell asleep before it was reached is only silent again.
    if (reason === 'cancelled' || reason === 'radioOff' || (reason === 'timedOut' && !wasConnected)) {
      if (reason !== 'cancelled') state.takeRequests()('asleep');
      return state.rest(reason === 'cancelled' ? 0 : FIRST_RETRY_MS);
    }
    state.update({ failure, activity: 'idle' });
    state.rest(
      needsUser.includes(reason)
        ? WAIT_FOR_USER_MS
        : Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures++),
    );
    state.takeRequests()('failed');
  }

  const isDue = (): boolean =>
    state.handedOver
      ? surroundings.target() !== undefined
      : isWanted() && (!state.resting || state.requests.length > 0);

  while (!surroundings.ended()) {
    await when(() => surroundings.ended() || isDue());
    const target = surroundings.target();
    if (target) await meet(target);
  }
  stopFollowing();
  stopLimitingDelay();
  await state.handedOver?.link.close();
  state.rest(0);
  state.takeRequests()('asleep');
}
