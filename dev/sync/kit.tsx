import type { CorePorts } from '@health/mobile/src/services/account/corePorts';
import type { SyncPorts } from '@health/mobile/src/services/sync/ports';
import type { Mail } from '@health/server/accounts/mailer';
import type { SecureStorage } from '@health/sync/auth/keyring';
import type { Backend } from '@health/sync/backend';
import { httpBackend } from '@health/sync/http/httpBackend';
import { computed, observable, runInAction } from 'mobx';
import { observer } from 'mobx-react-lite';
import type { CSSProperties, ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { BenchSection, BenchToggle } from '../root/controls';
import type { Kit } from '../root/kit';
import { cutOffline } from './cutOffline';
import { localBackend } from './localBackend';
import { createLocalServer } from './localServer';
import { MAILBOX_PATH } from './mailbox';
import { MailboxPanel } from './MailboxPanel';

const PHONE_NAME = 'Browser';

interface Connection {
  backend: Backend;
  readMail: (address: string) => Promise<Mail[]>;
}

/** A browser has no keychain. */
const browserStorage = (key: string): SecureStorage => ({
  read: () => Promise.resolve(localStorage.getItem(key)),
  write: (text) => Promise.resolve(localStorage.setItem(key, text)),
});

const toServer = (serverUrl: string): Connection => ({
  backend: httpBackend({ serverUrl, storage: browserStorage('session'), phoneName: PHONE_NAME }),
  readMail: async (to) =>
    (await fetch(`${serverUrl}${MAILBOX_PATH}?to=${encodeURIComponent(to)}`)).json() as Promise<Mail[]>,
});

function toStandIns(core: CorePorts): Connection {
  const server = createLocalServer(core);
  const storage = browserStorage('localSession');
  // expo-sqlite's worker fails if a second database is opened while it is starting for the first.
  const read: SecureStorage['read'] = () => server.withAccounts(() => undefined).then(storage.read);
  return {
    backend: localBackend(server, { ...storage, read }, PHONE_NAME),
    readMail: (to) => Promise.resolve(server.mailbox.read(to)),
  };
}

const ribbon: CSSProperties = {
  position: 'fixed',
  inset: '0 0 auto',
  width: 'fit-content',
  margin: 'auto',
  padding: '0 10px',
  borderRadius: '0 0 8px 8px',
  background: 'var(--ink)',
  color: 'var(--panel)',
  fontSize: 11,
  pointerEvents: 'none',
};

export function syncKit(
  core: CorePorts,
  serverUrl: string | undefined,
): Kit<SyncPorts & Pick<CorePorts, 'online'>> {
  const offline = observable.box(false);
  const mailTo = observable.box<string>();
  const online = computed(() => core.online.get() && !offline.get());
  const { backend, readMail } = serverUrl ? toServer(serverUrl) : toStandIns(core);
  const { auth, remoteStoreOf } = cutOffline(backend, () => !offline.get());

  const requestReset: typeof auth.requestReset = (email) => {
    runInAction(() => mailTo.set(email));
    return auth.requestReset(email);
  };

  const Panel = observer(function Panel(): ReactNode {
    const address = mailTo.get();
    return (
      <>
        <BenchSection title="Network">
          <p>
            {serverUrl
              ? `Server: ${serverUrl}`
              : 'No server, because DATABASE_URL is not set. Accounts are kept in this browser, and their remote copy in memory.'}
          </p>
          <BenchToggle label="Offline" state={offline} />
        </BenchSection>
        {address && <MailboxPanel address={address} read={readMail} />}
        {!serverUrl &&
          createPortal(
            <div style={ribbon}>No server: local stand-ins</div>,
            document.getElementById('bench') as HTMLElement,
          )}
      </>
    );
  });

  return { ports: { auth: { ...auth, requestReset }, remoteStoreOf, online }, Panel };
}
