import { inputsOf, noise } from '@health/dev/insights/inventedDays';
import { array, assert, constant, double, oneof, property, record } from 'fast-check';
import { expect, test } from 'vitest';
import { createFormats } from '../format/formats';
import { metrics } from '../metrics/catalogue';
import { groupIntoReadings, toMeasurements } from '../readings/reading';
import { addDays } from '../time/localDay';
import { tableConverter } from '../units/converter';
import { dailyInsights } from './dailyInsights';
import { findingsOf } from './findings';
import { insightMetrics } from './insightInputs';
import { describeFinding } from './wording';

const formats = createFormats('en-GB', { units: 'metric' }, tableConverter);

const said = (inputs, kind, shown = formats) =>
  findingsOf(inputs)
    .filter((finding) => finding.kind === kind)
    .map((finding) => Object.values(describeFinding(finding, shown)).join('. '));

function fullHistory(dayCount) {
  const draw = noise(1);
  const [steps, sodiumMg] = [draw(dayCount, 12_000, 1500), draw(dayCount, 2600, 700)];
  return {
    steps,
    sodiumMg,
    systolic: draw(dayCount, 118, 2).map((value, i) => value + (sodiumMg[i - 1] ?? 2600) / 250),
    asleepMin: draw(dayCount, 300, 15).map((value, i) => value + (steps[i - 1] ?? 12_000) / 60),
    diastolic: draw(dayCount, 80, 3),
    weight: draw(dayCount, 80, 0.3),
    activeMin: draw(dayCount, 40, 10),
    efficiencyPct: draw(dayCount, 88, 3),
    restingHr: draw(dayCount, 58, 2),
    intakeKcal: draw(dayCount, 2300, 150),
  };
}

test('three days of readings already give an average and a streak', () => {
  const inputs = inputsOf({ systolic: [130, 134, 132], diastolic: [80, 84, 82] });
  expect(said(inputs, 'average')).toEqual([
    'Your blood pressure this past week. You averaged 132/82 mmHg, from 3 days.',
  ]);
  expect(said(inputs, 'streak')).toEqual([
    expect.stringMatching(
      /^3 days in a row\. You have measured your blood pressure every day since Friday,? 5 June\.$/,
    ),
  ]);
  expect(findingsOf(inputsOf({ systolic: [130, 134] }))).toEqual([]);
});

test('a week is set against the user’s own four weeks before, in their units', () => {
  const inputs = inputsOf({ weight: [...Array(40).fill(90), ...Array(28).fill(80), ...Array(7).fill(79)] });
  expect(said(inputs, 'change', createFormats('en-GB', { units: 'imperial' }, tableConverter))).toEqual([
    'Lower weight lately. You averaged 174.2 lb over the last week, and 176.4 lb in the four weeks before.',
  ]);
});

test('a gap within the usual scatter is called neither a change nor steady', () => {
  const inputs = inputsOf({
    steps: [...Array(28).fill(8000), 2000, 16_000, 3000, 19_000, 4000, 18_000, 5000],
  });
  expect(findingsOf(inputs).map(({ kind }) => kind)).toEqual(['average']);
  expect(said(inputsOf({ steps: Array(35).fill(7000) }), 'change')[0]).toMatch(/^Steady steps/);
});

test('a missed day or a day short of the range ends a streak', () => {
  const lengthOf = (steps) =>
    findingsOf(inputsOf({ steps })).find(({ kind }) => kind === 'streak')?.subject.days.length;
  expect(lengthOf([9000, 7999, 8000, 9000, 9000, 9000])).toBe(4);
  expect(lengthOf([9000, undefined, 9000, 9000, 9000])).toBe(3);
  expect(lengthOf([9000, 9000, 9000, 9000, undefined])).toBeUndefined();
  expect(said(inputsOf({ asleepMin: Array(200).fill(450) }), 'streak')).toEqual([
    'Over 56 nights in a row. You have slept 7 hours or more every night for over eight weeks.',
  ]);
});

