import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { type Feedback, FeedbackContext, type Question } from './feedback';
import { CurrentToast, type ToastProps } from './Toast';

const TOAST_MS = 4000;
const FAILURE_MS = 10_000;

const failureMessage = (error: unknown): string =>
  /disk is full|no space left/i.test(String(error))
    ? 'This phone’s storage is full, so that was not saved. Free some space and try again.'
    : 'That did not work, and nothing was changed. Please try again.';

interface Props {
  reportError: (error: unknown) => void;
  children: ReactNode;
}

export function FeedbackProvider({ reportError, children }: Props): ReactNode {
  const [toast, setToast] = useState<ToastProps & { durationMs: number }>();
  const [question, setQuestion] = useState<Question & { resolve: (answer: boolean) => void }>();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(undefined), toast.durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  const feedback = useMemo((): Feedback => {
    const showToast: Feedback['toast'] = (message, action, durationMs = TOAST_MS) =>
      setToast({ message, action, durationMs, onDismiss: () => setToast(undefined) });
    return {
      toast: showToast,
      confirm: (asked) => new Promise((resolve) => setQuestion({ ...asked, resolve })),
      failed(error) {
        showToast(failureMessage(error), undefined, FAILURE_MS);
        reportError(error);
      },
    };
  }, [reportError]);

  function answer(confirmed: boolean): void {
    question?.resolve(confirmed);
    setQuestion(undefined);
  }

  return (
    <FeedbackContext value={feedback}>
      <CurrentToast value={toast}>{children}</CurrentToast>
      {question && (
        <Sheet title={question.title} onClose={() => answer(false)}>
          <Text color="muted">{question.message}</Text>
          <Button
            label={question.confirmLabel}
            variant={question.destructive ? 'danger' : 'primary'}
            onPress={() => answer(true)}
          />
          <Button label={question.cancelLabel ?? 'Cancel'} variant="quiet" onPress={() => answer(false)} />
        </Sheet>
      )}
    </FeedbackContext>
  );
}
