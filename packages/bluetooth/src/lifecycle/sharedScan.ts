import { MINUTE_MS, SECOND_MS } from '@health/domain/time/durations';
import type { Advert, Radio, Stop } from '../gatt/radio';
import type { Uuid } from '../gatt/uuids';

/** Android answers a sixth start within 30 seconds with silence, and demotes a scan after half an hour. */
const MOST_STARTS = 5;
const START_WINDOW_MS = 31 * SECOND_MS;
const RENEW_AFTER_MS = 25 * MINUTE_MS;
/** A start that only saves battery leaves room for those that someone is waiting on. */
const MOST_STARTS_TO_TIDY = 2;

interface Listener {
  services: readonly Uuid[];
  onAdvert(advert: Advert): void;
}

/** Lets any number of listeners use the phone's one scan. */
export function sharedScan(radio: Pick<Radio, 'scan'>): Radio['scan'] {
  const listeners = new Set<Listener>();
  let running: { services: readonly Uuid[]; stop: Stop; old: boolean } | undefined;
  let recentStarts = 0;

  function start(services: readonly Uuid[]): void {
    running?.stop();
    recentStarts++;
    setTimeout(() => {
      recentStarts--;
      adjust();
    }, START_WINDOW_MS);

    const stopScan = radio.scan(services, (advert) => listeners.forEach(({ onAdvert }) => onAdvert(advert)));
    const renewal = setTimeout(() => {
      if (running) running.old = true;
      adjust();
    }, RENEW_AFTER_MS);
    const stop = (): void => {
      clearTimeout(renewal);
      stopScan();
      running = undefined;
    };
    running = { services, stop, old: false };
  }

  function adjust(): void {
    if (listeners.size === 0) return running?.stop();
    const filters = [...listeners].map(({ services }) => services);
    const wanted = filters.some((filter) => filter.length === 0) ? [] : [...new Set(filters.flat())];
    const heard = running?.services;
    const hearsAll = heard?.length === 0;
    const enough = hearsAll || (wanted.length > 0 && wanted.every((service) => heard?.includes(service)));
    // An unfiltered scan stops when the screen goes off, so it is narrowed as soon as nobody needs it.
    const untidy = running?.old === true || (hearsAll && wanted.length > 0);
    if (enough ? untidy && recentStarts < MOST_STARTS_TO_TIDY : recentStarts < MOST_STARTS) start(wanted);
  }

  return (services, onAdvert) => {
    const listener = { services, onAdvert };
    listeners.add(listener);
    adjust();
    return () => {
      listeners.delete(listener);
      adjust();
    };
  };
}
