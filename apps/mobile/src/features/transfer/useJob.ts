import { useEffect, useRef, useState } from 'react';
import type { JobResult, Progress, Stage, JobOptions } from '../../services/transfer/jobs';
import { useFeedback } from '../../ui/feedback/feedback';
import { useAccount } from '../shell/contexts';

export interface Job {
  /** Defined while a job is running. */
  progress: Progress | undefined;
  /** The user-facing message of the last refused job. */
  errorMessage: string | undefined;
  /** Shows `firstStage` immediately, as `job` may be queued. Resolves to undefined unless `job` succeeds. */
  run<Value>(
    firstStage: Stage,
    job: (jobOptions: JobOptions) => JobResult<Value>,
  ): Promise<{ value: Value } | undefined>;
  cancel(): void;
}

/** Runs one job per screen. Starting another job or unmounting aborts the current one. */
export function useJob(): Job {
  const { failed } = useFeedback();
  const [progress, setProgress] = useState<Progress>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const controllerRef = useRef<AbortController>(undefined);
  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    progress,
    errorMessage,
    cancel: () => controllerRef.current?.abort(),
    async run(firstStage, job) {
      controllerRef.current?.abort();
      const { signal } = (controllerRef.current = new AbortController());
      setErrorMessage(undefined);
      setProgress({ stage: firstStage, fraction: 0 });
      const isCurrent = (): boolean => signal === controllerRef.current?.signal;
      const result = await job({ signal, onProgress: (next) => isCurrent() && setProgress(next) }).catch(
        failed,
      );
      if (!isCurrent()) return undefined;
      setProgress(undefined);
      if (result?.ok) return result;
      if (result?.failure.cause === 'refused') setErrorMessage(result.failure.message);
      return undefined;
    },
  };
}

/** Discards the preview on unmount, because its staged rows and cached files can take gigabytes. */
export function useDiscardOnLeave(): void {
  const { transfer, ports } = useAccount();
  useEffect(() => () => void transfer.discard().catch(ports.reportError), [transfer, ports]);
}
