import { localBackend } from '@health/dev/sync/localBackend';
import { createLocalServer } from '@health/dev/sync/localServer';
import { createMemoryStorage } from '@health/dev/sync/memoryStorage';
import { testPorts } from '../../support/testPhone';
import { startTestServer } from '../../support/testServer';

/** The real backend and its stand-in. `connect` returns the server's clock, its mailbox and a phone factory. */
export async function listBackends() {
  const httpServer = await startTestServer();
  return [
    { name: 'HTTP and PostgreSQL', connect: () => httpServer },
    {
      name: 'local stand-in',
      connect() {
        const ports = testPorts();
        const localServer = createLocalServer(ports);
        return {
          clock: ports.clock,
          mailbox: localServer.mailbox,
          createBackend: (phoneName = 'Phone', storage = createMemoryStorage()) =>
            localBackend(localServer, storage, phoneName),
        };
      },
    },
  ];
}

export const createFailure = (reason: string) => ({ ok: false, failure: { reason } });
