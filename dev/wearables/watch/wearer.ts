import { MINUTE_MS, SECOND_MS } from '@health/domain/time/durations';
import type { Firmware, Hardware } from './firmware';

interface Pattern {
  stepsPerMin: number;
  intensityMg: number;
  tiltDeg: number;
  /** The pause between two sudden movements of the wrist. */
  joltEveryS: number;
  bpm: number;
}

const still = { stepsPerMin: 0, intensityMg: 0, tiltDeg: 0, joltEveryS: Infinity };

export const patterns = {
  walk: { ...still, stepsPerMin: 108, intensityMg: 220, tiltDeg: 1.2, bpm: 104 },
  run: { ...still, stepsPerMin: 162, intensityMg: 620, tiltDeg: 5, bpm: 152 },
  cycle: { ...still, intensityMg: 18, tiltDeg: 0.6, bpm: 132 },
  sit: { ...still, joltEveryS: 20, bpm: 72 },
  sleep: { ...still, joltEveryS: 1020, bpm: 54 },
  unworn: { ...still, bpm: 0 },
} satisfies Record<string, Pattern>;

export interface Act {
  doing: keyof typeof patterns;
  minutes: number;
  /** In place of what the usual cadence would give. */
  steps?: number;
}

// The firmware reads its accelerometer ten times less often while the wrist is still.
const MOVING_READING_MS = 80;
const STILL_READING_MS = 800;
const BOUNCE_HZ = 2;
const SWAY_HZ = 0.1;
const JOLT_G = 0.3;
const SENSOR_WARM_UP_MS = 8 * SECOND_MS;
const PULSE_LAG_MS = 2 * MINUTE_MS;

/** A sine wave whose mean distance from zero is `size`. */
const wave = (size: number, hz: number, ms: number): number =>
  size && ((size * Math.PI) / 2) * Math.sin((2 * Math.PI * hz * ms) / SECOND_MS);

const passes = (ms: number, stepMs: number, periodMs: number): boolean => ms % periodMs < stepMs;

/** Feeds the watch's sensors the raw signals of a person who does these things in turn. */
export function actOut(acts: readonly Act[], firmware: Firmware, hardware: Hardware): void {
  let bpm = patterns.sit.bpm;
  let lastMag = 1;
  for (const { doing, minutes, steps = patterns[doing].stepsPerMin * minutes } of acts) {
    const pattern = patterns[doing];
    const readingMs = pattern.intensityMg > 0 ? MOVING_READING_MS : STILL_READING_MS;
    const [durationMs, stepsBefore] = [minutes * MINUTE_MS, hardware.stepCount];
    for (let ms = readingMs; ms <= durationMs; ms += readingMs) {
      const mag = 1 + wave(pattern.intensityMg / 1000, BOUNCE_HZ, ms);
      const angle = wave((pattern.tiltDeg * Math.PI) / 180, SWAY_HZ, ms);
      const diff = passes(ms, readingMs, pattern.joltEveryS * SECOND_MS) ? JOLT_G : Math.abs(mag - lastMag);
      firmware.emit('accel', { x: mag * Math.sin(angle), y: 0, z: -mag * Math.cos(angle), mag, diff });
      lastMag = mag;

      if (pattern.bpm > 0) bpm += ((pattern.bpm - bpm) * readingMs) / PULSE_LAG_MS;
      if (hardware.sensorOnAt !== undefined && passes(ms, readingMs, SECOND_MS)) {
        const found = pattern.bpm > 0 && hardware.nowAt - hardware.sensorOnAt >= SENSOR_WARM_UP_MS;
        firmware.emit('HRM', found ? { bpm, confidence: 100 } : { bpm: 0, confidence: 0 });
      }
      hardware.stepCount = stepsBefore + Math.floor((steps * ms) / durationMs);
      firmware.elapse(readingMs);
    }
  }
}
