import { createFullInputs, createInsightInputs } from '@health/dev/insights/syntheticDays';
import { array, assert, constant, double, oneof, property, record } from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createFormats } from '../format/formats';
import { metrics } from '../metrics/catalogue';
import { groupIntoReadings, toMeasurements } from '../readings/reading';
import { addDays, daysEnding, daysIn } from '../time/localDay';
import { tableConverter } from '../units/converter';
import { dailyInsights } from './dailyInsights';
import { findingsOf } from './findings';
import { insightMetrics } from './insightInputs';
import { chooseForDay, topicOf } from './rotation';
import { describeFinding } from './wording';

const metricFormats = createFormats('en-GB', { units: 'metric' }, tableConverter);

const listTexts = (inputs, kind, formats = metricFormats) =>
  findingsOf(inputs)
    .filter((finding) => finding.kind === kind)
    .map((finding) => describeFinding(finding, formats))
    .map(({ title, text }) => `${title}. ${text}`);

describe('averages and comparisons', () => {
  test('three days of readings give an average', () => {
    const inputs = createInsightInputs({ systolic: [130, 134, 132], diastolic: [80, 84, 82] });
    expect(listTexts(inputs, 'average')).toEqual([
      'Your blood pressure this past week. You averaged 132/82 mmHg, from 3 days.',
    ]);
  });

  test('two days of readings give no finding', () => {
    expect(findingsOf(createInsightInputs({ systolic: [130, 134] }))).toEqual([]);
  });

  test('the past week is compared with the four weeks before it, in the user’s units', () => {
    const weight = [...Array(40).fill(90), ...Array(28).fill(80), ...Array(7).fill(79)];
    const imperialFormats = createFormats('en-GB', { units: 'imperial' }, tableConverter);
    expect(listTexts(createInsightInputs({ weight }), 'change', imperialFormats)).toEqual([
      'Lower weight lately. You averaged 174.2 lb over the last week, and 176.4 lb in the weeks before.',
    ]);
  });

  test('a large but non-significant difference gives only the average', () => {
    const steps = [...Array(28).fill(8000), 2000, 16_000, 3000, 19_000, 4000, 18_000, 5000];
    expect(findingsOf(createInsightInputs({ steps }))).toMatchObject([{ kind: 'average' }]);
  });

  test('a negligible difference is described as steady', () => {
    const inputs = createInsightInputs({ steps: [...Array(28).fill(7000), ...Array(7).fill(7200)] });
    expect(listTexts(inputs, 'change')).toEqual([expect.stringMatching(/^Steady steps/)]);
  });

  test('blood pressure is not described as steady when only diastolic changed', () => {
    const diastolic = [...Array(28).fill(78), ...Array(7).fill(90)];
    const inputs = createInsightInputs({ systolic: Array(35).fill(128), diastolic });
    expect(listTexts(inputs, 'change')).toEqual([]);
  });

  test('days with zero steps are excluded as not worn', () => {
    const inputs = createInsightInputs({ steps: [6000, 0, 6000, 0, 6000] });
    expect(listTexts(inputs, 'average')).toEqual([expect.stringContaining('6,000 steps a day, from 3 days')]);
  });

  test('weekends are compared with weekdays', () => {
    const asleepMin = Array.from({ length: 14 }, (_, index) => (index % 7 >= 5 ? 490 : 400));
    expect(listTexts(createInsightInputs({ asleepMin }), 'weekend')).toEqual([
      'More sleep at weekends. You averaged 8 h 10 min a night at weekends, and 6 h 40 min on weekdays.',
    ]);
  });

  test('mornings are compared with evenings on the days that have both', () => {
    const createPressure = (time, systolic, diastolic) =>
      toMeasurements(time, { systolic, diastolic }, { takenAt: Date.parse(`${time}Z`), utcOffsetMin: 0 });
    const pressures = groupIntoReadings([
      ...['2026-06-03', '2026-06-04', '2026-06-05'].flatMap((day) => [
        ...createPressure(`${day}T07:00`, 136, 85),
        ...createPressure(`${day}T20:00`, 128, 81),
      ]),
      ...createPressure('2026-06-06T07:00', 170, 100),
    ]);
    expect(listTexts({ ...createInsightInputs({}), pressures }, 'timeOfDay')).toEqual([
      'Higher blood pressure in the mornings. You averaged 136/85 mmHg in the mornings, and 128/81 mmHg in the evenings.',
    ]);
  });
});

