import type { ProfileAnswers } from '@health/domain/profile/profileForm';
import type { ReactNode } from 'react';
import { ChoiceField, noOrYes } from '../../ui/forms/ChoiceField';
import { FormScreen } from '../../ui/forms/FormScreen';
import { ProfileFields, useProfileForm } from '../profile/ProfileFields';
import { useAccount, useUser } from '../shell/contexts';
import type { ScreenProps } from '../shell/navigation';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactNode {
  const account = useAccount();
  const profileForm = useProfileForm(useUser().profile);

  async function save(answers: ProfileAnswers): Promise<void> {
    await account.profile.update(answers);
    navigation.goBack();
  }

  return (
    <FormScreen form={profileForm.form} onSubmit={save}>
      <ProfileFields {...profileForm} />
      <ChoiceField
        form={profileForm.form}
        name="sleepDisorder"
        label="Do you have a sleep disorder?"
        hint="Yes switches sleep badges and advice off."
        choices={noOrYes}
      />
    </FormScreen>
  );
}
