import { inputsOf, noise } from '@health/dev/insights/inventedDays';
import { expect, test } from 'vitest';
import { createFormats } from '../format/formats';
import { tableConverter } from '../units/converter';
import { findingsOf } from './findings';
import { criticalT } from './statistics/criticalT';
import { describeFinding } from './wording';

const formats = createFormats('en-GB', { units: 'metric' }, tableConverter);
const linksIn = (series) => findingsOf(inputsOf(series)).filter(({ kind }) => kind === 'link');
const plus = (values, extra) => values.map((value, i) => value + extra(i));

function shareWithLink(invent, histories = 200) {
  const draw = noise(1);
  return Array.from({ length: histories }).filter(() => linksIn(invent(draw)).length > 0).length / histories;
}

test.each([
  [0.05, 2, 4.303],
  [0.05, 10, 2.228],
  [0.01, 20, 2.845],
  [0.001, 30, 3.646],
])('the bar for a chance of %f with %i degrees of freedom is the t of the tables', (chance, freedom, t) => {
  expect(Math.abs(criticalT(chance, freedom) / t - 1)).toBeLessThan(freedom < 5 ? 0.05 : 0.01);
});

function saltSensitive(draw) {
  const sodiumMg = draw(70, 2600, 700);
  const systolic = plus(draw(70, 128, 3), (i) => 0.004 * ((sodiumMg[i - 1] ?? 2600) - 2600));
  return { sodiumMg, systolic, intakeKcal: draw(70, 2100, 100) };
}

test('the likely range of a link holds its true size at least nine times in ten', () => {
  const draw = noise(1);
  const holding = Array.from({ length: 200 }, () => linksIn(saltSensitive(draw)))
    .flat()
    .filter(({ effect, habitStep }) => effect.low < 0.004 * habitStep && 0.004 * habitStep < effect.high);
  expect(holding.length).toBeGreaterThanOrEqual(180);
});

test('sodium goes with the next day’s pressure, but not on the word of partly logged days', () => {
  const series = saltSensitive(noise(1));
  const [link, ...others] = linksIn(series);

  expect(others).toEqual([]);
  expect(link).toMatchObject({ habit: 'sodiumMg', metric: 'systolic', dayCount: 69 });
  expect(describeFinding(link, formats)).toEqual({
    title: 'More sodium goes with higher blood pressure',
    text: expect.stringMatching(
      /^An extra [\d,]+ mg of sodium goes with a top number about \d mmHg higher the next day/,
    ),
  });
  expect(linksIn({ ...series, intakeKcal: Array(70).fill(400) })).toEqual([]);
});

test('a night’s sleep is set against the resting rate of the day it ends on', () => {
  const draw = noise(2);
  const asleepMin = draw(60, 420, 50);
  const restingHr = plus(draw(60, 58, 1.5), (i) => (420 - asleepMin[i]) / 30);
  expect(linksIn({ asleepMin, restingHr }).map((link) => describeFinding(link, formats).title)).toEqual([
    'Longer sleep goes with lower resting heart rate',
  ]);
  expect(linksIn({ asleepMin: asleepMin.slice(-27), restingHr })).toEqual([]);
});

test('steps and active minutes give one link between them', () => {
  const draw = noise(3);
  const steps = draw(70, 8000, 2500);
  const asleepMin = plus(draw(70, 420, 25), (i) => ((steps[i - 1] ?? 8000) - 8000) / 80);
  const activeMin = plus(draw(70, 0, 6), (i) => steps[i] / 200);
  expect(linksIn({ steps, activeMin, asleepMin })).toMatchObject([
    { habit: 'steps', metric: 'asleepMin', pairsTried: 2 },
  ]);
});

test('weight that rises and falls with pressure over months is found', () => {
  const found = shareWithLink((draw) => {
    const swingKg = (i) => 3 * Math.sin(i / 35);
    return { weight: plus(draw(364, 80, 0.4), swingKg), systolic: plus(draw(364, 128, 5), swingKg) };
  }, 40);
  expect(found).toBeGreaterThan(0.9);
});

test.each([
  [
    'a shared drift',
    (draw) => ({
      steps: plus(draw(100, 4000, 1200), (i) => 80 * i),
      asleepMin: plus(draw(100, 380, 25), (i) => i),
    }),
  ],
  [
    'a shared season',
    (draw) => ({
      steps: plus(draw(140, 8000, 1200), (i) => 3000 * Math.sin(i / 25)),
      asleepMin: plus(draw(140, 420, 25), (i) => 50 * Math.sin(i / 25)),
    }),
  ],
  [
    'a shared weekly rhythm',
    (draw) => ({
      steps: plus(draw(100, 6000, 1200), (i) => (i % 7 === 5 ? 9000 : 0)),
      asleepMin: plus(draw(100, 400, 25), (i) => (i % 7 === 6 ? 120 : 0)),
    }),
  ],
  [
    'days that resemble their neighbours',
    (draw) => ({ steps: draw(100, 9000, 1200, 0.8), asleepMin: draw(100, 420, 30, 0.8) }),
  ],
  [
    'one extraordinary day',
    (draw) => ({
      steps: plus(draw(60, 7000, 1200), (i) => (i === 30 ? 40_000 : 0)),
      asleepMin: plus(draw(60, 420, 30), (i) => (i === 31 ? 350 : 0)),
    }),
  ],
  [
    'weight and pressure that each wander',
    (draw) => {
      const [scale, cuff] = [draw(364, 0, 0.4), draw(364, 0, 5)];
      return {
        weight: plus(draw(364, 80, 0.15, 1), (i) => scale[i]),
        systolic: plus(draw(364, 128, 0.4, 1), (i) => cuff[i]),
      };
    },
  ],
])('%s is hardly ever taken for a link', (_, invent) => {
  expect(shareWithLink(invent)).toBeLessThanOrEqual(0.03);
});

test('a habit that never varies, or an effect too small to matter, gives no link', () => {
  const steps = noise(4)(60, 8000, 2500);
  expect(linksIn({ activeMin: Array(60).fill(0), asleepMin: noise(5)(60, 420, 40) })).toEqual([]);
  expect(linksIn({ steps, asleepMin: steps.map((_, i) => 420 + (steps[i - 1] ?? 8000) / 5000) })).toEqual([]);
});
