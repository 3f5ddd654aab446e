import { writeFileSync } from 'node:fs';
import { activityKinds } from '@health/domain/activities/activitySession';
import { classify, type Rule } from '@health/domain/activities/detection/classifier';
import { groupBy } from '@health/domain/lists';
import { fitLimits } from './fitLimits';
import { fitWeights } from './fitWeights';
import { type Example, readRecordings } from './recordings';

const RULES_FILE = require.resolve('@health/domain/activities/detection/fittedRules');

const noCadenceLimits: Rule['limits'] = [
  ['walkingShare', '<=', 0.35],
  ['runningShare', '<=', 0.35],
];

// prettier-ignore
const fitRules = (examples: readonly Example[]): Rule[] => [
  fitWeights(
    examples,
    { kind: 'run', limits: [['runningShare', '>=', 0.5]] },
    ['intensityMg', 'runningShare', 'stepSpread', 'logMedianTilt'],
    15,
  ),
  // An unbroken walking cadence is a walk, whatever the arm does.
  { kind: 'walk', limits: [['walkingShare', '>=', 0.95]] },
  fitWeights(
    examples,
    { kind: 'walk', limits: [['walkingShare', '>=', 0.1]] },
    ['walkingShare', 'runningShare', 'logIntensity', 'logLeastTilt', 'logMedianTilt'],
    2,
  ),
  fitLimits(examples, { kind: 'cycle', limits: noCadenceLimits }, [
    ['steadiness', '>='], ['intensityMg', '>='], ['lowTiltDeg', '<='], ['intensityMg', '<='], ['lowTiltDeg', '>='],
  ]),
  // Road vibration on a fixed wrist. Not fitted, because the recordings contain only exercise bikes.
  { kind: 'cycle', limits: [...noCadenceLimits, ['intensityMg', '>=', 80], ['lowTiltDeg', '<=', 3], ['steadiness', '>=', 0.5]] },
];

function describe(examples: readonly Example[], rulesFor: (person: string) => readonly Rule[]): string {
  const judged = [...groupBy(examples, ({ person }) => person)].flatMap(([person, own]) => {
    const rules = rulesFor(person);
    return own.map((example) => ({ ...example, said: classify(example.features, rules) }));
  });
  const scores = activityKinds.map((kind) => {
    const named = judged.filter(({ said }) => said === kind);
    const right = named.filter(({ label }) => label === kind);
    const real = judged.filter(({ label }) => label === kind);
    return `${kind} ${((2 * right.length) / (named.length + real.length)).toFixed(3)}`;
  });
  const idle = [...groupBy(judged, ({ bout }) => bout).values()].filter(([{ label }]) => label === 'none');
  const mistaken = idle.filter((bout) => bout.filter(({ said }) => said).length > bout.length / 2);
  return `F1 ${scores.join(', ')}; ${mistaken.length} of ${idle.length} idle bouts taken for exercise`;
}

const folder = process.argv[2];
if (!folder) throw new Error('Name a folder of recordings, as docs/methods/activities.md describes.');

const examples = readRecordings(folder);
const rules = fitRules(examples);
const rounded = JSON.stringify(rules, (_, value: unknown) =>
  typeof value === 'number' ? Number(value.toPrecision(4)) : value,
);
writeFileSync(
  RULES_FILE,
  `import type { Rule } from './classifier';

/** Written by dev/activities/fitting/main.ts. */
export const fittedRules: Rule[] = ${rounded};
`,
);
console.log(`Fitted on everyone: ${describe(examples, () => rules)}`);
console.log(
  `Each person left out: ${describe(examples, (left) => fitRules(examples.filter(({ person }) => person !== left)))}`,
);
