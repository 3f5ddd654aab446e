import type { TimePoint } from '../metrics/timeSeries';
import { MINUTE_MS } from '../time/durations';
import type { Sample } from '../wearables/sample';

/** Returns the mean of each `spanMs` bucket that has samples, so that dense exercise samples carry no extra weight. */
export function bucketHeartRate(samples: readonly Sample[], spanMs: number): TimePoint[] {
  const parts: TimePoint[] = [];
  let part = parts[0];
  // Read once: the bundler compiles each use of an import to a getter call, and the loop runs for every sample.
  const minuteMs = MINUTE_MS;
  for (const { at, utcOffsetMin, value } of samples) {
    const from = Math.floor((at + utcOffsetMin * minuteMs) / spanMs) * spanMs;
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
