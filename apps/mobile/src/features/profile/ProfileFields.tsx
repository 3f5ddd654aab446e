import { createFormats, type Formats } from '@health/domain/format/formats';
import type { UserProfile } from '@health/domain/profile/profile';
import {
  type ProfileAnswers,
  profileFormSchema,
  retypeProfile,
  toTypedProfile,
  type TypedProfile,
} from '@health/domain/profile/profileForm';
import type { UnitSystem } from '@health/domain/units/preferences';
import { type ReactNode, useState } from 'react';
import { ChoiceField, noOrYes } from '../../ui/forms/ChoiceField';
import { FieldFrame } from '../../ui/forms/FieldFrame';
import { QuantityField } from '../../ui/forms/QuantityField';
import { type Form, useValidatedForm } from '../../ui/forms/useValidatedForm';
import { type Choice, Segmented } from '../../ui/Segmented';
import { useAccount } from '../shell/contexts';
import { BirthDateField } from './BirthDateField';

export const unitSystemChoices: Choice<UnitSystem>[] = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
];

const sexChoices = [
  { value: 'female', label: 'Female' },
  { value: 'male', label: 'Male' },
];

interface ProfileForm {
  form: Form<TypedProfile, ProfileAnswers>;
  formats: Formats;
  changeUnits: (units: UnitSystem) => void;
}

export function useProfileForm(profile?: UserProfile): ProfileForm {
  const { ports, today } = useAccount();
  const preferences = profile ?? { units: ports.locale.endsWith('-US') ? 'imperial' : 'metric' };
  const [formats, setFormats] = useState(() => createFormats(ports.locale, preferences, ports.unitConverter));
  const form = useValidatedForm(
    profileFormSchema(formats, today.get()),
    toTypedProfile(preferences, formats),
  );

  function changeUnits(units: UnitSystem): void {
    const next = createFormats(ports.locale, { units }, ports.unitConverter);
    form.reset({ ...retypeProfile(form.getValues(), formats, next), units });
    setFormats(next);
  }
  return { form, formats, changeUnits };
}

/** Units and weight are asked only the first time: later they come from Settings and from readings. */
export function ProfileFields({
  form,
  formats,
  changeUnits,
  firstTime,
}: ProfileForm & { firstTime?: boolean }): ReactNode {
  return (
    <>
      <BirthDateField form={form} name="birthDate" label="Date of birth" />
      <ChoiceField form={form} name="sex" label="Sex" choices={sexChoices} />
      {firstTime && (
        <FieldFrame label="Units">
          <Segmented
            label="Units"
            choices={unitSystemChoices}
            value={form.getValues('units')}
            onChange={changeUnits}
          />
        </FieldFrame>
      )}
      <QuantityField form={form} name="heightCm" label="Height" unit={formats.units.height} />
      {firstTime && (
        <QuantityField form={form} name="weightKg" label="Weight" unit={formats.units.of('weight')} />
      )}
      <ChoiceField form={form} name="pregnant" label="Are you pregnant?" choices={noOrYes} />
      <ChoiceField form={form} name="type1Diabetes" label="Do you have type 1 diabetes?" choices={noOrYes} />
    </>
  );
}
