import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { useFeedback } from '../../ui/feedback/feedback';
import { useAccount, useSession } from '../shell/contexts';
import { changes } from './syncWording';

export function SignOutButton({ variant = 'secondary' }: { variant?: 'secondary' | 'quiet' }): ReactNode {
  const session = useSession();
  const { sync, ports } = useAccount();
  const { confirm } = useFeedback();

  async function signOut(): Promise<void> {
    const unsent = await sync.sendLastChanges();
    const confirmed =
      unsent === 0 ||
      (await confirm({
        title: `${changes(unsent, ports.locale)} not yet sent`,
        message:
          'Nothing will be lost, but your other phones will have to wait until you next sign in on this one.',
        confirmLabel: 'Sign out anyway',
        cancelLabel: 'Stay signed in',
      }));
    if (confirmed) await session.signOut();
  }

  return <Button label="Sign out" icon="logout" variant={variant} onPress={signOut} />;
}
