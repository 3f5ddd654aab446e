import { type InferType, object, string } from 'yup';
import type { Entity } from '../entities/definition';
import { boundedField, choiceField, idField, instantField, textField } from '../entities/fields';
import { deviceTypes } from './deviceType';

export const MAX_DEVICE_TEXT_LENGTH = 80;

const schema = object({
  /** Derives from the model and serial number, so every phone and every pairing gives the same one. */
  id: idField.required(),
  type: choiceField(deviceTypes).required(),
  name: textField(MAX_DEVICE_TEXT_LENGTH).required(),
  firmware: textField(MAX_DEVICE_TEXT_LENGTH).defined(),
  batteryPct: boundedField(0, 100),
  lastSyncAt: instantField,
  pairedAt: instantField.required(),
  /** A forgotten device is `removed`, not deleted: a tombstone would stop it from being paired again. */
  state: choiceField(['paired', 'removed']).required(),
});

export type Device = InferType<typeof schema>;

export const devices: Entity<Device> = { name: 'devices', schema };

export const deviceNameForm = object({
  name: string()
    .trim()
    .required('A name is needed')
    .max(MAX_DEVICE_TEXT_LENGTH, 'Use at most ${max} characters'),
});
