export type FailureReason =
  | 'radioOff'
  | 'unreachable'
  | 'disconnected'
  | 'timedOut'
  /** A protected operation failed: the system's pairing request was declined, or the passkey was wrong. */
  | 'notBonded'
  /** The phone remembers a pairing that the device has forgotten. */
  | 'staleBond'
  /** The device answered an operation with an error. */
  | 'refused'
  | 'unsupported'
  | 'consentRefused'
  | 'slotsFull'
  /** The phone could not store what arrived, or the app went wrong. */
  | 'notSaved'
  | 'cancelled';

export interface DeviceFailure {
  reason: FailureReason;
  /** Shown to the user in place of the usual words for this reason. */
  advice?: string;
}

/** Unwinds a conversation with a device. The lifecycle catches it and hands the failure on as a value. */
export class BluetoothError extends Error implements DeviceFailure {
  override readonly name = 'BluetoothError';
  readonly reason: FailureReason;
  readonly advice: string | undefined;

  constructor(reason: FailureReason, advice?: string) {
    super(reason);
    this.reason = reason;
    this.advice = advice;
  }
}

export const failedWith = (error: unknown, ...reasons: FailureReason[]): error is BluetoothError =>
  error instanceof BluetoothError && reasons.includes(error.reason);

/** For a step that must never fail a sync, such as reading the battery. Bugs still throw. */
export const optional = <Value>(step: Promise<Value>): Promise<Value | undefined> =>
  step.catch((error: unknown) => {
    if (error instanceof BluetoothError) return undefined;
    throw error;
  });

/** For a step that a device may decline. A dropped link or a missing bond still fails. */
export const unlessRefused = <Value>(step: Promise<Value>): Promise<Value | undefined> =>
  step.catch((error: unknown) => {
    if (failedWith(error, 'refused')) return undefined;
    throw error;
  });
