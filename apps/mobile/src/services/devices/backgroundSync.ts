import { action, observable, reaction } from 'mobx';
import { getProfile } from '../../data/profile/profileQueries';
import { observe } from '../../data/store/observe';
import type { AccountContext } from '../account/context';
import type { PhoneState } from '../account/corePorts';
import type { DevicePorts } from './ports';

/** The profile's switch. It is undefined until read, so that a start in the background cancels nothing. */
export function watchBackgroundSwitch({
  store,
  ports,
  onClose,
}: AccountContext): PhoneState<boolean | undefined> {
  const switchedOn = observable.box<boolean | undefined>(undefined);
  onClose(
    observe(store, async (reader) => (await getProfile(reader))?.backgroundSync ?? false, {
      next: action((on: boolean) => switchedOn.set(on)),
      error: ports.reportError,
    }),
  );
  return switchedOn;
}

interface Options {
  switchedOn: PhoneState<boolean | undefined>;
  /** A device is paired, and the app may use Bluetooth. */
  canListen(): boolean;
  run(): Promise<void>;
}

/** Makes the phone's background work follow the switch, and ends it at sign-out. */
export function startBackgroundSync(
  { ports, onClose }: AccountContext<DevicePorts>,
  { switchedOn, canListen, run }: Options,
): void {
  const { backgroundWork, inForeground, reportError } = ports;
  // In turn, so that a quick on and off ends as off.
  let previous = Promise.resolve();
  const inTurn = (change: () => Promise<void>): Promise<void> =>
    (previous = previous.then(change).catch(reportError));

  const stops = [
    reaction(
      () => switchedOn.get(),
      (on) => void inTurn(() => backgroundWork.schedule(on ? run : undefined)),
    ),
    reaction(
      () => (switchedOn.get() && canListen() ? (inForeground.get() ? 'start' : 'continue') : 'stop'),
      (order) => order !== 'continue' && void inTurn(() => backgroundWork.keepListening(order === 'start')),
    ),
  ];

  onClose(() => {
    stops.forEach((stop) => stop());
    void inTurn(() => backgroundWork.keepListening(false));
    return inTurn(() => backgroundWork.schedule(undefined));
  });
}
