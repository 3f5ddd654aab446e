/** An expected failure is a value; only bugs throw. */
export type Result<Value, Failure> = { ok: true; value: Value } | { ok: false; failure: Failure };

export const succeed = <Value>(value: Value): Result<Value, never> => ({ ok: true, value });

export const fail = <const Failure>(failure: Failure): Result<never, Failure> => ({ ok: false, failure });
