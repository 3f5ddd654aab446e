import type { MinuteEntry } from '@health/bluetooth/wearables/bangle/protocol';
import { storage } from './firmware';

interface State {
  minute?: Required<MinuteEntry>;
  epochStartS: number;
  stepCount: number;
  /** When it last felt a pulse or a movement. */
  aliveS: number;
  /** The end of the last epoch of exercise. */
  exerciseS: number;
  activeEpochs: number;
  measuredS: number;
  live: boolean;
}

const FILE = 'htracker.state';

/** Opening any app on the watch restarts the logger, so the minute in progress is handed on through flash. */
export const state = storage.readJSON<State>(FILE, true) || {
  epochStartS: 0,
  stepCount: Bangle.getStepCount(),
  aliveS: -1e9,
  exerciseS: -1e9,
  activeEpochs: 0,
  measuredS: 0,
  live: false,
};

// After a crash the file would be out of date, and its steps logged twice.
storage.erase(FILE);
E.on('kill', () => storage.writeJSON(FILE, state));

const UNWORN_AFTER_S = 420;

export const isWorn = (nowS: number): boolean =>
  !Bangle.isCharging() && Math.abs(nowS - state.aliveS) < UNWORN_AFTER_S;
