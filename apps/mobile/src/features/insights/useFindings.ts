import type { Finding } from '@health/domain/insights/finding';
import type { Person } from '@health/domain/profile/person';
import { reaction } from 'mobx';
import { useEffect, useState } from 'react';
import { useAccount, useUser } from '../shell/contexts';

/** Asks only after `quietMs` with no change to earlier days, so that a first paint or an import goes first. */
export function useFindings(quietMs = 0): Finding[] | undefined {
  const { insights, ports } = useAccount();
  const { today, person } = useUser();
  const [found, setFound] = useState<{ person: Person; findings: Finding[] }>();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function load(): void {
      insights
        .findingsOn(today, person)
        .then((findings) => setFound({ person, findings }), ports.reportError);
    }
    function loadWhenQuiet(): void {
      clearTimeout(timer);
      timer = setTimeout(load, quietMs);
    }
    const stop = reaction(() => insights.revision.get(), loadWhenQuiet, { fireImmediately: true });
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [insights, ports, today, person, quietMs]);

  // What was found before a change of profile may no longer be suitable.
  return found?.person === person ? found.findings : undefined;
}
