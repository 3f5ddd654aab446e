import type { Result } from '@health/domain/result';

export interface Credentials {
  email: string;
  password: string;
}

export interface User {
  uid: string;
  email: string;
}

export interface PasswordReset extends Credentials {
  /** From `requestReset`. A code works only with it, so a stranger's guesses cannot use up the owner's tries. */
  ticket: string;
  code: string;
}

export interface SignedInPhone {
  id: string;
  name: string;
  signedInAt: number;
  lastUsedAt: number;
  current: boolean;
}

export const authMessages = {
  unreachable: 'The server could not be reached. Check your connection and try again.',
  tooFast: 'There have been too many attempts. Try again later.',
  wrongCredentials: 'That email and password do not match an account.',
  wrongPassword: 'That is not your current password.',
  wrongCode: 'That code is wrong or has expired. Check it, or ask for a new one.',
  emailTaken: 'That email already has an account. Sign in instead.',
  resetUnavailable: 'Password reset is unavailable, because this server cannot send email.',
  signedOut: 'You are signed out. Sign in again.',
  invalid: 'The server did not accept that. Check what you typed.',
} as const;

export interface AuthFailure {
  reason: keyof typeof authMessages;
  /** For the user. */
  message: string;
}

export type AuthResult<Value> = Promise<Result<Value, AuthFailure>>;

export interface AuthService {
  /** Answers from the phone, so a cached session continues offline. */
  currentUser(): Promise<User | undefined>;
  signIn(credentials: Credentials): AuthResult<User>;
  signUp(credentials: Credentials): AuthResult<User>;
  /** Works offline. */
  signOut(): Promise<void>;
  /** Gives a ticket whether or not the email has an account. */
  requestReset(email: string): AuthResult<{ ticket: string }>;
  /** Signs this phone in and every other out. */
  resetPassword(reset: PasswordReset): AuthResult<User>;
  /** Signs every other phone out. */
  changePassword(change: { password: string; newPassword: string }): AuthResult<void>;
  listPhones(): AuthResult<SignedInPhone[]>;
  signOutPhone(id: string): AuthResult<void>;
  deleteAccount(password: string): AuthResult<void>;
  /** Of the accounts that have signed out of this phone, the uids of those that have since been deleted. */
  listErasedAccounts(): Promise<string[]>;
  /** Drops the last trace of an account, once its data has gone from the phone. */
  forget(uid: string): Promise<void>;
}
