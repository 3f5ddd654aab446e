import { linksOn } from '@health/dev/insights/replayedDays';
import { createInsightInputs, createSeriesGenerator } from '@health/dev/insights/syntheticDays';
import { describe, expect, test } from 'vitest';
import { createFormats } from '../format/formats';
import { daysEnding, daysIn } from '../time/localDay';
import { tableConverter } from '../units/converter';
import { describeFinding } from './wording';

const formats = createFormats('en-GB', { units: 'metric' }, tableConverter);
const MMHG_PER_MG_SODIUM = 0.004;

function findLinksIn(series) {
  const { today, rollups } = createInsightInputs(series);
  return linksOn(today, rollups);
}

const addOffsets = (values, getOffset) => values.map((value, index) => value + getOffset(index));

function createHistories(createSeries, historyCount) {
  const generate = createSeriesGenerator(1);
  return Array.from({ length: historyCount }, () => createSeries(generate));
}

function measureLinkRate(createSeries, historyCount = 200) {
  const histories = createHistories(createSeries, historyCount);
  return histories.filter((series) => findLinksIn(series).length > 0).length / historyCount;
}

function createSodiumSeries(generate = createSeriesGenerator(1)) {
  const sodiumMg = generate(70, 2600, 700);
  const getSodiumEffect = (index) => MMHG_PER_MG_SODIUM * ((sodiumMg[index - 1] ?? 2600) - 2600);
  return {
    sodiumMg,
    systolic: addOffsets(generate(70, 128, 3), getSodiumEffect),
    intakeKcal: generate(70, 2100, 100),
  };
}

function createSleepSeries(dayCount) {
  const generate = createSeriesGenerator(2);
  const asleepMin = generate(dayCount, 420, 50);
  const restingHr = addOffsets(generate(dayCount, 58, 0.5), (index) => (420 - asleepMin[index]) / 30);
  return { asleepMin, restingHr };
}

describe('a real effect', () => {
  test('sodium is paired with the next day’s pressure', () => {
    expect(findLinksIn(createSodiumSeries())).toMatchObject([
      { habit: 'sodiumMg', metric: 'systolic', dayCount: 69 },
    ]);
  });

  test('a link is worded as "goes with", in display units and with its day count', () => {
    const [link] = findLinksIn(createSodiumSeries());
    expect(describeFinding(link, formats)).toEqual({
      title: 'More sodium goes with higher blood pressure',
      text: expect.stringMatching(
        /^An extra [\d,]+ mg of sodium goes with a top number about \d mmHg higher the next day\. Seen over 69 days\.$/,
      ),
    });
  });

  test('the confidence interval contains the true effect in at least 90% of histories', () => {
    const links = createHistories(createSodiumSeries, 200).flatMap(findLinksIn);
    const coveringLinks = links.filter(({ effect, habitStep }) => {
      const trueEffect = MMHG_PER_MG_SODIUM * habitStep;
      return effect.low < trueEffect && trueEffect < effect.high;
    });
    expect(coveringLinks.length).toBeGreaterThanOrEqual(180);
  });

  test('sleep is paired with the resting heart rate of the waking day', () => {
    const titles = findLinksIn(createSleepSeries(28)).map((link) => describeFinding(link, formats).title);
    expect(titles).toEqual(['Longer sleep goes with lower resting heart rate']);
  });

  test('steps and active minutes yield a single link to sleep', () => {
    const generate = createSeriesGenerator(3);
    const steps = generate(70, 8000, 2500);
    const asleepMin = addOffsets(generate(70, 420, 25), (index) => ((steps[index - 1] ?? 8000) - 8000) / 80);
    const activeMin = addOffsets(generate(70, 0, 6), (index) => steps[index] / 200);
    expect(findLinksIn({ steps, activeMin, asleepMin })).toMatchObject([
      { habit: 'steps', metric: 'asleepMin', pairsTried: 2 },
    ]);
  });

  test('blood pressure keeps a link for each habit', () => {
    const generate = createSeriesGenerator(6);
    const steps = generate(140, 8000, 2000);
    const asleepMin = generate(140, 420, 60);
    const systolic = asleepMin.map((minutes, index) => 160 - minutes / 20 - (steps[index - 1] ?? 8000) / 700);
    const habits = findLinksIn({ steps, asleepMin, systolic }).map(({ habit }) => habit);
    expect(habits.sort()).toEqual(['asleepMin', 'steps']);
  });

  test('weight that oscillates with pressure over a year is detected in over 90% of histories', () => {
    const getOscillation = (index) => 3 * Math.sin(index / 35);
    const createSeries = (generate) => ({
      weight: addOffsets(generate(364, 80, 0.4), getOscillation),
      systolic: addOffsets(generate(364, 128, 5), getOscillation),
    });
    expect(measureLinkRate(createSeries, 40)).toBeGreaterThan(0.9);
  });
});

