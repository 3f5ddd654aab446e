import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { config } from 'dotenv';
import getPort from 'get-port';
import { startDevServer } from '../sync/devServer';
import { runExpo } from './expo';

const READY_CHECK_MS = 300;

async function untilAnswering(url: string): Promise<void> {
  while (
    !(await fetch(url).then(
      ({ ok }) => ok,
      () => false,
    ))
  )
    await delay(READY_CHECK_MS, undefined, { ref: false });
}

async function main(): Promise<void> {
  config({ quiet: true });
  const {
    DATABASE_URL: databaseUrl,
    PORT = '3000',
    APP_PORT = '8081',
  } = process.env as Partial<Record<string, string>>;
  const appPort = await getPort({ port: Number(APP_PORT) });
  const appUrl = `http://localhost:${appPort}`;
  const appOrigins = [appUrl, `http://127.0.0.1:${appPort}`];
  const server = databaseUrl
    ? await startDevServer({ databaseUrl, port: Number(PORT), appOrigins })
    : undefined;

  const expo = runExpo(['start', '--port', String(appPort)], {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { EXPO_PUBLIC_SERVER_URL: server?.url ?? '' },
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => expo.kill());

  void untilAnswering(appUrl).then(() => {
    console.log(`\nApp:    ${appUrl}`);
    console.log(
      `Server: ${server?.url ?? 'none. DATABASE_URL is not set, so accounts stay in the browser and sync goes to an in-memory stand-in.'}`,
    );
    console.log('Press Ctrl-C to stop.\n');
  });

  const [exitCode] = (await once(expo, 'exit')) as [number | null];
  await server?.close();
  process.exitCode = expo.killed ? 0 : (exitCode ?? 1);
}

main().catch((error: unknown) => {
  console.error((error as Error).message);
  process.exit(1);
});
