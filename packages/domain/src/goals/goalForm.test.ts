import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createFormats } from '../format/formats';
import { toTypedQuantity } from '../input/quantityInput';
import { tableConverter } from '../units/converter';
import { goalPeriods, goals } from './goal';
import { readGoalForm } from './goalForm';
import { goalMetricIds, goalMetrics } from './goalMetrics';
import { suggestionFor, timingOf, toTypedGoal } from './typedGoal';

const man = {
  ageYears: 40,
  sex: 'male',
  heightCm: 175,
  pregnant: false,
  type1Diabetes: false,
  sleepDisorder: false,
};
const formatsIn = (units) => createFormats('en-GB', { units }, tableConverter);
const base = {
  person: man,
  usual: { weight: 80 },
  formats: formatsIn('metric'),
  today: '2026-06-10',
  activeGoals: [],
};

function submit(metric, target, { partnerTarget = '', ...choices } = {}, changes = {}) {
  const setting = { ...base, metric, ...changes };
  const amounts = { target: { text: String(target) }, partnerTarget: { text: String(partnerTarget) } };
  const read = readGoalForm({ ...toTypedGoal(setting), ...amounts, ...choices }, setting);
  return read.ok ? read.value : read.failure.message;
}

function suggested(metric, usual, choices = {}, person = man) {
  const setting = { ...base, metric, person, usual: { weight: 70, ...usual } };
  return suggestionFor(timingOf({ ...toTypedGoal(setting), ...choices }, setting), setting)?.target;
}

test('an underweight target is refused in any direction, with the least that is allowed', () => {
  const refusal = 'At your height that is underweight, a BMI under 18.5. Choose 56.7 kg or more';
  expect([submit('weight', 56), submit('weight', 56, { direction: 'atMost' })]).toEqual([refusal, refusal]);
  expect(submit('weight', '56,7')).toMatchObject({ target: 56.7, startValue: 80, period: 'byDate' });
});

test('more than a kilogram a week is refused, with the earliest date that is allowed', () => {
  const by = (dueDate) => ({ hasDueDate: true, dueDate });
  expect(submit('weight', 76, by('2026-07-07'))).toMatch(
    /more than 1.0 kg a week.*Choose 8 Jul 2026 or later/,
  );
  expect(submit('weight', 76, by('2026-07-08'))).toMatchObject({ dueDate: '2026-07-08' });
  expect(submit('weight', 84, by('2026-07-07'))).toMatch(/a week/);
  expect(submit('weight', 76, { direction: 'atMost', period: 'byDate', dueDate: '2026-07-07' })).toMatch(
    /a week/,
  );
  expect(submit('weight', 76, { ...by('2026-07-07'), startValue: { text: '77' } })).toMatch(/a week/);
  expect(submit('weight', 160, by('2026-07-07'), { formats: formatsIn('imperial') })).toMatch(
    /2.2 lb a week/,
  );
});

test('intake under the floor for the user’s sex is refused, over any period', () => {
  const woman = { person: { ...man, sex: 'female' } };
  expect(submit('intakeKcal', 1499)).toMatch(/^That is under 1,500 kcal a day/);
  expect(submit('intakeKcal', 1199, {}, woman)).toMatch(/^That is under 1,200 kcal a day/);
  expect(submit('intakeKcal', '1,200', {}, woman)).toMatchObject({ target: 1200 });
  expect(submit('intakeKcal', 2000, { period: 'weekly' })).toMatch(/Choose 10,500 kcal or more/);
  expect(submit('intakeKcal', 2000, { period: 'byDate', dueDate: '2026-06-11' })).toMatch(
    /Choose 3,000 kcal/,
  );
});

test.each([
  ['systolic', 85, { partnerTarget: 70 }, /^Under 90\/60/],
  ['systolic', 100, { partnerTarget: 110 }, /^Systolic must exceed diastolic/],
  ['systolic', 120, {}, /^Diastolic target is needed/],
  ['bodyFatPct', 6, { direction: 'atMost' }, /Choose 11.0% or more/],
  ['steps', 0, {}, /^Target must be between/],
  ['steps', 'many', {}, /^Target must be a number/],
  ['steps', 8000, { direction: 'reach' }, /^Starting point is needed/],
  ['steps', 8000, { direction: 'reach', startValue: { text: '9000' } }, /already meets/],
  ['weight', 78, { startValue: { text: '70' } }, /already past/],
  ['steps', 8000, { period: 'byDate', dueDate: '' }, /^Enter a full date/],
  ['steps', 8000, { period: 'byDate', dueDate: '2026-06-09' }, /has passed/],
  ['steps', 8000, { period: 'byDate', dueDate: '2036-06-09' }, /within two years/],
  ['steps', 8000, { remind: true, reminderTime: '' }, /^Enter a full time/],
])('%s at %s with %o is refused', (metric, target, choices, message) => {
  expect(submit(metric, target, choices)).toMatch(message);
});

