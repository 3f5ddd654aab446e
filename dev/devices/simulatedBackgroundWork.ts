import type { BackgroundWork } from '@health/mobile/src/services/devices/ports';
import { action, observable } from 'mobx';

type Run = () => Promise<void>;

export interface SimulatedBackgroundWork extends BackgroundWork {
  readonly started: boolean;
  /** Runs the periodic task, as the system does when it sees fit. */
  runTask(): Promise<void>;
}

export function simulatedBackgroundWork(): SimulatedBackgroundWork {
  const task = observable.box<Run | undefined>(undefined, { deep: false });
  const setTask = action((run?: Run) => Promise.resolve(task.set(run)));
  return {
    get started() {
      return task.get() !== undefined;
    },
    start: setTask,
    stop: () => setTask(),
    runTask: async () => task.get()?.(),
  };
}
