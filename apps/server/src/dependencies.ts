import type { Mailer } from './accounts/mailer';
import type { Database } from './db/database';
import type { AccountQueue } from './http/accountQueue';
import type { Limits } from './limits';

/** What a root hands to the server. */
export interface Dependencies {
  database: Database;
  accountQueue: AccountQueue;
  limits: Limits;
  now: () => number;
  /** Without one, password reset is unavailable. */
  mailer?: Mailer;
}