test('weekends are set against weekdays', () => {
  const asleepMin = Array.from({ length: 14 }, (_, i) => (i % 7 >= 5 ? 490 : 400));
  expect(said(inputsOf({ asleepMin }), 'weekend')).toEqual([
    'More sleep at weekends. You averaged 8 h 10 min a night at weekends, and 6 h 40 min on weekdays.',
  ]);
});

test('mornings are set against the evenings of the same days', () => {
  const taken = (time, systolic, diastolic) =>
    toMeasurements(
      time,
      { systolic, diastolic },
      { takenAt: Date.parse(`2026-06-${time}Z`), utcOffsetMin: 0 },
    );
  const pressures = groupIntoReadings([
    ...['03', '04', '05'].flatMap((day) => [
      ...taken(`${day}T07:00`, 136, 85),
      ...taken(`${day}T20:00`, 128, 81),
    ]),
    ...taken('06T07:00', 170, 100),
  ]);
  expect(said({ ...inputsOf({}), pressures }, 'timeOfDay')).toEqual([
    'Higher blood pressure in the mornings. You averaged 136/85 mmHg in the mornings, and 128/81 mmHg in the evenings.',
  ]);
});

test('each day has one to three insights, none of them yesterday’s, and lasting ones come round weekly', () => {
  const inputs = inputsOf(fullHistory(120));
  const topicsByDay = Array.from({ length: 28 }, (_, i) =>
    dailyInsights({ ...inputs, today: addDays(inputs.today, -i) }, formats).map(({ id }) =>
      id.slice(11).replace('average', 'change'),
    ),
  );
  for (const [i, topics] of topicsByDay.entries()) {
    expect([1, 2, 3]).toContain(topics.length);
    expect(topics.filter((topic) => topicsByDay[i + 1]?.includes(topic))).toEqual([]);
  }
  for (const lasting of ['link.systolic.sodiumMg', 'link.asleepMin.steps', 'burn.totalKcal'])
    expect(topicsByDay.flat().filter((topic) => topic === lasting)).toHaveLength(4);
});

test('older years, today’s data and the order of the rollups change nothing', () => {
  const long = fullHistory(500);
  const year = inputsOf(
    Object.fromEntries(Object.entries(long).map(([metric, values]) => [metric, values.slice(-364)])),
  );
  const todays = inputsOf({ systolic: [200], steps: [10] }, addDays(year.today, 1)).rollups;
  expect(findingsOf({ ...year, rollups: [...inputsOf(long).rollups, ...todays].reverse() })).toEqual(
    findingsOf(year),
  );
});

test.each([
  [{ ageYears: 16 }, ['asleepMin', 'restingHr', 'systolic']],
  [{ pregnant: true }, ['asleepMin', 'restingHr', 'systolic']],
  [{ type1Diabetes: true }, ['asleepMin', 'restingHr', 'systolic']],
  [{ type1Diabetes: true, sleepDisorder: true }, ['restingHr', 'systolic']],
])('with %o, insights speak only of %o', (circumstances, allowed) => {
  const inputs = inputsOf(fullHistory(120));
  const findings = findingsOf({ ...inputs, person: { ...inputs.person, ...circumstances } });
  expect([...new Set(findings.flatMap(({ metric, habit = metric }) => [metric, habit]))].sort()).toEqual(
    allowed,
  );
});

test('any history gives readable words and findings that survive being stored', () => {
  const seriesOf = (metric) => {
    const { min, max } = metrics[metric].bounds;
    const value = oneof(constant(undefined), constant(min), {
      weight: 6,
      arbitrary: double({ min, max, noNaN: true }),
    });
    return array(value, { maxLength: 70, size: 'max' });
  };
  const histories = record(Object.fromEntries(insightMetrics.map((metric) => [metric, seriesOf(metric)])));
  assert(
    property(histories, (series) => {
      const findings = findingsOf(inputsOf(series));
      const words = findings.map((finding) => describeFinding(finding, formats));
      expect(JSON.stringify([findings, words])).not.toMatch(/null|NaN|undefined|∞|caus/);
    }),
  );
});
