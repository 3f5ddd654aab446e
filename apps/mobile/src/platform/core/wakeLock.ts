import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on until the returned function is called. Locks with different `tag` values are independent. */
export function acquireWakeLock(tag: string, reportError: (error: unknown) => void): () => void {
  activateKeepAwakeAsync(tag).catch(reportError);
  return () => void deactivateKeepAwake(tag).catch(reportError);
}
