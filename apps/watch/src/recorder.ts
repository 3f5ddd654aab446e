import type { MinuteEntry } from '@health/bluetooth/wearables/bangle/protocol';
import { append } from './log';
import { addReading, takeMotion } from './motion';
import { noteEffort, powerSensor, takeBpm } from './pulse';
import { isWorn, state } from './state';

const TICK_S = 5;
const MOVEMENT_EPOCH_S = 30;
const STILL_MG = 6;

export const utcOffsetMin = (): number => 0 - new Date().getTimezoneOffset();

function closeEpoch(minute: Required<MinuteEntry>, nowS: number): void {
  const stepCount = Bangle.getStepCount();
  // Other apps can reset the counter.
  const steps = stepCount < state.stepCount ? stepCount : stepCount - state.stepCount;
  const motion = takeMotion();
  const intoMinuteS = state.epochStartS % 60;
  const half = intoMinuteS < MOVEMENT_EPOCH_S ? 0 : 1;
  const epoch = minute.e[intoMinuteS / EPOCH_S] || [0, 0, 0];
  minute.e[intoMinuteS / EPOCH_S] = [epoch[0] + steps, motion.intensityMg, motion.tiltDecideg];
  minute.m[half] += motion.movement;
  state.stepCount = stepCount;
  if (steps || motion.movement) state.aliveS = nowS;
  noteEffort(nowS, steps, motion);
}

/** An unworn minute is left out, and so are the epochs of a still one. */
function logMinute(minute: Required<MinuteEntry>): void {
  if (!isWorn(minute.t * 60 + 60)) return;
  const entry: MinuteEntry = { t: minute.t, z: minute.z, m: minute.m };
  const totalMg = minute.e.reduce((total, epoch) => total + epoch[1], 0);
  if (totalMg >= STILL_MG * minute.e.length || minute.e.some((epoch) => epoch[0] > 0)) entry.e = minute.e;
  if (minute.h.length > 0) entry.h = minute.h;
  append(entry);
}

function emptyMinute(t: number): Required<MinuteEntry> {
  const minute: Required<MinuteEntry> = { t, z: utcOffsetMin(), m: [0, 0], e: [], h: [] };
  for (let startS = 0; startS < 60; startS += EPOCH_S) minute.e.push([0, 0, 0]);
  return minute;
}

function tick(): void {
  // A timer can fire a moment early.
  const nowS = Math.floor((getTime() + 0.5) / TICK_S) * TICK_S;
  setTimeout(tick, (nowS + TICK_S - getTime()) * 1000);

  const previous = state.minute;
  const epochStartS = nowS - (nowS % EPOCH_S);
  if (previous && epochStartS !== state.epochStartS) closeEpoch(previous, state.epochStartS + EPOCH_S);
  state.epochStartS = epochStartS;

  const t = Math.floor(nowS / 60);
  state.minute = previous && previous.t === t ? previous : emptyMinute(t);
  const bpm = takeBpm(nowS);
  if (bpm) state.minute.h.push([nowS % 60, bpm]);
  powerSensor(nowS);
  // Last, because it throws when the watch's storage is full.
  if (previous && previous !== state.minute) logMinute(previous);
}

export function startRecording(): void {
  Bangle.on('accel', addReading);
  // The clock face starts first.
  setTimeout(tick, 0);
}
