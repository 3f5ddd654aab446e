import { createContext, use } from 'react';

export interface ToastAction {
  label: string;
  run: () => void | Promise<unknown>;
}

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export interface Feedback {
  toast: (message: string, action?: ToastAction, durationMs?: number) => void;
  /** Our own dialog, because React Native's Alert does nothing in a browser. */
  confirm: (question: Question) => Promise<boolean>;
  /** Tells the user that what they asked for did not happen. */
  failed: (error: unknown) => void;
}

export const FeedbackContext = createContext<Feedback | undefined>(undefined);

export function useFeedback(): Feedback {
  const feedback = use(FeedbackContext);
  if (!feedback) throw new Error('useFeedback needs a FeedbackProvider');
  return feedback;
}
