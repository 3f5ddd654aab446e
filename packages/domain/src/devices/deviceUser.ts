import { array, boolean, type InferType, object } from 'yup';
import type { Entity } from '../entities/definition';
import { boundedField, idField } from '../entities/fields';

export const consentCodeBounds = { min: 0, max: 9999 };

const slotField = boundedField(0, 254).integer();

const schema = object({
  /** The device's id. */
  id: idField.required(),
  /** The number under which the device keeps this account's readings. Some count from 0 and some from 1. */
  mySlot: slotField,
  /** Slots ruled out while the user's own is still unknown. */
  otherSlots: array(slotField.required()).max(255),
  /** What a scale asks for before it hands over that slot's readings. */
  consentCode: boundedField(consentCodeBounds.min, consentCodeBounds.max).integer(),
  /** Others use the device too, so a reading with no slot could be anyone's. */
  shared: boolean(),
});

/** Who the account's owner is on one device. */
export type DeviceUser = InferType<typeof schema>;

/** Kept apart from the device, which every sync rewrites, so that another phone's sync cannot undo an answer. */
export const deviceUsers: Entity<DeviceUser> = { name: 'deviceUsers', schema };

export function ownerOfSlot(slot: number, { mySlot, otherSlots }: DeviceUser): 'me' | 'other' | 'unknown' {
  if (slot === mySlot) return 'me';
  return mySlot !== undefined || otherSlots?.includes(slot) ? 'other' : 'unknown';
}
