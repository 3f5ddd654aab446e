import { send } from './firmware';
import type { Motion } from './motion';
import { isWorn, state } from './state';

const LEAST_CONFIDENCE = 80;
const WORN_PERIOD_S = 120;
const UNWORN_PERIOD_S = 600;
const LONGEST_TRY_S = 30;
const EPOCHS_TO_START_EXERCISE = 6;
const RECOVERY_S = 120;

let latestBpm = 0;
let powered = false;

const inExercise = (nowS: number): boolean => Math.abs(nowS - state.exerciseS) <= RECOVERY_S;

Bangle.on('HRM', (pulse) => {
  if (pulse.confidence < LEAST_CONFIDENCE) return;
  latestBpm = Math.round(pulse.bpm);
  if (state.live) send({ bpm: latestBpm });
});

/** Generous on purpose: the phone decides later what the activity was, and needs the rates by then. */
export function noteEffort(nowS: number, steps: number, motion: Motion): void {
  const onHandlebars = motion.intensityMg >= 9 && motion.tiltDecideg <= 40;
  state.activeEpochs = steps >= 10 || motion.intensityMg >= 100 || onHandlebars ? state.activeEpochs + 1 : 0;
  if (state.activeEpochs >= (inExercise(nowS) ? 2 : EPOCHS_TO_START_EXERCISE)) state.exerciseS = nowS;
}

/** The rate measured since the last call, or 0. */
export function takeBpm(nowS: number): number {
  const bpm = latestBpm;
  if (bpm) state.aliveS = state.measuredS = nowS;
  latestBpm = 0;
  return bpm;
}

export function powerSensor(nowS: number): void {
  const intoPeriodS = nowS % (isWorn(nowS) ? WORN_PERIOD_S : UNWORN_PERIOD_S);
  const trying = intoPeriodS < LONGEST_TRY_S && Math.abs(nowS - state.measuredS) > intoPeriodS;
  const wanted = !Bangle.isCharging() && (state.live || inExercise(nowS) || trying);
  if (wanted !== powered) Bangle.setHRMPower(wanted, 'htracker');
  powered = wanted;
}
