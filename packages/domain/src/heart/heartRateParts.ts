import type { TimePoint } from '../metrics/timeSeries';
import { wallTimeOf } from '../time/moment';
import type { Sample } from '../wearables/sample';

/** One point for each part of time that has samples, so that the dense samples of exercise weigh no more than others. */
export function heartRateParts(samples: readonly Sample[], spanMs: number): TimePoint[] {
  const parts: TimePoint[] = [];
  let part = parts[0];
  for (const sample of samples) {
    const from = Math.floor(wallTimeOf(sample) / spanMs) * spanMs;
    const { value } = sample;
    if (part?.from !== from) {
      part = { from, spanMs, count: 0, sum: 0, min: value, max: value, last: value };
      parts.push(part);
    }
    part.count += 1;
    part.sum += value;
    part.last = value;
    if (value < part.min) part.min = value;
    if (value > part.max) part.max = value;
  }
  for (const whole of parts) {
    whole.sum /= whole.count;
    whole.count = 1;
  }
  return parts;
}
