import { type WeightUnit, weightUnitOf } from '@health/domain/units/preferences';
import type { ReactNode } from 'react';
import { FieldFrame } from '../../ui/forms/FieldFrame';
import { Screen } from '../../ui/screen/Screen';
import { type Choice, Segmented } from '../../ui/Segmented';
import { unitSystemChoices } from '../profile/ProfileFields';
import { useAccount, useUser } from '../shell/contexts';

const weightUnitChoices: Choice<WeightUnit>[] = [
  { value: 'kg', label: 'Kilograms' },
  { value: 'lb', label: 'Pounds' },
  { value: 'st', label: 'Stones' },
];

const examples = { metric: 'Centimetres, kilometres and °C.', imperial: 'Feet and inches, miles and °F.' };

export function UnitsScreen(): ReactNode {
  const account = useAccount();
  const { profile } = useUser();
  return (
    <Screen>
      <FieldFrame label="Units" hint={`${examples[profile.units]} Food is weighed in grams.`}>
        <Segmented
          label="Units"
          choices={unitSystemChoices}
          value={profile.units}
          onChange={(units) => account.profile.update({ units, weightUnit: undefined })}
        />
      </FieldFrame>
      <FieldFrame label="Body weight" hint="Changing units never changes what is stored.">
        <Segmented
          label="Body weight"
          choices={weightUnitChoices}
          value={weightUnitOf(profile)}
          onChange={(weightUnit) => account.profile.update({ weightUnit })}
        />
      </FieldFrame>
    </Screen>
  );
}
