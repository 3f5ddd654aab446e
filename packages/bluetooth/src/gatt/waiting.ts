import { BluetoothError } from './failure';
import type { Link } from './radio';

export const pause = (ms: number): Promise<void> => new Promise((resolve) => setTimeout(resolve, ms));

/** Waits for something that the device should do, but no longer than the link lasts or the time allows. */
export function within<Value>(link: Link, timeoutMs: number, awaited: Promise<Value>): Promise<Value> {
  let giveUp: (error: BluetoothError) => void;
  const givenUp = new Promise<never>((_, reject) => (giveUp = reject));
  const timer = setTimeout(() => giveUp(new BluetoothError('timedOut')), timeoutMs);
  const stopWatching = link.onClose((reason) => giveUp(new BluetoothError(reason)));
  return Promise.race([awaited, givenUp]).finally(() => {
    clearTimeout(timer);
    stopWatching();
  });
}
