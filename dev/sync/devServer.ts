import type { Limits } from '@health/server/limits';
import { type RunningServer, startServer } from '@health/server/startServer';
import { createMailbox, MAILBOX_PATH } from './mailbox';

export interface DevServerOptions {
  databaseUrl: string;
  /** 0 takes any free port. */
  port: number;
  appOrigins: string[];
  limits?: Limits;
}

/** The real server with a mailbox in place of SMTP. Anyone who reaches it can read that, so it stays on loopback. */
export function startDevServer(options: DevServerOptions): Promise<RunningServer> {
  const mailbox = createMailbox();
  return startServer({
    ...options,
    host: '127.0.0.1',
    mailer: mailbox,
    extend(app) {
      app.get<{ Querystring: { to?: string } }>(MAILBOX_PATH, ({ query }) =>
        Promise.resolve(mailbox.read(String(query.to))),
      );
    },
  });
}