describe('insufficient evidence', () => {
  test('27 paired days yield no link', () => {
    expect(findLinksIn(createSleepSeries(27))).toEqual([]);
  });

  test('sodium from partly logged days is ignored', () => {
    expect(findLinksIn({ ...createSodiumSeries(), intakeKcal: Array(70).fill(400) })).toEqual([]);
  });

  test('a constant habit yields no link', () => {
    const asleepMin = createSeriesGenerator(5)(60, 420, 40);
    expect(findLinksIn({ activeMin: Array(60).fill(0), asleepMin })).toEqual([]);
  });

  test('a significant but negligible effect yields no link', () => {
    const steps = createSeriesGenerator(4)(60, 8000, 2500);
    const asleepMin = steps.map((_, index) => 420 + (steps[index - 1] ?? 8000) / 5000);
    expect(findLinksIn({ steps, asleepMin })).toEqual([]);
  });
});

describe('unrelated series', () => {
  const confounders = {
    'a shared trend': (generate) => ({
      steps: addOffsets(generate(100, 4000, 1200), (index) => 80 * index),
      asleepMin: addOffsets(generate(100, 380, 25), (index) => index),
    }),
    'shared seasonality': (generate) => ({
      steps: addOffsets(generate(140, 8000, 1200), (index) => 3000 * Math.sin(index / 25)),
      asleepMin: addOffsets(generate(140, 420, 25), (index) => 50 * Math.sin(index / 25)),
    }),
    'a shared weekday pattern': (generate) => ({
      steps: addOffsets(generate(100, 6000, 1200), (index) => (index % 7 === 5 ? 9000 : 0)),
      asleepMin: addOffsets(generate(100, 400, 25), (index) => (index % 7 === 6 ? 120 : 0)),
    }),
    autocorrelation: (generate) => ({
      steps: generate(100, 9000, 1200, 0.8),
      asleepMin: generate(100, 420, 30, 0.8),
    }),
    'a shared outlier': (generate) => ({
      steps: addOffsets(generate(60, 7000, 1200), (index) => (index === 30 ? 40_000 : 0)),
      asleepMin: addOffsets(generate(60, 420, 30), (index) => (index === 31 ? 350 : 0)),
    }),
    'independent random walks': (generate) => {
      const weightNoise = generate(364, 0, 0.4);
      const pressureNoise = generate(364, 0, 5);
      return {
        weight: addOffsets(generate(364, 80, 0.15, 1), (index) => weightNoise[index]),
        systolic: addOffsets(generate(364, 128, 0.4, 1), (index) => pressureNoise[index]),
      };
    },
  };

  test.each(Object.entries(confounders))(
    'the false-positive rate with %s is at most 3%',
    (_, createSeries) => {
      expect(measureLinkRate(createSeries)).toBeLessThanOrEqual(0.03);
    },
  );

  test('at most 10% of histories ever yield a link when tested on every day', () => {
    const dayCount = 70;
    const createSeries = (generate) => ({
      steps: generate(dayCount, 8000, 2000, 0.3),
      asleepMin: generate(dayCount, 420, 40, 0.2),
      systolic: generate(dayCount, 128, 5, 0.4),
    });
    const falsePositives = createHistories(createSeries, 50).filter((series) => {
      const { today, rollups } = createInsightInputs(series);
      return daysIn(daysEnding(today, dayCount)).some((day) => linksOn(day, rollups).length > 0);
    });
    expect(falsePositives.length).toBeLessThanOrEqual(5);
  });
});
