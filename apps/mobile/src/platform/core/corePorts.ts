import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import type { CorePorts } from '../../services/account/corePorts';
import { expoDatabases } from './expoDatabases';
import { createPhoneClock } from './phoneClock';
import { watchForeground, watchNetwork } from './phoneStates';
import { unitConverter } from './unitConverter';

/** An error's message can quote a value, so only its name and stack frames reach the log. */
function logWithoutValues(error: unknown): void {
  const frames =
    error instanceof Error ? [error.name, ...(error.stack?.match(/^\s+at .*$/gm) ?? [])] : ['Unknown error'];
  console.error(frames.join('\n'));
}

export const corePorts = (): CorePorts => ({
  clock: createPhoneClock(),
  locale: getLocales()[0].languageTag,
  databases: expoDatabases,
  unitConverter,
  inForeground: watchForeground(),
  online: watchNetwork(logWithoutValues),
  // 74 random bits are plenty within one account, and ids are most of a compressed push.
  randomId: () => randomUUID().replaceAll('-', '').slice(-20),
  reportError: logWithoutValues,
});
