import { useEffect, useRef, useState } from 'react';
import type { Outcome, Progress, Watcher } from '../../services/transfer/jobs';
import { useFeedback } from '../../ui/feedback/feedback';
import { useAccount } from '../shell/contexts';

export interface Job {
  /** Set while work is running. */
  progress: Progress | undefined;
  /** Why the last work was refused. */
  refusal: string | undefined;
  /** Gives nothing if the work was cancelled, refused or failed. */
  run<Value>(work: (watcher: Watcher) => Outcome<Value>): Promise<{ value: Value } | undefined>;
  cancel(): void;
}

/** One screen's long work. Starting more, or leaving the screen, cancels it. */
export function useJob(): Job {
  const { failed } = useFeedback();
  const [progress, setProgress] = useState<Progress>();
  const [refusal, setRefusal] = useState<string>();
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);

  return {
    progress,
    refusal,
    cancel: () => running.current?.abort(),
    async run(work) {
      running.current?.abort();
      const { signal } = (running.current = new AbortController());
      setRefusal(undefined);
      const outcome = await work({ signal, onProgress: setProgress }).catch(failed);
      if (signal === running.current.signal) setProgress(undefined);
      if (outcome?.ok) return outcome;
      if (outcome?.failure.cause === 'refused') setRefusal(outcome.failure.message);
      return undefined;
    },
  };
}

/** A preview and the copies of its files can fill gigabytes. */
export function useDiscardOnLeave(): void {
  const { transfer, ports } = useAccount();
  useEffect(() => () => void transfer.discard().catch(ports.reportError), [transfer, ports]);
}
