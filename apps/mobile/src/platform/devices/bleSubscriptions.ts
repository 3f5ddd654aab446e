import type { LinkEnding } from '@health/bluetooth/gatt/linkEnding';
import type { Stop } from '@health/bluetooth/gatt/radio';
import { pause } from '@health/bluetooth/gatt/waiting';
import { SECOND_MS } from '@health/domain/time/durations';
import { toByteArray } from 'base64-js';
import type { Characteristic, Subscription } from 'react-native-ble-plx';
import { getFailureReason } from './bleErrors';

/** Android fails protected operations while its pairing dialog is open, for up to 30 seconds. */
export const BOND_RETRY_DELAYS_MS = [1, 4, 10, 15].map((seconds) => seconds * SECOND_MS);

interface BleSubscriptions {
  add(characteristic: Characteristic, onValue: (bytes: Uint8Array) => void): Stop;
  /** One promise for each subscription that is waiting for a bond. It resolves when the retry is sent. */
  pendingRetries: ReadonlySet<Promise<void>>;
}

/** One link's subscriptions. A subscription that still fails after its retries ends the link. */
export function createBleSubscriptions(ending: LinkEnding): BleSubscriptions {
  const pendingRetries = new Set<Promise<void>>();

  const add: BleSubscriptions['add'] = (characteristic, onValue) => {
    let subscription: Subscription | undefined;
    let stopped = false;

    function handleError(error: unknown, attempt: number): void {
      const reason = getFailureReason(error);
      const delayMs = BOND_RETRY_DELAYS_MS[attempt];
      if (stopped || reason === 'cancelled') return;
      if (reason !== 'notBonded' || delayMs === undefined) return ending.end(reason);
      const retry = pause(delayMs).then(() => {
        pendingRetries.delete(retry);
        startMonitor(attempt + 1);
      });
      pendingRetries.add(retry);
    }

    function startMonitor(attempt: number): void {
      if (stopped || ending.reason) return;
      // Not removed when the link ends: Android can deliver the last value after the disconnection event.
      subscription = characteristic.monitor(
        (error, changed) => {
          if (error) handleError(error, attempt);
          else if (!stopped) onValue(toByteArray(changed?.value ?? ''));
        },
        undefined,
        // The library falls back to notifications. Where both are offered, only indications are acknowledged.
        'indication',
      );
    }

    // The library reports a missing property with the same error code as a missing bond.
    if (characteristic.isIndicatable || characteristic.isNotifiable) startMonitor(0);
    return () => {
      stopped = true;
      subscription?.remove();
    };
  };

  return { add, pendingRetries };
}
