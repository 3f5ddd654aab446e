import { expect, test } from 'vitest';
import { createFormats } from '../format/formats';
import { groupIntoReadings, toMeasurements } from '../readings/reading';
import { tableConverter } from '../units/converter';
import { homeWeekFormSchema, toTypedHomeWeek } from './homeWeekForm';
import { markerFormSchema } from './markerForm';
import { homeThresholdsFor, reaches } from './pressureAverage';
import { initialReportChoices, reportFormSchema } from './reportForm';
import { progressOf } from './weekProgress';
import { nextSlotOf } from './weekSchedule';

const week = { id: 'week', startDay: '2026-03-01' };
const formats = createFormats('en-GB', { units: 'metric' }, tableConverter);

const moment = (day, time, utcOffsetMin = 0) => ({
  at: Date.parse(`2026-03-0${day}T${time}Z`) - utcOffsetMin * 60_000,
  utcOffsetMin,
});

/** Readings a minute apart. */
const sitting = (day, time, pressures, details = {}) =>
  pressures.flatMap((pressure, i) => {
    const [systolic, diastolic] = pressure.split('/').map(Number);
    const { at, utcOffsetMin } = moment(day, time, details.utcOffsetMin);
    const taken = { takenAt: at + i * 60_000, utcOffsetMin, source: 'manual', ...details };
    return groupIntoReadings(toMeasurements(`${day}-${time}-${i}`, { systolic, diastolic }, taken));
  });

const dayOne = ['07:00', '20:00'].flatMap((time) => sitting(1, time, ['160/100', '160/100']));
const fullDay = (day) => [
  ...sitting(day, '07:00', ['138/86', '134/84']),
  ...sitting(day, '20:00', ['130/82', '126/80']),
];
const filled = (readings) =>
  progressOf(week, readings).slots.flatMap((slot) =>
    slot.readings.length > 0
      ? [`${slot.day} ${slot.part} ${slot.readings.map(({ values }) => values.systolic)}`]
      : [],
  );

test('the result drops day one and gives mornings, evenings and the whole with their counts', () => {
  expect(progressOf(week, [...dayOne, ...[2, 3, 4, 5, 6, 7].flatMap(fullDay)]).result).toEqual({
    morning: { count: 12, values: { systolic: 136, diastolic: 85 } },
    evening: { count: 12, values: { systolic: 128, diastolic: 81 } },
    overall: { count: 24, values: { systolic: 132, diastolic: 83 } },
  });
});

test('a result takes four days and twelve readings after day one', () => {
  const threeDays = [2, 3, 4].flatMap(fullDay);
  expect(progressOf(week, [...dayOne, ...threeDays]).result.overall.count).toBe(12);
  expect(progressOf(week, [...dayOne, ...threeDays.slice(1)])).toMatchObject({
    counted: 11,
    result: undefined,
  });
  expect(progressOf(week, threeDays)).toMatchObject({ daysMeasured: 3, result: undefined });
});

test('only the first two readings of a morning count', () => {
  const readings = [
    ...sitting(2, '07:00', ['150/90']),
    ...sitting(2, '09:00', ['140/85', '120/70', '118/70']),
  ];
  expect(filled(readings)).toEqual(['2026-03-02 morning 150,140']);
});

test('a sitting goes by the clock where and when it began', () => {
  expect(
    filled([
      ...sitting(2, '11:59', ['130/80', '131/80']),
      ...sitting(3, '14:00', ['132/80']),
      ...sitting(4, '00:30', ['133/80']),
      ...sitting(5, '07:00', ['134/80'], { utcOffsetMin: -480 }),
      ...sitting(6, '08:00', ['135/80'], { dateOnly: true }),
    ]),
  ).toEqual(['2026-03-02 morning 130,131', '2026-03-03 evening 133', '2026-03-05 morning 134']);
});

test('what is next follows the clock, and passes over what was missed or is done', () => {
  const progress = progressOf(week, sitting(2, '07:00', ['130/80', '130/80']));
  const next = (day, time) => nextSlotOf(progress, moment(day, time));
  expect(next(1, '01:00')).toMatchObject({ day: '2026-03-01', part: 'morning', open: false });
  expect(next(2, '02:59')).toMatchObject({ day: '2026-03-01', part: 'evening', open: true });
  expect(next(2, '08:00')).toMatchObject({ day: '2026-03-02', part: 'evening', open: false });
  expect(next(3, '11:59')).toMatchObject({ day: '2026-03-03', part: 'morning', open: true });
  expect(next(3, '12:00')).toMatchObject({ day: '2026-03-03', part: 'evening', open: false });
  expect(next(8, '03:00')).toBeUndefined();
});

test('either number reaches a threshold, as it is shown', () => {
  const [european, american] = homeThresholdsFor({ ageYears: 60, pregnant: false });
  expect(reaches({ systolic: 134.4, diastolic: 84.4 }, european)).toBe(false);
  expect(reaches({ systolic: 134.5, diastolic: 70 }, european)).toBe(true);
  expect(reaches({ systolic: 118, diastolic: 80 }, american)).toBe(true);
  expect(homeThresholdsFor({ ageYears: 16, pregnant: false })).toEqual([]);
});

test('a week planned after noon starts tomorrow, and each reminder must fall in its part of the day', async () => {
  const typed = toTypedHomeWeek(undefined, moment(1, '12:00'));
  const schema = homeWeekFormSchema('2026-03-01', formats);
  expect(await schema.validate(typed)).toMatchObject({
    startDay: '2026-03-02',
    morningMinute: 420,
    eveningMinute: 1140,
  });
  await expect(schema.validate({ ...typed, morningMinute: '13:00' })).rejects.toThrow(
    'between 3:00 and 12:00',
  );
  expect(await schema.validate({ ...typed, remind: false, morningMinute: '' })).toEqual({
    startDay: '2026-03-02',
    remind: false,
  });
});

test('a marker needs words and a real day that has come', async () => {
  const schema = markerFormSchema('2026-03-01');
  await expect(schema.validate({ label: '  ', day: '2026-03-01' })).rejects.toThrow('Say what changed');
  await expect(schema.validate({ label: 'Dose', day: '2026-02-30' })).rejects.toThrow('Enter a full date');
  await expect(schema.validate({ label: 'Dose', day: '2026-03-02' })).rejects.toThrow('future');
});

test('a report starts on the local paper with notes off, and its days must be in order', async () => {
  const choices = initialReportChoices({ from: '2026-03-01', until: '2026-03-08' }, '2026-03-04', 'es-US');
  expect(choices).toMatchObject({
    firstDay: '2026-03-01',
    lastDay: '2026-03-04',
    paper: 'Letter',
    notes: false,
  });
  expect(initialReportChoices(undefined, '2026-03-04', 'de-DE').paper).toBe('A4');
  await expect(
    reportFormSchema('2026-03-04').validate({ ...choices, lastDay: '2026-02-28' }),
  ).rejects.toThrow('The last day cannot be before the first');
});
