import { useEffect, useRef, useState } from 'react';
import type { Outcome, Progress, Stage, Watcher } from '../../services/transfer/jobs';
import { useFeedback } from '../../ui/feedback/feedback';
import { useAccount } from '../shell/contexts';

export interface Job {
  /** Set while work is running. */
  progress: Progress | undefined;
  /** Why the last work was refused. */
  refusal: string | undefined;
  /** Shows `firstStage` at once, as `work` may be queued. Resolves to undefined if it is cancelled, refused or fails. */
  run<Value>(
    firstStage: Stage,
    work: (watcher: Watcher) => Outcome<Value>,
  ): Promise<{ value: Value } | undefined>;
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
    async run(firstStage, work) {
      running.current?.abort();
      const { signal } = (running.current = new AbortController());
      setRefusal(undefined);
      setProgress({ stage: firstStage, fraction: 0 });
      const isCurrent = (): boolean => signal === running.current?.signal;
      const outcome = await work({ signal, onProgress: (next) => isCurrent() && setProgress(next) }).catch(
        failed,
      );
      if (!isCurrent()) return undefined;
      setProgress(undefined);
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
