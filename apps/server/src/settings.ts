import ipaddr from 'ipaddr.js';
import { number, object, string } from 'yup';
import { smtpMailer } from './accounts/mailer';
import type { StartOptions } from './startServer';

const LOG_LEVELS = ['error', 'warn', 'info', 'silent'];
const BAD_PORT = 'PORT must be a whole number from 0 to 65535.';

const isUrlOf =
  (scheme: RegExp) =>
  (value: string | undefined): boolean =>
    value === undefined || (URL.canParse(value) && scheme.test(value));

const listOf = (text: string | undefined): string[] | undefined =>
  text?.split(',').map((item) => item.trim());

// No message quotes its value, because two of these hold passwords.
const schema = object({
  DATABASE_URL: string()
    .required(
      'Set DATABASE_URL to the address of a PostgreSQL database, such as postgres://user:password@localhost/health.',
    )
    .matches(/^postgres(ql)?:\/\//, 'DATABASE_URL must start with postgres://.'),
  HOST: string().default('127.0.0.1'),
  PORT: number().typeError(BAD_PORT).integer(BAD_PORT).min(0, BAD_PORT).max(65_535, BAD_PORT).default(3000),
  SMTP_URL: string().test('url', 'SMTP_URL must be an smtp:// or smtps:// address.', isUrlOf(/^smtps?:/)),
  MAIL_FROM: string()
    .matches(/@/, 'MAIL_FROM must be an email address.')
    .when('SMTP_URL', {
      is: Boolean,
      then: (field) => field.required('Set MAIL_FROM to the address that sends reset codes.'),
    }),
  TRUSTED_PROXIES: string().test(
    'addresses',
    'TRUSTED_PROXIES must list addresses or ranges, such as 127.0.0.1,10.0.0.0/8.',
    (value) =>
      listOf(value)?.every(
        (item) => /[.:]/.test(item) && (ipaddr.isValid(item) || ipaddr.isValidCIDR(item)),
      ) ?? true,
  ),
  LOG_LEVEL: string()
    .oneOf(LOG_LEVELS, `LOG_LEVEL must be one of ${LOG_LEVELS.join(', ')}.`)
    .default('info'),
});

/** Throws a message of one line. A setting left empty counts as not set. */
export function readSettings(environment: Record<string, string | undefined>): StartOptions {
  const given = Object.keys(schema.fields).map((name) => [name, environment[name]?.trim() || undefined]);
  const { SMTP_URL, MAIL_FROM, ...settings } = schema.validateSync(Object.fromEntries(given));
  return {
    databaseUrl: settings.DATABASE_URL,
    host: settings.HOST,
    port: settings.PORT,
    mailer: SMTP_URL && MAIL_FROM ? smtpMailer(SMTP_URL, MAIL_FROM) : undefined,
    trustedProxies: listOf(settings.TRUSTED_PROXIES),
    log: { level: settings.LOG_LEVEL },
  };
}
