import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

export interface ServerProcess {
  child: ChildProcess;
  /** Resolves to the server's URL, or rejects if the process exits first. */
  waitUntilListening(): Promise<string>;
  exit: Promise<{ exitCode: number | null; stderr: string }>;
}

// dotenv does not override empty values, so these keep a developer's .env out of the process.
const EMPTY_SETTINGS = {
  DATABASE_URL: '',
  HOST: '',
  SMTP_URL: '',
  MAIL_FROM: '',
  TRUSTED_PROXIES: '',
  LOG_LEVEL: '',
};

/** Spawns the entry point of `npm start` on a free loopback port. */
export function spawnServer(settings: Record<string, string>): ServerProcess {
  const child = spawn(process.execPath, ['--import', 'tsx', 'apps/server/src/main.ts'], {
    cwd: join(__dirname, '../..'),
    env: { ...process.env, ...EMPTY_SETTINGS, PORT: '0', ...settings },
  });
  const exit = Promise.all([once(child, 'exit'), text(child.stderr)]).then(([[exitCode], stderr]) => ({
    exitCode,
    stderr,
  }));
  const url = new Promise<string>((resolve) => {
    createInterface(child.stdout).on('line', (line) => {
      const address = /listening at ([^"]+)/.exec(line)?.[1];
      if (address) resolve(address);
    });
  });
  const rejectOnExit = () => exit.then(({ stderr }) => Promise.reject(new Error(`Server exited: ${stderr}`)));
  return { child, exit, waitUntilListening: () => Promise.race([url, rejectOnExit()]) };
}
