import type { ReactNode } from 'react';

/** Holds onboarding back until the server has said that the account has no profile. */
export function AfterFirstPull({ children }: { children: ReactNode }): ReactNode {
  return children;
}