test.each([
  [18, '8.0%'],
  [85, '13.0%'],
])(
  'at age %i, a low body-fat target is refused by the nearest cited age band',
  (ageYears, expectedMinimum) => {
    const message = submit('bodyFatPct', 6, { direction: 'atMost' }, { person: { ...man, ageYears } });
    expect(message).toContain(`Choose ${expectedMinimum} or more`);
  },
);

test('a second goal of the same shape is refused, but the first can be edited', () => {
  const goal = {
    id: 'g',
    metric: 'steps',
    direction: 'atLeast',
    period: 'daily',
    target: 6000,
    startDay: '2026-01-01',
  };
  expect(submit('steps', 8000, {}, { activeGoals: [goal] })).toMatch(/^You already have/);
  expect(submit('steps', '8,000', {}, { activeGoals: [goal], goal })).toMatchObject({ target: 8000 });
});

test('editing an archived goal is refused while a goal of the same shape is active', () => {
  const shape = { metric: 'steps', direction: 'atLeast', period: 'daily' };
  const goal = { ...shape, id: 'archived', target: 6000, startDay: '2026-01-01' };
  const activeGoals = [{ ...shape, id: 'active' }];
  expect(submit('steps', 8000, {}, { goal, activeGoals })).toMatch(/^You already have/);
});

test('a weight-loss suggestion is a whole number of pounds in imperial units', () => {
  const setting = { ...base, metric: 'weight', usual: { weight: 90.3 }, formats: formatsIn('imperial') };
  const { target } = suggestionFor(timingOf(toTypedGoal(setting), setting), setting);
  expect(setting.formats.metric('weight', target)).toBe('189.0 lb');
});

test('a calorie deficit is not subtracted from logged intake, which can include one already', () => {
  expect(suggested('intakeKcal', { weight: 100, intakeKcal: 1800 })).toBe(1800);
});

test('suggestions step from the user’s own numbers towards the guideline', () => {
  expect([undefined, 3900, 7600, 11_200].map((steps) => suggested('steps', { steps }))).toEqual([
    8000, 5000, 8000, 11_500,
  ]);
  expect(suggested('steps', {}, {}, { ...man, ageYears: 70 })).toBe(6000);
  expect([undefined, 10].map((activeMin) => suggested('activeMin', { activeMin }))).toEqual([150, 100]);
  expect([100, 70].map((weight) => suggested('weight', { weight }))).toEqual([95, undefined]);
  expect([2600, 1700].map((totalKcal) => suggested('intakeKcal', { weight: 100, totalKcal }))).toEqual([
    2100, 1500,
  ]);
  expect(suggested('systolic', { systolic: 146, diastolic: 92 })).toBe(134);
  expect(suggested('systolic', {}, {}, { ...man, pregnant: true })).toBeUndefined();
  expect(suggested('asleepMin', {}, {}, { ...man, ageYears: 16 })).toBeUndefined();
});

test('without intake or burn data, a calorie limit is suggested only above the normal BMI range', () => {
  expect(suggested('intakeKcal', { weight: 100 })).toBe(1800);
  expect(suggested('intakeKcal', { weight: 70 })).toBeUndefined();
});

test('every suggestion is accepted by the form and by the stored schema', () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  const person = fc.record({
    ageYears: fc.integer({ min: 18, max: 95 }),
    sex: fc.constantFrom('female', 'male'),
    heightCm: between(140, 210),
  });
  const usual = fc.record({
    ...{ weight: between(35, 250), bodyFatPct: between(4, 60), musclePct: between(20, 80) },
    ...{ systolic: between(110, 190), diastolic: between(60, 105), restingHr: between(38, 110) },
    ...{ steps: between(0, 30_000), activeMin: between(0, 200), activeKcal: between(0, 2000) },
    ...{ totalKcal: between(900, 5000), intakeKcal: between(200, 5000), sodiumMg: between(0, 8000) },
    ...{ asleepMin: between(120, 700), efficiencyPct: between(40, 100) },
  });
  const shapes = goalMetricIds.flatMap((metric) =>
    goalMetrics[metric].directions.flatMap((direction) =>
      goalPeriods.map((period) => ({ metric, direction, period })),
    ),
  );
  const property = fc.property(person, usual, (traits, usual) => {
    for (const { metric, ...choices } of shapes) {
      const setting = { ...base, metric, usual, person: { ...man, ...traits } };
      // 52 weeks cover the largest suggested change at 1 kg a week: from 35 kg to 82 kg at 210 cm.
      const typed = { ...toTypedGoal(setting), ...choices, dueDate: '2027-06-10' };
      const suggestion = suggestionFor(timingOf(typed, setting), setting);
      if (!suggestion) continue;
      for (const name of ['target', 'partnerTarget'])
        typed[name] = toTypedQuantity(suggestion[name], base.formats.units.of(metric), base.formats);
      const read = readGoalForm(typed, setting);
      expect(read.failure, `${metric} ${choices.direction} ${choices.period}`).toBeUndefined();
      goals.schema.validateSync(
        { ...read.value, id: 'g', state: 'active', createdAt: 0, startDay: base.today },
        { strict: true },
      );
    }
  });
  fc.assert(property, { numRuns: 60 });
}, 30_000);
