import type { MeasurementType } from '../readings/measurement';
import type { MeasuredValues } from '../readings/reading';
import { DAY_MS } from '../time/durations';
import { type DeviceReading, isWithinBounds } from './deviceReading';
import { type DeviceUser, ownerOfSlot } from './deviceUser';

/** What keeps a reading out of the history, in the order in which the user is asked. */
const doubts = ['slot', 'range', 'weight', 'owner', 'time'] as const;

export type Doubt = (typeof doubts)[number];

/** A reading in the review inbox. It affects nothing until no doubt is left. */
export interface HeldReading extends DeviceReading {
  doubts: Doubt[];
}

export interface KnownWeight {
  weightKg: number;
  /** Absent for the weight given at onboarding, which may be a guess. */
  at?: number;
}

/** Our own settings, not medical limits: a share of the known weight that widens as that weight ages. */
const weightTolerance = { sameDay: 0.05, perDay: 0.0025, most: 0.15 };

export const likelyTimeOf = ({ time, arrived }: DeviceReading): number => (time.moment ?? arrived).at;

/** Judged against the known weight that is nearest in time. */
function isPlausibleWeight(weightKg: number, at: number, known: readonly KnownWeight[]): boolean {
  const daysFrom = (weight: KnownWeight): number => Math.abs(at - (weight.at ?? 0)) / DAY_MS;
  const [nearest] = [...known].sort((a, b) => daysFrom(a) - daysFrom(b));
  if (!nearest) return true;
  const { sameDay, perDay, most } = weightTolerance;
  return Math.abs(weightKg / nearest.weightKg - 1) <= Math.min(most, sameDay + perDay * daysFrom(nearest));
}

const isInRange = (values: MeasuredValues): boolean =>
  Object.entries(values).every(([type, value]) => isWithinBounds(type as MeasurementType, value)) &&
  (values.systolic ?? Infinity) > (values.diastolic ?? 0);

export function doubtsAbout(
  reading: DeviceReading,
  user: DeviceUser,
  weights: readonly KnownWeight[],
): Doubt[] {
  const { slot, values, time } = reading;
  const applies: Record<Doubt, boolean> = {
    slot: slot !== undefined && ownerOfSlot(slot, user) === 'unknown',
    range: !isInRange(values),
    weight:
      slot === undefined &&
      values.weight !== undefined &&
      !isPlausibleWeight(values.weight, likelyTimeOf(reading), weights),
    // A device that has slots and names none did not recognise the person, or was in guest mode.
    owner: slot === undefined && (user.shared === true || user.mySlot !== undefined),
    time: !time.certain,
  };
  return doubts.filter((doubt) => applies[doubt]);
}
