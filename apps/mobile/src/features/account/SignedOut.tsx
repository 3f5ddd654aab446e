import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/screen/Screen';
import { useSession } from '../shell/contexts';
import { WelcomeScreen } from './WelcomeScreen';

/** What shows while no account is open. */
export const SignedOut = observer(function SignedOut(): ReactNode {
  const { state } = useSession();
  if (state.status === 'failed') {
    return (
      <Screen>
        <EmptyState
          icon="database-alert-outline"
          color="danger"
          title="Your data could not be opened"
          message={state.message}
        />
      </Screen>
    );
  }
  return state.status === 'signedOut' && <WelcomeScreen />;
});
