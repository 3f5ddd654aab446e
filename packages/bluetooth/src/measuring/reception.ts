import { BURST_GAP_MS, type Delivery } from '@health/domain/devices/readingTimes';
import { currentMoment } from '@health/domain/time/moment';
import { bytesToHex } from '@noble/hashes/utils.js';
import { decodeCuffPressure } from '../codecs/bloodPressure';
import type { Link } from '../gatt/radio';
import { attributes } from '../gatt/uuids';
import { type Channel, channels } from '../packets/rawPacket';
import type { MeasuringHost } from './host';
import type { Model } from './models';

/** Long enough for a weight and its composition to be shown together. */
const LULL_MS = 100;

/** The measurements that arrive over one link. */
export interface Reception {
  readonly count: number;
  subscribe(): void;
  onPacket(listener: () => void): void;
  /** The handshake is over, so the last reading of a burst is the device's newest. */
  expectLiveReadings(): void;
  /** Closes the link once the device has been silent for long enough. */
  closeWhenQuiet(): void;
  /** Resolves after the link has ended and all is stored, with the number of new readings. */
  finished(): Promise<number>;
}

/** Each call starts the wait afresh. */
function countdown(link: Link, ms: number, onEnd: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  link.onClose(() => clearTimeout(timer));
  return () => {
    clearTimeout(timer);
    timer = setTimeout(onEnd, ms);
  };
}

export function startReception(link: Link, host: MeasuringHost, deviceId: string, model: Model): Reception {
  const linkId = host.randomId();
  const shared = { deviceId, linkId, connectedAt: host.clock.now(), resends: model.resends };
  const listeners: (() => void)[] = [];
  const errors: unknown[] = [];
  let ending: Delivery['state'] = 'cut';
  let storing: Promise<unknown> = Promise.resolve();
  let keepOpen: (() => void) | undefined;
  let [count, newReadings, linkOpen] = [0, 0, true];

  /** If storing fails the link is closed at once, so that the device keeps what it has not sent yet. */
  function store(work: Promise<unknown>): void {
    const guarded = work.catch((error: unknown) => {
      errors.push(error);
      return link.close();
    });
    storing = storing.then(() => guarded);
  }
  const settle = (state: Delivery['state']): void =>
    store(host.settle(linkId, state, linkOpen).then((added) => (newReadings += added)));

  // Until the handshake is over, the clock that the readings are judged by may still be unread.
  const afterLull = countdown(link, LULL_MS, () => keepOpen && settle('running'));
  const afterBurst = countdown(link, BURST_GAP_MS, () => keepOpen && settle(ending));
  const restartCountdowns = (): void => [afterLull, afterBurst, keepOpen].forEach((restart) => restart?.());

  const closed = new Promise<void>((resolve) =>
    link.onClose(() => {
      linkOpen = false;
      if (count > 0) settle(ending);
      resolve();
    }),
  );

  function receive(channel: Channel, bytes: Uint8Array): void {
    const sequence = count++;
    const [id, arrived] = [`${linkId}.${sequence}`, currentMoment(host.clock)];
    store(host.savePacket({ ...shared, id, sequence, arrived, channel, hex: bytesToHex(bytes) }));
    // On Android the news of a hang-up can overtake the last packet.
    if (linkOpen) restartCountdowns();
    else settle(ending);
    listeners.forEach((listener) => listener());
  }

  return {
    get count() {
      return count;
    },
    subscribe() {
      if (link.has(attributes.cuffPressure))
        link.subscribe(attributes.cuffPressure, (bytes) => decodeCuffPressure(bytes).ok && keepOpen?.());
      // Composition before weight, or a scale that starts at once would send its first weights bare.
      for (const channel of [...channels].reverse())
        if (link.has(attributes[channel]))
          link.subscribe(attributes[channel], (bytes) => receive(channel, bytes));
    },
    onPacket: (listener) => void listeners.push(listener),
    expectLiveReadings: () => void (ending = 'complete'),
    closeWhenQuiet() {
      if (!linkOpen) return;
      keepOpen = countdown(link, model.quietMs, () => void link.close());
      restartCountdowns();
    },
    async finished() {
      await closed;
      await storing;
      if (errors.length > 0) throw errors[0];
      return newReadings;
    },
  };
}
