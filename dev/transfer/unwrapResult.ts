import type { Result } from '@health/domain/result';

/** Returns the value of a successful result, and throws for a failure. */
export function unwrapResult<Value>(result: Result<Value, unknown>): Value {
  if (!result.ok) throw new Error(`Expected success, got failure ${JSON.stringify(result.failure)}`);
  return result.value;
}
