import type { CorePorts } from '@health/mobile/src/services/account/corePorts';
import type { SignedInPhone } from '@health/sync/auth/authService';
import type { RemoteStore } from '@health/sync/remote/remoteStore';
import { takeTurns } from '@health/sync/takeTurns';
import { createMailbox, type Mailbox } from './mailbox';
import { emptyTree, memoryRemoteStore, memoryRules } from './memoryAccount';

export interface LocalAccount {
  uid: string;
  email: string;
  passwordHash: string;
  phones: Omit<SignedInPhone, 'current'>[];
  resets: { ticket: string; code: string; tries: number; expiresAt: number }[];
}

/** What stands in for the server: accounts in an on-device database, and their records in memory. */
export interface LocalServer extends Pick<CorePorts, 'clock' | 'randomId'> {
  mailbox: Mailbox;
  /** Whatever `work` changes is saved. */
  withAccounts<Value>(work: (accounts: Record<string, LocalAccount>) => Value): Promise<Value>;
  recordsOf(uid: string): RemoteStore;
  eraseRecordsOf(uid: string): void;
}

export function createLocalServer({ clock, randomId, databases }: CorePorts): LocalServer {
  const inTurn = takeTurns();
  const stores = new Map<string, RemoteStore>();
  const opened = databases.open('local-accounts.db').then(async (database) => {
    await database.exec('create table if not exists accounts (id primary key, body)');
    return database;
  });

  return {
    clock,
    randomId,
    mailbox: createMailbox(),
    withAccounts: (work) =>
      inTurn(async () => {
        const database = await opened;
        const before = String((await database.all(['select body from accounts', []]))[0]?.body ?? '{}');
        const accounts = JSON.parse(before) as Record<string, LocalAccount>;
        const value = work(accounts);
        const after = JSON.stringify(accounts);
        if (after !== before) await database.all(['replace into accounts values (1, ?)', [after]]);
        return value;
      }),
    recordsOf(uid) {
      const store =
        stores.get(uid) ??
        memoryRemoteStore(
          emptyTree(),
          memoryRules(() => clock.now(), randomId),
        );
      stores.set(uid, store);
      return store;
    },
    eraseRecordsOf: (uid) => stores.delete(uid),
  };
}
