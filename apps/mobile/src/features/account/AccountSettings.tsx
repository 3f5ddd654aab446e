import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useAccount, useSession } from '../shell/contexts';
import { useAppNavigation } from '../shell/navigation';
import { SignOutButton } from './SignOutButton';
import { changes } from './syncWording';
import { useSyncSummary } from './useSyncSummary';

export const AccountSettings = observer(function AccountSettings(): ReactNode {
  const navigation = useAppNavigation();
  const { state } = useSession();
  const { locale } = useAccount().ports;
  const summary = useSyncSummary();
  const waiting = summary?.waiting ? `, ${changes(summary.waiting, locale)} waiting` : '';
  return (
    <Section title="Account">
      <ListGroup>
        <ListRow
          icon={summary?.icon ?? 'cloud-outline'}
          title="Sync"
          subtitle={summary ? summary.title + waiting : ' '}
          onPress={() => navigation.navigate('SyncStatus')}
        />
        <ListRow icon="cellphone" title="Signed-in phones" onPress={() => navigation.navigate('Phones')} />
        <ListRow
          icon="lock-outline"
          title="Change password"
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow
          icon="trash-can-outline"
          iconColor="danger"
          title="Delete account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
      <SignOutButton />
      {state.status === 'signedIn' && (
        <Text variant="caption" color="muted" center>
          Signed in as {state.user.email}
        </Text>
      )}
    </Section>
  );
});
