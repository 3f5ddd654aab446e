import type { Mail, Mailer } from '@health/server/accounts/mailer';
import { normalEmail } from '@health/sync/auth/credentialFields';

export const MAILBOX_PATH = '/dev/mailbox';

export interface Mailbox extends Mailer {
  /** Newest first. */
  read(address: string): Mail[];
}

export function createMailbox(): Mailbox {
  const mails: Mail[] = [];
  return {
    send: (mail) => Promise.resolve(mails.unshift(mail)),
    read: (address) => mails.filter(({ to }) => to === normalEmail(address)),
  };
}
