import { boolean, object, type ObjectSchema } from 'yup';
import { choiceField } from '../entities/fields';
import type { Formats } from '../format/formats';
import { readBirthDate, toTypedDate, type TypedDate } from '../input/birthDateInput';
import { fieldInput } from '../input/fieldInput';
import {
  metricRule,
  quantityInput,
  type QuantityRule,
  readQuantity,
  toTypedQuantity,
  type TypedQuantity,
} from '../input/quantityInput';
import type { LocalDay } from '../time/localDay';
import { type UnitPreferences, unitSystems } from '../units/preferences';
import { heightBoundsCm, sexes, type UserProfile } from './profile';

export type ProfileAnswers = Pick<
  UserProfile,
  'birthDate' | 'sex' | 'heightCm' | 'weightKg' | 'units' | 'pregnant' | 'type1Diabetes' | 'sleepDisorder'
>;

export interface TypedProfile extends Omit<ProfileAnswers, 'birthDate' | 'sex' | 'heightCm' | 'weightKg'> {
  birthDate: TypedDate;
  sex: UserProfile['sex'] | undefined;
  heightCm: TypedQuantity;
  weightKg: TypedQuantity;
}

const heightRule = (formats: Formats): QuantityRule => ({
  label: 'Height',
  unit: formats.units.height,
  bounds: heightBoundsCm,
});
const weightRule = (formats: Formats): QuantityRule => metricRule('weight', formats);

export const toTypedProfile = (
  known: Partial<ProfileAnswers> & UnitPreferences,
  formats: Formats,
): TypedProfile => ({
  birthDate: toTypedDate(known.birthDate),
  sex: known.sex,
  units: known.units,
  heightCm: toTypedQuantity(known.heightCm, heightRule(formats).unit, formats),
  weightKg: toTypedQuantity(known.weightKg, weightRule(formats).unit, formats),
  pregnant: known.pregnant ?? false,
  type1Diabetes: known.type1Diabetes ?? false,
  sleepDisorder: known.sleepDisorder ?? false,
});

/** Carries the form over to other units. What made no sense in the old ones stays as typed. */
export function retypeProfile(typed: TypedProfile, from: Formats, to: Formats): TypedProfile {
  const retype = (quantity: TypedQuantity, ruleFor: (formats: Formats) => QuantityRule): TypedQuantity => {
    const stored = readQuantity(quantity, ruleFor(from), from);
    return stored.ok ? toTypedQuantity(stored.value, ruleFor(to).unit, to) : { text: quantity.text };
  };
  return {
    ...typed,
    heightCm: retype(typed.heightCm, heightRule),
    weightKg: retype(typed.weightKg, weightRule),
  };
}

export const profileFormSchema = (formats: Formats, today: LocalDay): ObjectSchema<ProfileAnswers> =>
  object({
    birthDate: fieldInput((typed: TypedDate) => readBirthDate(typed, today)),
    sex: choiceField(sexes).required('Choose one: body fat ranges and calorie formulas depend on it'),
    units: choiceField(unitSystems).required(),
    heightCm: quantityInput(heightRule(formats), formats),
    weightKg: quantityInput(weightRule(formats), formats),
    pregnant: boolean().required(),
    type1Diabetes: boolean().required(),
    sleepDisorder: boolean().required(),
  });
