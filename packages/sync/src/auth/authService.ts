import type { Result } from '@health/domain/result';

export interface Credentials {
  email: string;
  password: string;
}

export interface User {
  uid: string;
  email: string;
}

export interface AuthFailure {
  reason: 'unreachable' | 'wrongCredentials' | 'refused';
  /** For the user. */
  message: string;
}

export interface AuthService {
  /** Answers from the phone, so a cached session continues offline. */
  currentUser(): Promise<User | undefined>;
  signIn(credentials: Credentials): Promise<Result<User, AuthFailure>>;
  signUp(credentials: Credentials): Promise<Result<User, AuthFailure>>;
  signOut(): Promise<void>;
  deleteAccount(password: string): Promise<Result<void, AuthFailure>>;
}
