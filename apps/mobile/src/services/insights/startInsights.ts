import type { Finding } from '@health/domain/insights/finding';
import { findingsOf } from '@health/domain/insights/findings';
import { widestInsightRange } from '@health/domain/insights/insightInputs';
import type { Person } from '@health/domain/profile/person';
import { measurements } from '@health/domain/readings/measurement';
import { currentDay, isInRange, type LocalDay } from '@health/domain/time/localDay';
import { action, observable } from 'mobx';
import { getInsightInputs } from '../../data/insights/insightQueries';
import { rollups } from '../../data/rollups/rollupTable';
import { localValue } from '../../data/store/localValue';
import type { AccountContext } from '../account/context';
import type { PhoneState } from '../account/corePorts';

export interface InsightsService {
  /** Rises whenever a day that the findings rest on changes. Today is never one of those. */
  revision: PhoneState<number>;
  /** Worked out once, then kept until the day, the person or an earlier day's data changes. */
  findingsOn(today: LocalDay, person: Person): Promise<Finding[]>;
}

/** Raise this when `Finding` or a rule changes, so that an update does not show what the old code found. */
const RULES_VERSION = 1;

const kept = localValue<{ basis: string; findings: Finding[] } | null>('insights.findings', null);

/** Does nothing until a screen asks, so neither start-up nor a save pays for insights. */
export function startInsights(context: AccountContext): InsightsService {
  const { store, derivations, ports } = context;
  const revision = observable.box(0);
  const revise = action(() => revision.set(revision.get() + 1));
  let queue: Promise<unknown> = Promise.resolve();
  let closed = false;

  derivations.add({
    // Moving a pressure from morning to evening changes no rollup.
    sources: [rollups, measurements],
    recompute(transaction, days) {
      const range = widestInsightRange(currentDay(ports.clock));
      if (days.some((day) => isInRange(day, range))) {
        kept.set(transaction, null);
        revise();
      }
      return Promise.resolve();
    },
  });

  async function findingsOn(today: LocalDay, person: Person): Promise<Finding[]> {
    if (closed) return [];
    await derivations.settle();
    const basis = JSON.stringify([RULES_VERSION, today, person]);
    const startedAt = revision.get();
    const held = await kept.get(store);
    if (held?.basis === basis) return held.findings;

    const findings = findingsOf(await getInsightInputs(store, today, person));
    await store.write((transaction) => {
      if (revision.get() === startedAt) kept.set(transaction, { basis, findings });
    });
    return findings;
  }

  context.onClose(async () => {
    closed = true;
    await queue;
  });

  return {
    revision,
    findingsOn(today, person) {
      // In turn, so that two screens asking at once share the work.
      const findings = queue.then(() => findingsOn(today, person));
      queue = Promise.allSettled([findings]);
      return findings;
    },
  };
}
