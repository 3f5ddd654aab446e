// Fits the sleep model: tsx dev/sleep/fit.ts FOLDER
// The folder has a CSV file for each person, with a row every 30 seconds and the columns `counts` and `stage`.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { mean } from '@health/domain/lists';
import { roundTo } from '@health/domain/metrics/rounding';
import { scoreSleep } from '@health/domain/sleep/scoreSleep';
import { type SleepFeatures, sleepFeatures, sleepFeaturesOf } from '@health/domain/sleep/sleepFeatures';
import { figuresOf } from '@health/domain/sleep/timeline';
import { Matrix, solve } from 'ml-matrix';

interface Night {
  movement: (number | null)[];
  /** By polysomnography. Nothing where the epoch cannot be scored. */
  asleep: (boolean | undefined)[];
}

const EPOCH_S = 30;
const NEWTON_STEPS = 8;

function readNight(path: string): Night {
  const [header = [], ...rows] = readFileSync(path, 'utf8')
    .trim()
    .split(/\r?\n/)
    .map((line) => line.split(','));
  const column = (name: string): string[] => rows.map((row) => row[header.indexOf(name)] ?? '');
  const movement = column('counts').map((counts) => (counts === '' ? null : Number(counts)));
  return {
    movement,
    asleep: column('stage').map((stage, i) => (stage && movement[i] !== null ? stage !== 'wake' : undefined)),
  };
}

const scored = <Item>(night: Night, items: readonly Item[]): Item[] =>
  items.filter((_, i) => night.asleep[i] !== undefined);

/** Logistic regression for wake, by Newton's method with a light ridge. */
function fit(nights: readonly Night[]): SleepFeatures {
  const epochs = nights.flatMap((night) => scored(night, sleepFeaturesOf(night.movement, EPOCH_S)));
  const inputs = new Matrix(sleepFeatures.map((name) => epochs.map((epoch) => epoch[name])));
  const transposed = inputs.transpose();
  const awake = nights.flatMap((night) => scored(night, night.asleep).map((asleep) => Number(!asleep)));
  const weights = Matrix.zeros(1, sleepFeatures.length);
  for (let step = 0; step < NEWTON_STEPS; step++) {
    const chances = weights
      .mmul(inputs)
      .getRow(0)
      .map((logOdds) => 1 / (1 + Math.exp(-logOdds)));
    const slope = Matrix.rowVector(awake).subRowVector(chances).mmul(transposed).sub(weights);
    const curvature = inputs
      .clone()
      .mulRowVector(chances.map((chance) => chance * (1 - chance)))
      .mmul(transposed);
    weights.add(solve(curvature.add(Matrix.eye(sleepFeatures.length)), slope.transpose()).transpose());
  }
  return Object.fromEntries(
    sleepFeatures.map((name, i) => [name, roundTo(weights.get(0, i), 3)]),
  ) as SleepFeatures;
}

function agreement(
  nights: readonly Night[],
  weightsFor: (night: Night) => SleepFeatures,
): Record<string, number> {
  const byNight = nights.map((night) => ({
    truth: scored(night, night.asleep).map(Boolean),
    said: scored(night, scoreSleep(night.movement, EPOCH_S, weightsFor(night))),
  }));
  const epochs = byNight.flatMap(({ truth, said }) =>
    truth.map((asleep, i) => ({ asleep, right: asleep === said[i] })),
  );
  const rightShare = (some: typeof epochs): number => mean(some.map(({ right }) => Number(right)));
  const share = (side: 'truth' | 'said'): number => mean(byNight.flatMap((night) => night[side].map(Number)));
  const errors = (figure: 'asleepMin' | 'awakenings'): number[] =>
    byNight.map(({ truth, said }) => figuresOf(said, EPOCH_S)[figure] - figuresOf(truth, EPOCH_S)[figure]);
  const byChance = share('truth') * share('said') + (1 - share('truth')) * (1 - share('said'));
  const figures = {
    kappa: (rightShare(epochs) - byChance) / (1 - byChance),
    sleepFound: rightShare(epochs.filter(({ asleep }) => asleep)),
    wakeFound: rightShare(epochs.filter(({ asleep }) => !asleep)),
    asleepBiasMin: mean(errors('asleepMin')),
    asleepErrorMin: mean(errors('asleepMin').map(Math.abs)),
    awakeningsError: mean(errors('awakenings').map(Math.abs)),
  };
  return Object.fromEntries(Object.entries(figures).map(([name, value]) => [name, roundTo(value, 3)]));
}

const [folder] = process.argv.slice(2);
if (!folder) throw new Error('Name the folder of recordings.');
const recorded = readdirSync(folder)
  .filter((name) => name.endsWith('.csv'))
  .map((name) => readNight(join(folder, name)));
const fitted = fit(recorded);
writeFileSync(
  join(__dirname, '../../packages/domain/src/sleep/sleepWeights.generated.ts'),
  `// Written by dev/sleep/fit.ts.\nexport const sleepWeights = ${JSON.stringify(fitted, null, 2)};\n`,
);
console.table({
  'fitted on everyone': agreement(recorded, () => fitted),
  'each person left out': agreement(recorded, (night) => fit(recorded.filter((other) => other !== night))),
});
