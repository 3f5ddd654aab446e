import type { Table } from '@health/domain/entities/definition';
import type { LocalDay } from '@health/domain/time/localDay';
import { Q } from '@nozbe/watermelondb';
import type { Store, Transaction } from '../store/store';
import { staleDays } from '../store/systemTables';

/** Keeps derived values in step with the tables that they come from. */
export interface Derivation {
  sources: readonly Table[];
  /** Gets the days on which a source changed, oldest first. They need not be adjacent. */
  recompute(transaction: Transaction, days: readonly LocalDay[]): Promise<void>;
}

export interface Derivations {
  add(derivation: Derivation): void;
  /** Resolves once no day is stale. */
  settle(): Promise<void>;
  stop(): Promise<void>;
}

// Small enough that a user's save never waits long behind a backlog.
const STALE_DAYS_PER_TURN = 48;

/** Stale days commit with the change behind them, so a kill only postpones this work. Newest days go first. */
export function runDerivations(store: Store, reportError: (error: unknown) => void): Derivations {
  const derivations: Derivation[] = [];
  const state = { stopped: false, pending: false };
  let running: Promise<void> | undefined;

  async function takeTurn(transaction: Transaction): Promise<void> {
    const stale = await transaction.list(staleDays, Q.sortBy('id', Q.desc), Q.take(STALE_DAYS_PER_TURN));
    transaction.drop(
      staleDays,
      stale.map(({ id }) => id),
    );
    for (const derivation of derivations) {
      const own = stale.filter(({ source }) => derivation.sources.some(({ name }) => name === source));
      if (own.length > 0)
        await derivation.recompute(transaction, [...new Set(own.map(({ day }) => day))].reverse());
    }
  }

  async function catchUp(): Promise<void> {
    try {
      while (state.pending && !state.stopped) {
        state.pending = false;
        await store.write(takeTurn, { isRecomputable: true });
      }
    } finally {
      running = undefined;
    }
  }

  function settle(): Promise<void> {
    state.pending = true;
    return (running ??= catchUp());
  }

  const unsubscribe = store.subscribe((changed) => {
    if (!changed.has(staleDays.name)) return;
    if (running) state.pending = true;
    else settle().catch(reportError);
  });

  return {
    add: (derivation) => derivations.push(derivation),
    settle,
    async stop() {
      state.stopped = true;
      unsubscribe();
      await Promise.allSettled([running]);
    },
  };
}
