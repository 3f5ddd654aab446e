import { NavigationContext } from '@react-navigation/native';
import isDeepEqual from 'fast-deep-equal/es6';
import { use, useEffect, useEffectEvent, useState } from 'react';
import { observe } from '../../data/store/observe';
import type { Reader } from '../../data/store/store';
import { useAccount } from './contexts';

export type Live<Value> = { loaded: false; value: undefined } | { loaded: true; value: Value };

/**
 * The result of `query(reader, ...args)`, kept current while the screen is in view.
 * `query` must be a module-level function, and `args` are compared as JSON.
 * When they change, the last result stays until the next arrives. A failure goes to the error boundary.
 */
export function useLive<Args extends unknown[], Value>(
  query: (reader: Reader, ...args: Args) => Promise<Value>,
  ...args: Args
): Live<Value> {
  const { store } = useAccount();
  const screen = use(NavigationContext);
  const [live, setLive] = useState<Live<Value>>({ loaded: false, value: undefined });
  const argsKey = JSON.stringify(args);

  const start = useEffectEvent(() =>
    observe(store, (reader) => query(reader, ...args), {
      // Most commits leave a result unchanged; keeping the previous object skips the render.
      next: (value) =>
        setLive((previous) =>
          previous.loaded && isDeepEqual(previous.value, value) ? previous : { loaded: true, value },
        ),
      error: (error) =>
        setLive(() => {
          throw error;
        }),
    }),
  );

  useEffect(() => {
    let stop: (() => void) | undefined = start();
    const pause = (): void => {
      stop?.();
      stop = undefined;
    };
    const cleanUps = [
      screen?.addListener('blur', pause),
      screen?.addListener('focus', () => (stop ??= start())),
      pause,
    ];
    return () => cleanUps.forEach((cleanUp) => cleanUp?.());
  }, [screen, query, argsKey]);

  return live;
}
