import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { needsOnboarding } from '../../data/sync/syncQueries';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/screen/Screen';
import { Spinner } from '../../ui/Spinner';
import { useAccount } from '../shell/contexts';
import { useLive } from '../shell/useLive';
import { SignOutButton } from './SignOutButton';
import { STORAGE_ADVICE } from './syncWording';

/** Holds onboarding back until the server has said that the account has no profile, which it would overwrite. */
export const AfterFirstPull = observer(function AfterFirstPull({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { sync, ports } = useAccount();
  const { loaded, value: isNew } = useLive(needsOnboarding);
  if (!loaded) return null;
  if (isNew) return children;

  const { problem } = sync.status;
  return (
    <Screen footer={<SignOutButton variant="quiet" />}>
      {problem || !ports.online.get() ? (
        <EmptyState
          icon="cloud-off-outline"
          title="Your data has not arrived yet"
          message={
            problem === 'storage'
              ? STORAGE_ADVICE
              : 'This phone needs to reach the server once. Check your connection.'
          }
        >
          <Button label="Try again" onPress={() => sync.syncNow()} />
        </EmptyState>
      ) : (
        <EmptyState
          icon="cloud-download-outline"
          title="Fetching your data"
          message="Today comes first, and your history follows."
        >
          <Spinner />
        </EmptyState>
      )}
    </Screen>
  );
});
