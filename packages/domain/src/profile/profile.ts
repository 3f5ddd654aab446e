import { boolean, type InferType, object } from 'yup';
import type { Entity } from '../entities/definition';
import { boundedField, choiceField, dayField, idField, instantField } from '../entities/fields';
import { metrics } from '../metrics/catalogue';
import { unitSystems, weightUnits } from '../units/preferences';

/** An account has one profile, and every phone writes it under this id. */
export const PROFILE_ID = 'profile';

export const heightBoundsCm = { min: 90, max: 250 };
export const ownMaxHrBounds = { min: 100, max: 230 };

export const sexes = ['female', 'male'] as const;

const schema = object({
  id: idField.required(),
  birthDate: dayField.required(),
  sex: choiceField(sexes).required(),
  heightCm: boundedField(heightBoundsCm.min, heightBoundsCm.max).required(),
  /** The weight given at onboarding. It applies only to days before the first weigh-in. */
  weightKg: boundedField(metrics.weight.bounds.min, metrics.weight.bounds.max).required(),
  units: choiceField(unitSystems).required(),
  weightUnit: choiceField(weightUnits),
  pregnant: boolean().required(),
  type1Diabetes: boolean().required(),
  sleepDisorder: boolean().required(),
  disclaimerAcceptedAt: instantField.required(),
  backgroundSync: boolean().required(),
  backgroundGps: boolean().required(),
  ownMaxHr: boundedField(ownMaxHrBounds.min, ownMaxHrBounds.max),
});

export type UserProfile = InferType<typeof schema>;

export const profiles: Entity<UserProfile> = { name: 'profiles', schema };
