import type { Finding } from '@health/domain/insights/finding';
import type { Person } from '@health/domain/profile/person';
import { reaction } from 'mobx';
import { useEffect, useState } from 'react';
import { useAccount, useUser } from '../shell/contexts';

/** Both fields are absent while the first result is loading. */
interface FindingsState {
  findings?: Finding[];
  hasFailed?: boolean;
}

/** `debounceMs` defers the computation, so that it does not compete with the first render or an import. */
export function useFindings(debounceMs = 0): FindingsState {
  const { insights, ports } = useAccount();
  const { today, person } = useUser();
  const [state, setState] = useState<FindingsState & { person: Person }>();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    async function loadFindings(): Promise<void> {
      try {
        setState({ person, findings: await insights.findingsOn(today, person) });
      } catch (error) {
        setState({ person, hasFailed: true });
        ports.reportError(error);
      }
    }
    function scheduleLoad(): void {
      clearTimeout(timer);
      timer = setTimeout(() => void loadFindings(), debounceMs);
    }
    const disposeReaction = reaction(() => insights.revision.get(), scheduleLoad, { fireImmediately: true });
    return () => {
      disposeReaction();
      clearTimeout(timer);
    };
  }, [insights, ports, today, person, debounceMs]);

  // Findings computed for an earlier profile may cover metrics for which the user is no longer eligible.
  return state?.person === person ? state : {};
}
