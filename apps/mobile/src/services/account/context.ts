import { type Result, succeed } from '@health/domain/result';
import { currentDay, type LocalDay } from '@health/domain/time/localDay';
import { action, observable, reaction } from 'mobx';
import { type Derivations, runDerivations } from '../../data/derived/derivations';
import { type FirstScreenData, getFirstScreenData } from '../../data/metrics/firstScreenData';
import { readingRollups } from '../../data/readings/readingRollups';
import { periodRollups } from '../../data/rollups/periodRollups';
import type { OpenFailure } from '../../data/store/migrate';
import { openStore } from '../../data/store/openStore';
import type { Store } from '../../data/store/store';
import { allTables } from '../../data/tables';
import type { CorePorts, PhoneState } from './corePorts';
import { startUndoableDeletes, type UndoableDeletes } from './undoableDeletes';

/** What one signed-in account's services share. It lives until sign-out. */
export interface AccountContext<Ports = unknown> {
  uid: string;
  ports: CorePorts & Ports;
  store: Store;
  derivations: Derivations;
  deletes: UndoableDeletes;
  /** A snapshot from when the account opened, which lets the first render show the dashboard's values. */
  firstScreenData?: FirstScreenData;
  /** Follows midnight and changes of time zone. */
  today: PhoneState<LocalDay>;
  /** Clean-ups run last added first, while the database is still open. */
  onClose(cleanUp: () => void | Promise<void>): void;
  close(): Promise<void>;
}

const DAY_CHECK_MS = 5000;

export const databaseNameOf = (uid: string): string => `account-${uid}.db`;

export async function openAccountContext<Ports extends CorePorts>(
  uid: string,
  ports: Ports,
): Promise<Result<AccountContext<Ports>, OpenFailure>> {
  const { clock, databases, randomId, reportError } = ports;
  const opened = await openStore({
    name: databaseNameOf(uid),
    tables: allTables,
    databases,
    randomId,
    now: () => clock.now(),
  });
  if (!opened.ok) return opened;

  const store = opened.value;
  // Read before any service starts, so that their queries do not delay it.
  const firstScreenData = ports.inForeground.get()
    ? await getFirstScreenData(store, currentDay(clock)).catch((error: unknown) => void reportError(error))
    : undefined;
  const derivations = runDerivations(store, reportError);
  derivations.add(readingRollups);
  derivations.add(periodRollups);
  const deletes = startUndoableDeletes(store, ports);

  const today = observable.box(currentDay(clock));
  const checkDay = action(() => today.set(currentDay(clock)));
  const dayTimer = setInterval(checkDay, DAY_CHECK_MS);

  const cleanUps: (() => void | Promise<void>)[] = [
    () => store.close(),
    () => derivations.stop(),
    () => deletes.commitAll(),
    () => clearInterval(dayTimer),
    reaction(() => ports.inForeground.get(), checkDay),
  ];

  return succeed({
    uid,
    ports,
    store,
    derivations,
    deletes,
    firstScreenData,
    today,
    onClose: (cleanUp) => cleanUps.push(cleanUp),
    async close() {
      for (const cleanUp of cleanUps.splice(0).reverse())
        await Promise.resolve().then(cleanUp).catch(reportError);
    },
  });
}
