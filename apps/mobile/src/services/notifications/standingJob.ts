import { reaction } from 'mobx';
import { observe } from '../../data/store/observe';
import type { Reader } from '../../data/store/store';
import type { AccountContext } from '../account/context';

/**
 * Runs `work` soon, and again when a table that it read changes, at midnight, and when the app opens
 * or leaves. Runs never overlap. The function returned runs it once more and waits for that.
 */
export function startStandingJob(
  { store, today, ports, onClose }: AccountContext,
  work: (reader: Reader) => Promise<void>,
): () => Promise<void> {
  const state = { closed: false, generation: 0 };
  let stopWatching: (() => void) | undefined;
  let queue = Promise.resolve();

  async function runAgain(): Promise<void> {
    if (state.closed) return;
    const generation = ++state.generation;
    const run = async (reader: Reader): Promise<void> => {
      if (!state.closed && generation === state.generation) await work(reader);
    };
    stopWatching?.();
    stopWatching = observe(
      store,
      (reader) => (queue = queue.then(() => run(reader)).catch(ports.reportError)),
      {
        next: () => undefined,
        error: ports.reportError,
      },
    );
    // A later call may have taken this run's place in the queue.
    for (let awaited; awaited !== queue; await awaited) awaited = queue;
  }

  const stopReacting = reaction(
    () => [today.get(), ports.inForeground.get()],
    () => void runAgain(),
    { fireImmediately: true },
  );
  onClose(() => {
    state.closed = true;
    stopReacting();
    stopWatching?.();
    return queue;
  });
  return runAgain;
}
