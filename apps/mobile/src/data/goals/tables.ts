import type { LocalTable } from '@health/domain/entities/definition';
import type { Tally } from '@health/domain/goals/tally';

/** A goal's tally as of a few weeks ago, under the goal's id, so that reading it never goes further back. */
export interface Checkpoint {
  id: string;
  tally: Tally;
  terms: string;
}

export const goalCheckpoints: LocalTable<Checkpoint> = { name: 'goalCheckpoints' };

export const goalTables: LocalTable[] = [goalCheckpoints];
