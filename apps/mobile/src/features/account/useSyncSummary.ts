import { momentAt } from '@health/domain/time/moment';
import { getSyncState } from '../../data/store/syncState';
import { countRefused, countWaiting } from '../../data/sync/syncQueries';
import type { IconName } from '../../ui/Icon';
import { useAccount, useUser } from '../shell/contexts';
import { useLive } from '../shell/useLive';
import { STORAGE_ADVICE } from './syncWording';

const states = {
  storage: { icon: 'database-alert-outline', title: 'Syncing has paused', message: STORAGE_ADVICE },
  offline: {
    icon: 'cloud-off-outline',
    title: 'Offline',
    message: 'Everything is saved on this phone, and will sync when you are back online.',
  },
  unreachable: {
    icon: 'cloud-off-outline',
    title: 'The server is not answering',
    message: 'Everything is saved on this phone. The app will keep trying.',
  },
  syncing: { icon: 'cloud-sync-outline', title: 'Syncing', message: 'You can keep using the app meanwhile.' },
  refused: {
    icon: 'cloud-alert-outline',
    title: 'Some changes were refused',
    message: 'They are safe on this phone, and everything else is up to date.',
  },
  upToDate: {
    icon: 'cloud-check-outline',
    title: 'Up to date',
    message: 'Everything on this phone is also in your account.',
  },
} satisfies Record<string, Described>;

interface Described {
  icon: IconName;
  title: string;
  message: string;
}

interface SyncSummary extends Described {
  lastSynced: string;
  waiting: number;
  refused: number;
}

/** For use in an `observer`. Gives nothing until the counts have loaded. */
export function useSyncSummary(): SyncSummary | undefined {
  const { sync, ports } = useAccount();
  const { formats, today } = useUser();
  const stored = useLive(getSyncState).value;
  const waiting = useLive(countWaiting).value;
  const refused = useLive(countRefused).value;
  const { problem } = sync.status;
  if (!stored || waiting === undefined || refused === undefined) return undefined;

  const described =
    (problem === 'storage' && states.storage) ||
    (!ports.online.get() && states.offline) ||
    (problem && states.unreachable) ||
    (waiting + stored.remaining > 0 && states.syncing) ||
    (refused > 0 ? states.refused : states.upToDate);
  const { lastContactAt, clockErrorMs } = stored;
  const lastSynced = lastContactAt
    ? formats.relativeMoment(momentAt(lastContactAt + clockErrorMs, ports.clock), today)
    : 'Not yet';
  return { ...described, lastSynced, waiting, refused };
}
