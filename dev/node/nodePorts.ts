import { randomBytes } from 'node:crypto';
import type { Clock } from '@health/domain/time/clock';
import { tableConverter } from '@health/domain/units/converter';
import type { CorePorts } from '@health/mobile/src/services/account/corePorts';
import { type IObservableValue, observable } from 'mobx';
import { nodeDatabases } from './nodeDatabases';

export interface NodePorts<PortClock extends Clock> extends CorePorts {
  clock: PortClock;
  inForeground: IObservableValue<boolean>;
  online: IObservableValue<boolean>;
}

/** A phone under Node, with its databases in `folder`. */
export const nodePorts = <PortClock extends Clock>(
  folder: string,
  clock: PortClock,
): NodePorts<PortClock> => ({
  clock,
  locale: 'en-GB',
  databases: nodeDatabases(folder),
  unitConverter: tableConverter,
  inForeground: observable.box(true),
  online: observable.box(true),
  randomId: () => randomBytes(10).toString('hex'),
  reportError: (error) => {
    throw error;
  },
});
