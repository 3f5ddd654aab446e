import { SECOND_MS } from '@health/domain/time/durations';
import { failedWith } from '../gatt/failure';
import type { Link, Radio } from '../gatt/radio';
import { pause } from '../gatt/waiting';
import { sharedScan } from './sharedScan';

const CONNECT_TIMEOUT_MS = 8 * SECOND_MS;
const RETRY_PAUSES_MS = [300, 1000];

/** The radio as every device shares it. */
export interface Central extends Pick<Radio, 'waitsBy' | 'scan'> {
  /** To a device that was just heard. Android fails at random, and more so when two connect at once. */
  connectNow(bleId: string, signal: AbortSignal): Promise<Link>;
  connectWhenAwake(bleId: string, signal: AbortSignal): Promise<Link>;
}

export function createCentral(radio: Radio): Central {
  let queue: Promise<unknown> = Promise.resolve();

  async function connectWithRetries(bleId: string, signal: AbortSignal): Promise<Link> {
    const connect = (): Promise<Link> => radio.connect(bleId, { timeoutMs: CONNECT_TIMEOUT_MS, signal });
    for (const pauseMs of RETRY_PAUSES_MS) {
      try {
        return await connect();
      } catch (error) {
        if (!failedWith(error, 'unreachable')) throw error;
        await pause(pauseMs);
      }
    }
    return connect();
  }

  return {
    waitsBy: radio.waitsBy,
    scan: sharedScan(radio),
    connectNow(bleId, signal) {
      const link = queue.then(() => connectWithRetries(bleId, signal));
      queue = Promise.allSettled([link]);
      return link;
    },
    connectWhenAwake: (bleId, signal) => radio.connect(bleId, { signal }),
  };
}
