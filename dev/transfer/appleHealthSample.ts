import { DAY_MS, HOUR_MS, MINUTE_MS } from '@health/domain/time/durations';

const WATCH = 'Apple Watch';
const DEVICE =
  'device="&lt;&lt;HKDevice: 0x283d1c0a0&gt;, name:Apple Watch, manufacturer:Apple Inc., model:Watch, hardware:Watch6,2, software:9.6&gt;"';

const dateOf = (at: number): string => `${new Date(at).toISOString().slice(0, 19).replace('T', ' ')} +0000`;

function recordOf(
  type: string,
  source: string,
  unit: string,
  value: number,
  at: number,
  minutes = 0,
): string {
  const endAt = at + minutes * MINUTE_MS;
  const dates = `creationDate="${dateOf(endAt)}" startDate="${dateOf(at)}" endDate="${dateOf(endAt)}"`;
  return ` <Record type="HKQuantityTypeIdentifier${type}" sourceName="${source}" sourceVersion="9.6" ${DEVICE} unit="${unit}" ${dates} value="${value}"/>\n`;
}

/** Records a day, and the one at each step through the waking hours. */
const types: [count: number, write: (at: number, n: number) => string][] = [
  [1, (at, n) => recordOf('BodyMass', 'Scale', 'lb', 170 + (n % 9), at)],
  [300, (at, n) => recordOf('HeartRate', WATCH, 'count/min', 55 + (n % 61), at + (n % 50) * 1000)],
  [2, (at, n) => recordOf('BloodPressureSystolic', 'Cuff', 'mmHg', 115 + (n % 29), at)],
  [2, (at, n) => recordOf('BloodPressureDiastolic', 'Cuff', 'mmHg', 70 + (n % 19), at)],
  [60, (at, n) => recordOf('StepCount', WATCH, 'count', 20 + (n % 251), at, 10)],
  [40, (at, n) => recordOf('ActiveEnergyBurned', WATCH, 'Cal', 1 + (n % 17), at, 10)],
  [1, (at, n) => recordOf('RestingHeartRate', WATCH, 'count/min', 52 + (n % 11), at)],
];

/** A made-up Apple Health export. Like a real one, it lists all the years of one type before the next type. */
export function* appleHealthSample(days: number, untilAt: number): Generator<string> {
  yield '<?xml version="1.0" encoding="UTF-8"?>\n<HealthData locale="en_US">\n';
  for (const [count, write] of types)
    for (let day = days; day > 0; day--) {
      const morningAt = untilAt - (untilAt % DAY_MS) - day * DAY_MS + 6 * HOUR_MS;
      yield Array.from({ length: count }, (_, i) =>
        write(morningAt + (i * 15 * HOUR_MS) / count, (day + i) * 7919),
      ).join('');
    }
  yield '</HealthData>\n';
}
