import { createFormats } from '@health/domain/format/formats';
import { personOn } from '@health/domain/profile/person';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useMemo, useState } from 'react';
import { getProfile } from '../data/profile/profileQueries';
import { AfterFirstPull } from '../features/account/AfterFirstPull';
import { Onboarding } from '../features/onboarding/Onboarding';
import { CurrentUser, useAccount } from '../features/shell/contexts';
import { useLive } from '../features/shell/useLive';
import { Navigation } from './Navigation';

export const SignedIn = observer(function SignedIn(): ReactNode {
  const account = useAccount();
  const { locale, unitConverter } = account.ports;
  const today = account.today.get();
  const { loaded, value: profile = account.firstScreenData?.profile } = useLive(getProfile);
  const [onboardedHere, setOnboardedHere] = useState(false);
  const user = useMemo(
    () =>
      profile && {
        profile,
        today,
        person: personOn(profile, today),
        formats: createFormats(locale, profile, unitConverter),
      },
    [profile, today, locale, unitConverter],
  );

  if (!user) {
    if (!loaded) return null;
    return (
      <AfterFirstPull>
        <Onboarding onFinish={() => setOnboardedHere(true)} />
      </AfterFirstPull>
    );
  }
  return (
    <CurrentUser value={user}>
      <Navigation firstTab={onboardedHere ? 'Devices' : 'Dashboard'} />
    </CurrentUser>
  );
});
