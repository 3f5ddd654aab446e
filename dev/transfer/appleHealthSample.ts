import { DAY_MS, HOUR_MS, MINUTE_MS } from '@health/domain/time/durations';

const WATCH = 'Apple Watch';
const DEVICE =
  'device="&lt;&lt;HKDevice: 0x283d1c0a0&gt;, name:Apple Watch, manufacturer:Apple Inc., model:Watch, hardware:Watch6,2, software:9.6&gt;"';

const formatDate = (at: number): string =>
  `${new Date(at).toISOString().slice(0, 19).replace('T', ' ')} +0000`;

function formatRecord(
  type: string,
  source: string,
  unit: string,
  value: number,
  at: number,
  minutes = 0,
): string {
  const endAt = at + minutes * MINUTE_MS;
  const dates = `creationDate="${formatDate(endAt)}" startDate="${formatDate(at)}" endDate="${formatDate(endAt)}"`;
  return ` <Record type="HKQuantityTypeIdentifier${type}" sourceName="${source}" sourceVersion="9.6" ${DEVICE} unit="${unit}" ${dates} value="${value}"/>\n`;
}

/** For each type, the record count per day and the formatter of one record. */
const recordTypes: [count: number, write: (at: number, n: number) => string][] = [
  [1, (at, n) => formatRecord('BodyMass', 'Scale', 'lb', 170 + (n % 9), at)],
  [300, (at, n) => formatRecord('HeartRate', WATCH, 'count/min', 55 + (n % 61), at + (n % 50) * 1000)],
  [2, (at, n) => formatRecord('BloodPressureSystolic', 'Cuff', 'mmHg', 115 + (n % 29), at)],
  [2, (at, n) => formatRecord('BloodPressureDiastolic', 'Cuff', 'mmHg', 70 + (n % 19), at)],
  [60, (at, n) => formatRecord('StepCount', WATCH, 'count', 20 + (n % 251), at, 10)],
  [40, (at, n) => formatRecord('ActiveEnergyBurned', WATCH, 'Cal', 1 + (n % 17), at, 10)],
  [1, (at, n) => formatRecord('RestingHeartRate', WATCH, 'count/min', 52 + (n % 11), at)],
];

/** Generates a synthetic Apple Health export. As in a real one, records are ordered by type and then by date. */
export function* generateAppleHealthSample(dayCount: number, untilAt: number): Generator<string> {
  yield '<?xml version="1.0" encoding="UTF-8"?>\n<HealthData locale="en_US">\n';
  for (const [count, formatXml] of recordTypes)
    for (let day = dayCount; day > 0; day--) {
      const morningAt = untilAt - (untilAt % DAY_MS) - day * DAY_MS + 6 * HOUR_MS;
      yield Array.from({ length: count }, (_, i) =>
        formatXml(morningAt + (i * 15 * HOUR_MS) / count, (day + i) * 7919),
      ).join('');
    }
  yield '</HealthData>\n';
}
