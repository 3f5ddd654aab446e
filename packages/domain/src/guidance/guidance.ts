import { stableId } from '../entities/stableId';
import type { Goal } from '../goals/goal';
import { dietActivityEnabled } from '../profile/eligibility';
import type { Person } from '../profile/person';
import type { LocalDay } from '../time/localDay';
import type { GuidanceStep } from './guidanceStep';
import type { Facts, Plan, PlanStep } from './plan';
import { planFor } from './planFor';

export interface Step extends PlanStep {
  record: GuidanceStep;
}

/** A goal's plan, as far as it applies to this person. */
export interface Guidance {
  goal: Goal;
  uses: Plan['uses'];
  steps: Step[];
  /** The first step that is not done. */
  current?: Step;
  /** The latest period whose goal has already moved the plan on. */
  advancedFor: LocalDay;
}

/** A step with no record counts as pending, so a plan is whole even while its records are still arriving. */
export function guidanceOf(
  goal: Goal,
  person: Person,
  records: readonly GuidanceStep[],
): Guidance | undefined {
  const plan = planFor(goal, person);
  if (!plan) return undefined;
  const all = plan.steps.map((step, i): Step => {
    const id = stableId(goal.id, plan.name, i);
    const fresh = {
      id,
      goalId: goal.id,
      order: i + 1,
      text: step.title,
      state: 'pending',
      revision: 0,
    } as const;
    return { ...step, record: records.find((record) => record.id === id) ?? fresh };
  });
  const steps = all.filter(({ dietActivity }) => !dietActivity || dietActivityEnabled(person));
  return {
    goal,
    uses: plan.uses,
    steps,
    current: steps.find(({ record }) => record.state !== 'done'),
    advancedFor:
      all
        .map(({ record }) => record.reachedIn ?? '')
        .sort()
        .at(-1) ?? '',
  };
}

export const adviceOf = ({ advice }: PlanStep, facts: Facts): string =>
  typeof advice === 'string' ? advice : advice(facts);

/** The day that a step comes back, while it is snoozed. */
export const snoozedUntil = ({ record }: Step, today: LocalDay): LocalDay | undefined =>
  record.state === 'snoozed' && record.snoozeUntil && record.snoozeUntil > today
    ? record.snoozeUntil
    : undefined;

/** The plan's records with `changed` among them, and the first that is not done made current. */
export function recordsWith({ steps }: Guidance, changed: readonly GuidanceStep[]): GuidanceStep[] {
  const records = steps.map(({ record }) => changed.find(({ id }) => id === record.id) ?? record);
  const first = records.find(({ state }) => state !== 'done');
  return records.map((record) =>
    record === first && record.state === 'pending' ? { ...record, state: 'current' } : record,
  );
}

export const completed = (record: GuidanceStep): GuidanceStep => ({
  ...record,
  state: 'done',
  snoozeUntil: undefined,
});

export const snoozed = (record: GuidanceStep, snoozeUntil: LocalDay): GuidanceStep => ({
  ...record,
  state: 'snoozed',
  snoozeUntil,
});

export const reopened = (record: GuidanceStep): GuidanceStep => ({
  ...record,
  state: 'pending',
  snoozeUntil: undefined,
  revision: record.revision + 1,
});
