import { fail, succeed } from '@health/domain/result';
import type { Clock } from '@health/domain/time/clock';
import { SECOND_MS } from '@health/domain/time/durations';
import type { FixListener, LocationSource, ReportedFix } from '@health/mobile/src/services/activities/ports';
import { action, type IObservableValue, observable } from 'mobx';
import { parkLoop, unevenDistanceM } from './parkLoop';

export interface SimulatedGps extends LocationSource {
  allowed: IObservableValue<boolean>;
  precise: IObservableValue<boolean>;
  hasSignal: IObservableValue<boolean>;
  tracking: IObservableValue<boolean>;
  setSpeed(kmPerHour: number): void;
  /** Delivers every fix that has fallen due, so moving the clock on covers ground. */
  catchUp(): Promise<void>;
  /** Makes the next fix land 2 km away. */
  strayOnce(): void;
}

export const FIX_EVERY_MS = 2 * SECOND_MS;
export const USUAL_KM_PER_HOUR = 10;

const STRAY_DEGREES = 0.018;

/** Moves along a 6 km loop. At the default speed the position depends only on the time, so it survives a reload. */
export function createSimulatedGps(clock: Clock): SimulatedGps {
  const placeAt = parkLoop(6000);
  const [allowed, hasSignal, tracking] = [observable.box(true), observable.box(true), observable.box(false)];
  const precise = observable.box(true);
  const setTracking = action((on: boolean) => tracking.set(on));
  const state = { mps: USUAL_KM_PER_HOUR / 3.6, headStartM: 0, nextAt: 0, stray: false };
  const distanceAt = (at: number): number => state.headStartM + unevenDistanceM(at / SECOND_MS, state.mps);
  let listener: FixListener | undefined;

  async function catchUp(): Promise<void> {
    const fixes: ReportedFix[] = [];
    for (; tracking.get() && state.nextAt <= clock.now(); state.nextAt += FIX_EVERY_MS) {
      const { lat, lon } = placeAt(distanceAt(state.nextAt));
      fixes.push({ lat: state.stray ? lat + STRAY_DEGREES : lat, lon, t: state.nextAt, accuracyM: 5 });
      state.stray = false;
    }
    if (fixes.length > 0 && allowed.get() && hasSignal.get()) await listener?.(fixes);
  }

  return {
    allowed,
    precise,
    hasSignal,
    tracking,
    catchUp,
    strayOnce: () => void (state.stray = true),
    setSpeed(kmPerHour) {
      const reachedM = distanceAt(clock.now());
      state.mps = Math.max(0, kmPerHour || 0) / 3.6;
      state.headStartM += reachedM - distanceAt(clock.now());
    },
    requestAccess: () => Promise.resolve(),
    start() {
      if (!tracking.get()) state.nextAt = clock.now();
      setTracking(allowed.get() && precise.get());
      if (!allowed.get()) return Promise.resolve(fail('denied'));
      return Promise.resolve(precise.get() ? succeed(undefined) : fail('approximate'));
    },
    stop: () => Promise.resolve(setTracking(false)),
    listen(next) {
      listener = next;
      return () => (listener = undefined);
    },
    openSettings: action(() => Promise.resolve(allowed.set(true))),
  };
}
