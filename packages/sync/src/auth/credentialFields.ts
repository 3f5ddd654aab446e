import { string } from 'yup';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;
export const RESET_CODE_DIGITS = 8;
export const MAX_PHONE_NAME_LENGTH = 80;

// Leaves out whatever would let one address be read as several, or as a mail header.
const ADDRESS_PART = String.raw`[^\s\x00-\x1f@,;:<>()"\\[\]]+`;

export const normalEmail = (email: string): string => email.trim().toLowerCase();

export const emailField = string()
  .required('Enter your email address')
  .max(254, 'That is too long for an email address')
  .matches(new RegExp(String.raw`^\s*${ADDRESS_PART}@${ADDRESS_PART}\.${ADDRESS_PART}\s*$`), {
    message: 'That does not look like an email address',
    excludeEmptyString: true,
  });

export const passwordField = string()
  .required('Enter your password')
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters`);

export const newPasswordField = passwordField
  .required('Choose a password')
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`);

export const resetCodeField = string()
  .transform((typed: string) => typed.replace(/\s/g, ''))
  .required('Enter the code from the email')
  .matches(new RegExp(String.raw`^\d{${RESET_CODE_DIGITS}}$`), {
    message: `The code has ${RESET_CODE_DIGITS} digits`,
    excludeEmptyString: true,
  });
