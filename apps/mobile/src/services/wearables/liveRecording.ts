import { SECOND_MS } from '@health/domain/time/durations';
import { momentAt } from '@health/domain/time/moment';
import type { Sample, SampleOrigin } from '@health/domain/wearables/sample';
import { saveBatch } from '../../data/wearables/saveBatch';
import type { AccountContext } from '../account/context';

export interface LiveRecording {
  add(bpm: number): void;
  /** For a sensor whose silence means that the rate is unchanged. */
  repeat(): void;
  flush(): void;
}

// The watch logs on the same grid, so its own copy of these seconds falls on the same samples.
const SAMPLE_EVERY_MS = 5 * SECOND_MS;
const SAMPLES_PER_WRITE = 6;
/** A rate that never changes is from a sensor that has been switched off. */
const LONGEST_REPEAT_MS = 30 * SECOND_MS;

/** Stores one device's live rates as samples. */
export function liveRecording({ store, ports }: AccountContext, origin: SampleOrigin): LiveRecording {
  const { clock } = ports;
  const unsaved: Sample[] = [];
  let heard = { at: -Infinity, bpm: 0 };
  let lastSampleAt = 0;

  function flush(): void {
    const hr = unsaved.splice(0);
    if (hr.length > 0)
      store
        .write((transaction) => saveBatch(transaction, origin, { samples: { hr } }))
        .catch(ports.reportError);
  }

  function repeat(): void {
    const at = Math.floor(clock.now() / SAMPLE_EVERY_MS) * SAMPLE_EVERY_MS;
    if (at === lastSampleAt || at - heard.at > LONGEST_REPEAT_MS) return;
    lastSampleAt = at;
    if (unsaved.push({ ...momentAt(at, clock), value: heard.bpm }) >= SAMPLES_PER_WRITE) flush();
  }

  return {
    flush,
    repeat,
    add(bpm) {
      heard = { at: clock.now(), bpm };
      repeat();
    },
  };
}
