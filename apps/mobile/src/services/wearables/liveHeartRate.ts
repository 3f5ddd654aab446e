import type { Stop } from '@health/bluetooth/gatt/radio';
import type { RateListener, WearableKind } from '@health/bluetooth/wearables/wearableSource';
import type { Device } from '@health/domain/devices/device';
import { SECOND_MS } from '@health/domain/time/durations';
import { sampleSources } from '@health/domain/wearables/sample';
import { action, observable } from 'mobx';
import { listHeartRateDevices } from '../../data/heart/heartQueries';
import { observe } from '../../data/store/observe';
import type { AccountContext } from '../account/context';
import type { DevicesService } from '../devices/startDevices';
import { type LiveRecording, liveRecording } from './liveRecording';

export interface LiveHeartRate {
  // These three are mobx observables.
  readonly bpm: number | undefined;
  /** The device that the rate comes from, or will once it finds a pulse. Nothing while none is connected. */
  readonly deviceName: string | undefined;
  /** One rate a second since the last gap, oldest first. */
  readonly trace: readonly number[];
  /** Keeps wearables connected, and stores their rates as samples, until the returned function is called. */
  start(): Stop;
}

export interface LiveFeeds {
  openFeed(device: Device, kind: WearableKind): { hear: RateListener; close: Stop };
}

interface Feed {
  deviceName: string;
  rank: number;
  bpm?: number;
  expiresAt: number;
  recording: LiveRecording;
}

const TRACE_LENGTH = 120;

function holdHeartRateDevices({ store, ports }: AccountContext, devices: Pick<DevicesService, 'hold'>): Stop {
  let releases: Stop[] = [];
  function hold(wanted: readonly Device[]): void {
    const previous = releases;
    releases = wanted.map(({ id }) => devices.hold(id));
    previous.forEach((release) => release());
  }
  const stopObserving = observe(store, listHeartRateDevices, { next: hold, error: ports.reportError });
  return () => {
    stopObserving();
    hold([]);
  };
}

export function startLiveHeartRate(
  context: AccountContext,
  devices: Pick<DevicesService, 'hold'>,
): LiveHeartRate & LiveFeeds {
  const { clock } = context.ports;
  const feeds = new Set<Feed>();
  const users = new Set<object>();
  const shown = observable.box<Partial<Pick<Feed, 'bpm' | 'deviceName'>>>({}, { deep: false });
  const trace = observable.box<readonly number[]>([], { deep: false });
  let stopRunning: Stop | undefined;

  const showBest = action(() => {
    for (const feed of feeds) if (clock.now() > feed.expiresAt) feed.bpm = undefined;
    const ranked = [...feeds].sort((a, b) => a.rank - b.rank);
    const { bpm, deviceName } = ranked.find((feed) => feed.bpm !== undefined) ?? ranked[0] ?? {};
    if (bpm !== shown.get().bpm || deviceName !== shown.get().deviceName) shown.set({ bpm, deviceName });
    if (bpm === undefined && trace.get().length > 0) trace.set([]);
  });

  const eachSecond = action(() => {
    showBest();
    const { bpm } = shown.get();
    if (bpm !== undefined) trace.set([...trace.get(), bpm].slice(-TRACE_LENGTH));
    for (const feed of feeds) if (feed.bpm !== undefined) feed.recording.repeat();
  });

  function run(): Stop {
    const timer = setInterval(eachSecond, SECOND_MS);
    const release = holdHeartRateDevices(context, devices);
    return () => {
      stopRunning = undefined;
      clearInterval(timer);
      release();
    };
  }

  function close(feed: Feed): void {
    if (feeds.delete(feed)) feed.recording.flush();
    showBest();
  }

  context.onClose(() => {
    stopRunning?.();
    feeds.forEach(close);
  });

  return {
    get bpm() {
      return shown.get().bpm;
    },
    get deviceName() {
      return shown.get().deviceName;
    },
    get trace() {
      return trace.get();
    },
    start() {
      const user = {};
      users.add(user);
      stopRunning ??= run();
      return () => {
        if (users.delete(user) && users.size === 0) stopRunning?.();
      };
    },
    openFeed(device, kind) {
      const recording = liveRecording(context, { source: kind.type, sourceId: device.id });
      const feed: Feed = {
        deviceName: device.name,
        rank: sampleSources.indexOf(kind.type),
        expiresAt: 0,
        recording,
      };
      feeds.add(feed);
      showBest();
      return {
        close: () => close(feed),
        hear(bpm) {
          if (!feeds.has(feed)) return;
          feed.bpm = bpm;
          feed.expiresAt = clock.now() + kind.rateLastsMs;
          if (bpm !== undefined) recording.add(bpm);
          showBest();
        },
      };
    },
  };
}
