import { describe, expect, test } from 'vitest';
import { groupIntoReadings, toMeasurements } from '../readings/reading';
import { MINUTE_MS } from '../time/durations';
import { homeThresholdsFor, reaches } from './pressureAverage';
import { progressOf } from './weekProgress';
import { acceptsReadingAt, nextSlotOf } from './weekSchedule';

const week = { id: 'week', startDay: '2026-03-01' };

/** `dayNumber` is the day of March 2026, and `time` is local to `utcOffsetMin`. */
const createMoment = (dayNumber, time, utcOffsetMin = 0) => ({
  at: Date.parse(`2026-03-0${dayNumber}T${time}Z`) - utcOffsetMin * MINUTE_MS,
  utcOffsetMin,
});

/** Returns one reading per item of `pressures`, a minute apart. */
const createReadings = (dayNumber, time, pressures, overrides = {}) =>
  pressures.flatMap((pressure, index) => {
    const [systolic, diastolic] = pressure.split('/').map(Number);
    const { at, utcOffsetMin } = createMoment(dayNumber, time, overrides.utcOffsetMin);
    const details = { takenAt: at + index * MINUTE_MS, utcOffsetMin, source: 'manual', ...overrides };
    return groupIntoReadings(toMeasurements(`${at}-${index}`, { systolic, diastolic }, details));
  });

const createFullDay = (dayNumber) => [
  ...createReadings(dayNumber, '07:00', ['138/86', '134/84']),
  ...createReadings(dayNumber, '20:00', ['130/82', '126/80']),
];

describe('the result', () => {
  const dayOne = ['07:00', '20:00'].flatMap((time) => createReadings(1, time, ['160/100', '160/100']));
  const daysTwoToFour = [2, 3, 4].flatMap(createFullDay);

  test('excludes day one and gives morning, evening and overall averages with counts', () => {
    expect(progressOf(week, [...dayOne, ...[2, 3, 4, 5, 6, 7].flatMap(createFullDay)]).result).toEqual({
      morning: { count: 12, values: { systolic: 136, diastolic: 85 } },
      evening: { count: 12, values: { systolic: 128, diastolic: 81 } },
      overall: { count: 24, values: { systolic: 132, diastolic: 83 } },
    });
  });

  test('exists with four measured days and twelve readings after day one', () => {
    expect(progressOf(week, [...dayOne, ...daysTwoToFour]).result.overall.count).toBe(12);
  });

  test('is absent with eleven readings after day one', () => {
    expect(progressOf(week, [...dayOne, ...daysTwoToFour.slice(1)]).result).toBeUndefined();
  });

  test('is absent with three measured days', () => {
    expect(progressOf(week, daysTwoToFour).result).toBeUndefined();
  });
});

describe('slot assignment', () => {
  const listFilledSlots = (readings) =>
    progressOf(week, readings)
      .slots.filter((slot) => slot.readings.length > 0)
      .map((slot) => `${slot.day} ${slot.part} ${slot.readings.map(({ values }) => values.systolic)}`);

  test('only the first two readings of a slot count', () => {
    const readings = [
      ...createReadings(2, '07:00', ['150/90']),
      ...createReadings(2, '09:00', ['140/85', '120/70', '118/70']),
    ];
    expect(listFilledSlots(readings)).toEqual(['2026-03-02 morning 150,140']);
  });

  test('a sitting that spans noon belongs to the morning', () => {
    const readings = createReadings(2, '11:59', ['130/80', '131/80']);
    expect(listFilledSlots(readings)).toEqual(['2026-03-02 morning 130,131']);
  });

  test('a reading at 00:30 belongs to the previous evening', () => {
    expect(listFilledSlots(createReadings(4, '00:30', ['133/80']))).toEqual(['2026-03-03 evening 133']);
  });

  test('a reading is assigned by its own UTC offset', () => {
    const readings = createReadings(5, '07:00', ['134/80'], { utcOffsetMin: -480 });
    expect(listFilledSlots(readings)).toEqual(['2026-03-05 morning 134']);
  });

  test('a reading at 14:00 belongs to no slot', () => {
    expect(listFilledSlots(createReadings(3, '14:00', ['132/80']))).toEqual([]);
  });

  test('a reading without a time belongs to no slot', () => {
    expect(listFilledSlots(createReadings(6, '08:00', ['135/80'], { dateOnly: true }))).toEqual([]);
  });
});

test.each([
  [1, '01:00', { day: '2026-03-01', part: 'morning', open: false }],
  [2, '02:59', { day: '2026-03-01', part: 'evening', open: true }],
  [2, '08:00', { day: '2026-03-02', part: 'evening', open: false }],
  [3, '11:59', { day: '2026-03-03', part: 'morning', open: true }],
  [3, '12:00', { day: '2026-03-03', part: 'evening', open: false }],
])(
  'with only the second morning complete, the next slot on day %i at %s is %o',
  (dayNumber, time, expected) => {
    const progress = progressOf(week, createReadings(2, '07:00', ['130/80', '130/80']));
    expect(nextSlotOf(progress, createMoment(dayNumber, time))).toMatchObject(expected);
  },
);

test('there is no next slot after the last evening', () => {
  expect(nextSlotOf(progressOf(week, []), createMoment(8, '03:00'))).toBeUndefined();
});

test.each([
  ['12:02', true],
  ['12:20', false],
])('after a first reading at 11:58, the morning accepts a second at %s: %s', (time, expected) => {
  const [morning] = progressOf(week, createReadings(1, '11:58', ['130/80'])).slots;
  expect(acceptsReadingAt(morning, createMoment(1, time))).toBe(expected);
});

describe('home thresholds', () => {
  const [european] = homeThresholdsFor({ ageYears: 60, pregnant: false });

  test.each([
    [134.4, 84.4, false],
    [134.5, 70, true],
    [118, 85, true],
  ])('%f/%f, rounded as displayed, reaches 135/85: %s', (systolic, diastolic, expected) => {
    expect(reaches({ systolic, diastolic }, european)).toBe(expected);
  });

  test('none applies under 18', () => {
    expect(homeThresholdsFor({ ageYears: 16, pregnant: false })).toEqual([]);
  });
});
