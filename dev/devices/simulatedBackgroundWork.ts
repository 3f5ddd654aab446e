import type { BackgroundWork } from '@health/mobile/src/services/devices/ports';
import { action, observable } from 'mobx';

interface State {
  /** The periodic task, which the system runs when it sees fit. */
  task: (() => Promise<void>) | undefined;
  listening: boolean;
}

export interface SimulatedBackgroundWork extends BackgroundWork {
  state: Readonly<State>;
}

export function simulatedBackgroundWork(): SimulatedBackgroundWork {
  const state = observable<State>({ task: undefined, listening: false }, {}, { deep: false });
  const change = action((changes: Partial<State>) => Promise.resolve(void Object.assign(state, changes)));
  return { state, schedule: (task) => change({ task }), keepListening: (listening) => change({ listening }) };
}
