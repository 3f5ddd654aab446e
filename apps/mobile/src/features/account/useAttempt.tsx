import type { AuthFailure, AuthResult } from '@health/sync/auth/authService';
import { type ReactNode, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { Notice } from '../../ui/Notice';

interface Attempt {
  attempt: <Value>(call: AuthResult<Value>) => AuthResult<Value>;
  /** Says why the last attempt failed. */
  notice: ReactNode;
}

const NO_ACCOUNT_ADVICE = ' Check them, or choose Create account to start a new one with what you typed.';

const wordsFor = ({ reason, message }: AuthFailure): string =>
  reason === 'wrongCredentials' ? message + NO_ACCOUNT_ADVICE : message;

export function useAttempt(): Attempt {
  const [message, setMessage] = useState<string>();
  return {
    notice: message && <Notice kind="problem" message={message} />,
    async attempt(call) {
      setMessage(undefined);
      const result = await call;
      if (result.ok) return result;
      // The keyboard could hide the notice.
      Keyboard.dismiss();
      AccessibilityInfo.announceForAccessibility(wordsFor(result.failure));
      setMessage(wordsFor(result.failure));
      return result;
    },
  };
}
