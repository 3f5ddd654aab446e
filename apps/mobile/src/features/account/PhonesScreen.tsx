import { localDayOf } from '@health/domain/time/localDay';
import { momentAt } from '@health/domain/time/moment';
import type { AuthResult, SignedInPhone } from '@health/sync/auth/authService';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useFeedback } from '../../ui/feedback/feedback';
import { Stack } from '../../ui/layout';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/screen/Screen';
import { Spinner } from '../../ui/Spinner';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useAccount, useUser } from '../shell/contexts';
import { useAttempt } from './useAttempt';

export function PhonesScreen(): ReactNode {
  const { auth, clock } = useAccount().ports;
  const { formats, today } = useUser();
  const { confirm, toast, failed } = useFeedback();
  const { attempt, notice } = useAttempt();
  const [phones, setPhones] = useState<Awaited<AuthResult<SignedInPhone[]>>>();
  const load = useCallback(() => auth.listPhones().then(setPhones), [auth]);
  useEffect(() => void load().catch(failed), [load, failed]);

  async function signOut({ id, name }: SignedInPhone): Promise<void> {
    const confirmed = await confirm({
      title: `Sign out “${name}”?`,
      message: 'It will ask for your password the next time it is online.',
      confirmLabel: 'Sign it out',
      destructive: true,
    });
    if (!confirmed || !(await attempt(auth.signOutPhone(id))).ok) return;
    toast('That phone is signed out');
    await load();
  }

  const lastUse = ({ current, lastUsedAt }: SignedInPhone): string =>
    current
      ? 'This phone'
      : `Last used: ${formats.relativeDay(localDayOf(momentAt(lastUsedAt, clock)), today)}`;

  return (
    <Screen onRefresh={load}>
      {notice}
      {!phones && <Spinner />}
      {phones?.ok === false && (
        <EmptyState
          icon="cloud-off-outline"
          title="The list could not be fetched"
          message={phones.failure.message}
        >
          <Button label="Try again" onPress={load} />
        </EmptyState>
      )}
      {phones?.ok && (
        <>
          <Text color="muted">
            If you do not recognise one of these, sign it out and change your password.
          </Text>
          <ListGroup>
            {phones.value.map((phone) => (
              <ListRow
                key={phone.id}
                icon={phone.current ? 'cellphone-check' : 'cellphone'}
                title={phone.name}
                subtitle={`${lastUse(phone)}\nSigned in: ${formats.relativeMoment(momentAt(phone.signedInAt, clock), today)}`}
              >
                {!phone.current && (
                  <Stack style={{ marginTop: space.s }}>
                    <Button label="Sign out" variant="danger" onPress={() => signOut(phone)} />
                  </Stack>
                )}
              </ListRow>
            ))}
          </ListGroup>
        </>
      )}
    </Screen>
  );
}