describe('streaks', () => {
  const getStreakLength = (steps) =>
    findingsOf(createInsightInputs({ steps })).find(({ kind }) => kind === 'streak')?.subject.days.length;

  test('three consecutive days of readings give a streak', () => {
    expect(listTexts(createInsightInputs({ systolic: [130, 134, 132] }), 'streak')).toEqual([
      expect.stringMatching(
        /^Blood pressure taken 3 days in a row\. You have measured your blood pressure every day since Friday,? 5 June\.$/,
      ),
    ]);
  });

  test('a day below the step range restarts the streak', () => {
    expect(getStreakLength([9000, 7999, 8000, 9000, 9000, 9000])).toBe(4);
  });

  test('a missing day restarts the streak', () => {
    expect(getStreakLength([9000, undefined, 9000, 9000, 9000])).toBe(3);
  });

  test('a run that ended before yesterday is not a streak', () => {
    expect(getStreakLength([9000, 9000, 9000, 9000, undefined])).toBeUndefined();
  });

  test('a streak longer than the window is described as over eight weeks', () => {
    expect(listTexts(createInsightInputs({ asleepMin: Array(200).fill(450) }), 'streak')).toEqual([
      'Enough sleep over 56 nights in a row. You have slept 7 hours or more every night for over eight weeks.',
    ]);
  });
});

describe('daily rotation over four weeks', () => {
  const inputs = createFullInputs(120);
  const topicsByDay = daysIn(daysEnding(inputs.today, 28)).map((today) =>
    chooseForDay(findingsOf({ ...inputs, today }), today)
      .map(topicOf)
      // Both kinds describe the past week, so they count as one topic.
      .map((topic) => topic.replace('average', 'change')),
  );

  test('each day has one to three insights', () => {
    for (const topics of topicsByDay) expect([1, 2, 3]).toContain(topics.length);
  });

  test('no topic appears on consecutive days', () => {
    const repeatedTopics = topicsByDay.flatMap((topics, index) =>
      topics.filter((topic) => topicsByDay[index + 1]?.includes(topic)),
    );
    expect(repeatedTopics).toEqual([]);
  });

  test.each(['link.systolic.sodiumMg', 'link.asleepMin.steps', 'burn.totalKcal'])(
    '%s appears once a week',
    (expectedTopic) => {
      expect(topicsByDay.flat().filter((topic) => topic === expectedTopic)).toHaveLength(4);
    },
  );

  test('dailyInsights returns the chosen findings as dated records', () => {
    const expectedRecords = chooseForDay(findingsOf(inputs), inputs.today).map((finding) => ({
      id: `2026-06-08.${topicOf(finding)}`,
      date: '2026-06-08',
      metric: finding.metric,
      text: expect.stringContaining(describeFinding(finding, metricFormats).text),
    }));
    expect(dailyInsights(inputs, metricFormats)).toEqual(expectedRecords);
  });
});

describe('input window', () => {
  const inputs = createFullInputs(500);

  test('rollups older than 52 weeks are ignored', () => {
    const rollups = inputs.rollups.filter(({ start }) => start >= addDays(inputs.today, -364));
    expect(findingsOf({ ...inputs, rollups })).toEqual(findingsOf(inputs));
  });

  test('today’s rollups are ignored', () => {
    const todayInputs = createInsightInputs({ systolic: [200], steps: [10] }, addDays(inputs.today, 1));
    const rollups = [...inputs.rollups, ...todayInputs.rollups];
    expect(findingsOf({ ...inputs, rollups })).toEqual(findingsOf(inputs));
  });

  test('the order of the rollups has no effect', () => {
    expect(findingsOf({ ...inputs, rollups: [...inputs.rollups].reverse() })).toEqual(findingsOf(inputs));
  });
});

test.each([
  [{ ageYears: 16 }, ['asleepMin', 'restingHr', 'systolic']],
  [{ pregnant: true }, ['asleepMin', 'restingHr', 'systolic']],
  [{ type1Diabetes: true }, ['asleepMin', 'restingHr', 'systolic']],
  [{ type1Diabetes: true, sleepDisorder: true }, ['restingHr', 'systolic']],
])('a person with %o gets findings only for %o', (overrides, expectedMetrics) => {
  const inputs = createFullInputs(120);
  const findings = findingsOf({ ...inputs, person: { ...inputs.person, ...overrides } });
  const usedMetrics = new Set(findings.flatMap(({ metric, habit = metric }) => [metric, habit]));
  expect(usedMetrics).toEqual(new Set(expectedMetrics));
});

test('no history within the metric bounds produces a non-finite or missing value', () => {
  function createSeriesArbitrary(metric) {
    const { min, max } = metrics[metric].bounds;
    const inBounds = { weight: 6, arbitrary: double({ min, max, noNaN: true }) };
    return array(oneof(constant(undefined), constant(min), inBounds), { maxLength: 70, size: 'max' });
  }
  const histories = record(
    Object.fromEntries(insightMetrics.map((metric) => [metric, createSeriesArbitrary(metric)])),
  );
  assert(
    property(histories, (series) => {
      const findings = findingsOf(createInsightInputs(series));
      const texts = findings.map((finding) => describeFinding(finding, metricFormats));
      // JSON.stringify writes NaN and Infinity as null.
      expect(JSON.stringify([findings, texts])).not.toMatch(/null|NaN|undefined|∞/);
    }),
  );
});
