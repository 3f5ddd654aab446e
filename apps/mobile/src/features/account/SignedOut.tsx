import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/screen/Screen';
import { useSession } from '../shell/contexts';
import { WelcomeScreen } from './WelcomeScreen';

const failures = {
  newerVersion: 'It was saved by a newer version of the app. Update the app to open it.',
  noMigration: 'It was saved by a version of the app that this one cannot read. Update the app to open it.',
  storageFull: 'This phone’s storage is full. Free some space, then try again.',
  unknown: 'Try again, or restart the phone.',
};

/** What shows while no account is open. */
export const SignedOut = observer(function SignedOut(): ReactNode {
  const { state, retry } = useSession();
  if (state.status === 'failed') {
    return (
      <Screen footer={<Button label="Try again" onPress={retry} />}>
        <EmptyState
          icon="database-alert-outline"
          color="danger"
          title="Your data could not be opened"
          message={`${failures[state.reason]} Nothing has been erased.`}
        />
      </Screen>
    );
  }
  return state.status === 'signedOut' && <WelcomeScreen ended={state.ended} email={state.email} />;
});
