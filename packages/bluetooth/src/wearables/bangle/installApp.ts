import { SECOND_MS } from '@health/domain/time/durations';
import { BluetoothError, failedWith } from '../../gatt/failure';
import { checksumOf } from './logLines';
import type { LogStatus, WatchApp } from './protocol';
import type { WatchConsole } from './watchConsole';
import { readStatus } from './watchStatus';

const PIECE_CHARS = 700;
const RESTART_CHECKS = 10;
const RESTART_CHECK_MS = 3 * SECOND_MS;

/** A file is gathered in memory and checked first, because half a boot file would break every app on the watch. */
async function upload(watch: WatchConsole, name: string, content: string): Promise<void> {
  for (let from = 0; from < content.length; from += PIECE_CHARS) {
    const piece = JSON.stringify(content.slice(from, from + PIECE_CHARS));
    await watch.evaluate(`(global.healthUpload${from === 0 ? '=' : '+='}${piece}).length`);
  }
  if ((await watch.evaluate('E.CRC32(healthUpload)')) !== checksumOf(content))
    throw new BluetoothError(
      'refused',
      'The app was damaged on its way to the watch. Keep the watch close and try again.',
    );
  await watch.evaluate(`require("Storage").write(${JSON.stringify(name)},healthUpload)`);
}

export async function installApp(watch: WatchConsole, app: WatchApp): Promise<LogStatus> {
  for (const [name, content] of Object.entries(app.files)) await upload(watch, name, content);
  await watch.evaluate('load()');
  for (let check = 0; check < RESTART_CHECKS; check++) {
    try {
      const { log } = await readStatus(watch, RESTART_CHECK_MS);
      if (log?.version === app.version) return log;
    } catch (error) {
      // A line that arrives during the restart is lost.
      if (!failedWith(error, 'timedOut')) throw error;
    }
  }
  throw new BluetoothError(
    'refused',
    'The app did not start on the watch. Update the watch at banglejs.com/apps and try again.',
  );
}
