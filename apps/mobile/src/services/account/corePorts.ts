import type { Clock } from '@health/domain/time/clock';
import type { UnitConverter } from '@health/domain/units/converter';
import type { Databases } from '../../data/store/sql';

/** A state of the phone that changes by itself. It is a mobx observable: watch it with `reaction`. */
export interface PhoneState<Value> {
  get(): Value;
}

/** What every service may ask of the phone. */
export interface CorePorts {
  clock: Clock;
  locale: string;
  databases: Databases;
  unitConverter: UnitConverter;
  inForeground: PhoneState<boolean>;
  online: PhoneState<boolean>;
  randomId: () => string;
  /** For bugs in work that no screen waits for. */
  reportError: (error: unknown) => void;
}
