import { profiles } from '@health/domain/profile/profile';
import { MINUTE_MS } from '@health/domain/time/durations';
import { ALL_DAYS } from '@health/domain/time/localDay';
import { reaction } from 'mobx';
import { sleepRollups } from '../../data/sleep/sleepRollups';
import { markOutdatedBurns, markPartialBurns, wearableRollups } from '../../data/wearables/wearableRollups';
import type { AccountContext } from '../account/context';

const RESTING_BURN_REFRESH_MS = 5 * MINUTE_MS;

/** Total calories also change with the profile and the time of day, neither of which marks a day stale by itself. */
export function keepRollupsCurrent({ store, derivations, today, ports, onClose }: AccountContext): void {
  derivations.add(wearableRollups(ports.clock));
  derivations.add(sleepRollups);

  function refresh(): void {
    store
      .write(async (transaction) => {
        await markPartialBurns(transaction);
        await markOutdatedBurns(transaction, ALL_DAYS.from);
      })
      .catch(ports.reportError);
  }
  function refreshIfSeen(): void {
    if (ports.inForeground.get()) refresh();
  }

  const timer = setInterval(refreshIfSeen, RESTING_BURN_REFRESH_MS);
  onClose(() => clearInterval(timer));
  onClose(store.subscribe((changed) => changed.has(profiles.name) && refresh()));
  onClose(reaction(() => ports.inForeground.get() && today.get(), refreshIfSeen, { fireImmediately: true }));
}
