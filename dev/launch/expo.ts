import { type ChildProcess, spawn, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { cpSync } from 'node:fs';
import { join } from 'node:path';

const DEV_ROOT = join(__dirname, '..');

interface ExpoOptions {
  stdio: StdioOptions;
  projectRoot?: string;
  env?: Record<string, string>;
}

/** Runs the Expo CLI on a browser root, offline and with telemetry disabled. */
export function runExpo(
  args: readonly string[],
  { stdio, projectRoot = DEV_ROOT, env }: ExpoOptions,
): ChildProcess {
  cpSync(
    require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'),
    join(projectRoot, 'public/canvaskit.wasm'),
  );
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: projectRoot,
    stdio,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
}

/** Makes a production build of `projectRoot` and returns the output directory. */
export async function buildWebRoot(projectRoot = DEV_ROOT): Promise<string> {
  const expo = runExpo(['export', '--platform', 'web'], {
    projectRoot,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const [exitCode] = (await once(expo, 'exit')) as [number];
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode} in ${projectRoot}.`);
  return join(projectRoot, 'dist');
}
