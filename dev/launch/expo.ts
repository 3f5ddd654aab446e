import { type ChildProcess, spawn, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { copyFileSync } from 'node:fs';
import { join } from 'node:path';

const DEV_ROOT = join(__dirname, '..');

/** Runs Expo's command line on the dev root. It needs no network and reports nothing to anyone. */
export function runExpo(
  args: readonly string[],
  stdio: StdioOptions,
  env: Record<string, string> = {},
): ChildProcess {
  copyFileSync(
    require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'),
    join(DEV_ROOT, 'public/canvaskit.wasm'),
  );
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: DEV_ROOT,
    stdio,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
}

/** Makes a production build of the dev root, and gives its folder. */
export async function buildDevRoot(): Promise<string> {
  const [exitCode] = (await once(
    runExpo(['export', '--platform', 'web'], ['ignore', 'ignore', 'inherit']),
    'exit',
  )) as [number];
  if (exitCode !== 0) throw new Error('The browser build failed.');
  return join(DEV_ROOT, 'dist');
}
