import { defaultLimits, type Limits } from '@health/server/limits';

const PLENTY = 1_000_000;

/** Tests and benchmarks are many users at one address, so only the limits by address are lifted. */
export const sharedAddressLimits: Limits = {
  ...defaultLimits,
  requestsPerMinute: { ...defaultLimits.requestsPerMinute, perAddress: PLENTY },
  signUp: { ...defaultLimits.signUp, perAddress: PLENTY },
  signIn: { ...defaultLimits.signIn, perAddress: PLENTY },
  reset: { ...defaultLimits.reset, perAddress: PLENTY },
};
