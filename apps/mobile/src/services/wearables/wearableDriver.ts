import type { DeviceDriver } from '@health/bluetooth/lifecycle/driver';
import type { WearableKind } from '@health/bluetooth/wearables/wearableSource';
import { logCursorOf, saveBatch } from '../../data/wearables/saveBatch';
import type { AccountContext } from '../account/context';
import type { LiveFeeds } from './liveHeartRate';

/** Joins a family of wearables to the device lifecycle and to this account's store. */
export const wearableDriver = (
  kind: WearableKind,
  { store, ports }: AccountContext,
  live: LiveFeeds,
): DeviceDriver => ({
  types: [kind.type],
  staysConnected: kind.staysConnected,
  restMs: kind.restMs,
  pairingSteps: () => kind.pairingSteps,
  wakeAdvice: () => kind.wakeAdvice,
  recognise(advert) {
    const name = kind.nameIn(advert);
    return name === undefined ? undefined : { types: [kind.type], name };
  },
  open(link, session) {
    const source = kind.open(link, { ...session, clock: ports.clock, randomId: ports.randomId });
    return {
      identify: () => source.identify(),
      pair: async ({ id }, dialog) => source.pair?.(dialog, await logCursorOf(id).get(store)),
      sync: async ({ id }, onProgress) =>
        source.sync({
          cursor: await logCursorOf(id).get(store),
          save: (batch) =>
            store.write((transaction) => saveBatch(transaction, { source: kind.type, sourceId: id }, batch)),
          onProgress,
        }),
      async startLive(device) {
        const feed = live.openFeed(device, kind);
        const stopWatching = link.onClose(feed.close);
        const stop = await source.startLive(feed.hear);
        return () => {
          stopWatching();
          feed.close();
          return stop();
        };
      },
    };
  },
});
