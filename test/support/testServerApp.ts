import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createSimulatedGps } from '@health/dev/activities/simulatedGps';
import { simulatedRadio } from '@health/dev/devices/radio/simulatedRadio';
import { simulatedBackgroundWork } from '@health/dev/devices/simulatedBackgroundWork';
import { createManualClock } from '@health/dev/node/manualClock';
import { nodePorts } from '@health/dev/node/nodePorts';
import { benchNotifier } from '@health/dev/notifications/benchNotifier';
import { createMemoryStorage } from '@health/dev/sync/memoryStorage';
import { startSession } from '@health/mobile/src/services/session/startSession';
import { runInAction, when } from 'mobx';
import { onTestFinished } from 'vitest';

/** The app's session and all of its services on SQLite files, connected to a test server. */
export function createTestApp(server) {
  const databaseDirectory = mkdtempSync(join(tmpdir(), 'health-test-'));
  const corePorts = nodePorts(databaseDirectory, createManualClock(server.clock.now(), 'Europe/London'));
  const secureStorage = createMemoryStorage();
  const temporaryFiles = new Set<string>();
  const ports = {
    ...corePorts,
    notifier: benchNotifier(corePorts.clock),
    radio: simulatedRadio(),
    backgroundWork: simulatedBackgroundWork(),
    location: createSimulatedGps(corePorts.clock),
    restAids: { keepScreenOn: () => () => undefined, vibrate: () => undefined },
    reportPrinter: {
      offer: async () => void temporaryFiles.add('report'),
      discardCopies: () => void temporaryFiles.delete('report'),
    },
    fileExchange: {
      pick: async () => [],
      share: async () => void temporaryFiles.add('export'),
      removePickedFiles: () => undefined,
      removeSharedFiles: () => void temporaryFiles.delete('export'),
    },
    acquireWakeLock: () => () => undefined,
  };
  const launchApp = (portOverrides = {}) =>
    startSession({ ...ports, ...server.createBackend('Phone', secureStorage), ...portOverrides });
  let session = launchApp();

  const getAccount = () => (session.state.status === 'signedIn' ? session.state.account : undefined);
  const waitUntilStarted = () => when(() => session.state.status !== 'starting');

  onTestFinished(async () => {
    await waitUntilStarted();
    await getAccount()?.close();
    rmSync(databaseDirectory, { recursive: true, force: true });
  });

  return {
    ports,
    secureStorage,
    temporaryFiles,
    getAccount,
    getSession: () => session,
    listDatabaseFiles: () => readdirSync(databaseDirectory),
    setOnline: (isOnline: boolean) => runInAction(() => ports.online.set(isOnline)),
    signUp: (credentials) => session.signUp(credentials).then(getAccount),
    signIn: (credentials) => session.signIn(credentials).then(getAccount),
    /** Keeps only the database files and the secure storage. */
    async restartApp(portOverrides = {}) {
      await getAccount()?.close();
      session = launchApp(portOverrides);
      await waitUntilStarted();
      return getAccount();
    },
  };
}
