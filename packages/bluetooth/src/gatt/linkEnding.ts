import type { FailureReason } from './failure';
import type { Link } from './radio';

export interface LinkEnding extends Pick<Link, 'onClose'> {
  readonly reason: FailureReason | undefined;
  /** Only the first call counts. */
  end(reason: FailureReason): void;
}

/** The part of a `Link` that every radio shares: it ends once, and tells each listener why. */
export function linkEnding(): LinkEnding {
  const listeners = new Set<(reason: FailureReason) => void>();
  let endedBy: FailureReason | undefined;
  return {
    get reason() {
      return endedBy;
    },
    onClose(listener) {
      if (endedBy) listener(endedBy);
      else listeners.add(listener);
      return () => listeners.delete(listener);
    },
    end(reason) {
      if (endedBy) return;
      endedBy = reason;
      for (const listener of listeners) listener(reason);
      listeners.clear();
    },
  };
}
