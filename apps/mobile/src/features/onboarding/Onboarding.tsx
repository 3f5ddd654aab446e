import { whyDietActivityIsOff } from '@health/domain/profile/eligibility';
import type { ProfileAnswers } from '@health/domain/profile/profileForm';
import { ageOn } from '@health/domain/time/calendar';
import { type ReactNode, useState } from 'react';
import { boolean, object } from 'yup';
import { Button } from '../../ui/Button';
import { CheckField } from '../../ui/forms/CheckField';
import { useValidatedForm } from '../../ui/forms/useValidatedForm';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/screen/Screen';
import { ScreenTitle } from '../../ui/screen/ScreenTitle';
import { SignOutButton } from '../account/SignOutButton';
import { Disclaimer, SleepNotice } from '../profile/Disclaimer';
import { ProfileFields, useProfileForm } from '../profile/ProfileFields';
import { useAccount } from '../shell/contexts';

const consentSchema = object({
  sleepDisorder: boolean().required(),
  accepted: boolean().isTrue('Tick the box to continue'),
});

export function Onboarding({ onFinish }: { onFinish: () => void }): ReactNode {
  const account = useAccount();
  const about = useProfileForm();
  const consent = useValidatedForm(consentSchema, { sleepDisorder: false, accepted: false });
  const [answers, setAnswers] = useState<ProfileAnswers>();

  if (!answers) {
    return (
      <Screen key="about" footer={<Button label="Continue" onPress={about.form.handleSubmit(setAnswers)} />}>
        <ScreenTitle title="About you" subtitle="Step 1 of 2. Recommended ranges depend on these." />
        <ProfileFields {...about} firstTime />
        <SignOutButton variant="quiet" />
      </Screen>
    );
  }

  const finish = consent.handleSubmit(({ sleepDisorder }) => {
    onFinish();
    return account.profile.create({ ...answers, sleepDisorder });
  });
  const switchedOff = whyDietActivityIsOff({
    ...answers,
    ageYears: ageOn(answers.birthDate, account.today.get()),
  });
  return (
    <Screen
      key="consent"
      footer={
        <>
          <CheckField form={consent} name="accepted" label="I understand and accept" />
          <Row wrap>
            <Button label="Back" variant="secondary" grow onPress={() => setAnswers(undefined)} />
            <Button label="Finish" grow onPress={finish} />
          </Row>
        </>
      }
    >
      <ScreenTitle title="Before you start" subtitle="Step 2 of 2" />
      {switchedOff ? <Notice message={switchedOff} /> : null}
      <Disclaimer />
      <SleepNotice>
        <CheckField
          form={consent}
          name="sleepDisorder"
          label="This applies to me"
          hint="Switches sleep badges and advice off."
        />
      </SleepNotice>
    </Screen>
  );
}
