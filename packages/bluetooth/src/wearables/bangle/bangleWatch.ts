import { MINUTE_MS, SECOND_MS } from '@health/domain/time/durations';
import { currentMoment } from '@health/domain/time/moment';
import { isPossible } from '@health/domain/wearables/sample';
import { BluetoothError, failedWith } from '../../gatt/failure';
import type { Link } from '../../gatt/radio';
import type { Identity, PairingDialog } from '../../lifecycle/driver';
import { familyOf } from '../families';
import type { RateListener, SourceContext, WearableKind, WearableSource } from '../wearableSource';
import { fetchLog } from './fetchLog';
import { installApp } from './installApp';
import { datingFor } from './logLines';
import type { WatchApp } from './protocol';
import { setPasskey } from './setPasskey';
import { openWatchConsole, uart, type WatchConsole } from './watchConsole';
import { readStatus } from './watchStatus';

// A watch that has a passkey already answers only once the user has typed it.
const FIRST_ANSWER_MS = 45 * SECOND_MS;

async function identify(watch: WatchConsole): Promise<Identity> {
  const { hardware, serial, firmware } = await watch
    .evaluate<{ hardware: number } & Omit<Identity, 'model'>>(
      '{hardware:process.env.HWVERSION,serial:getSerial(),firmware:process.env.VERSION}',
      FIRST_ANSWER_MS,
    )
    .catch((error: unknown) => {
      if (!failedWith(error, 'timedOut')) throw error;
      throw new BluetoothError(
        'timedOut',
        'The watch did not answer. In its Settings, under Bluetooth, switch Programmable on.',
      );
    });
  if (hardware !== 2)
    throw new BluetoothError('unsupported', 'Only the Bangle.js 2 is supported, and this is another model.');
  return { model: 'Bangle.js 2', serial, firmware };
}

async function askConsent(dialog: PairingDialog): Promise<void> {
  const answer = await dialog.ask(
    {
      title: 'Install the watch app?',
      message:
        'It records your steps, heart rate and movement, and adds Calories to the watch’s menu. Your phone keeps it up to date. The watch’s other apps stay as they are.',
    },
    { install: 'Install', decline: 'Not now' },
  );
  if (answer === 'decline') throw new BluetoothError('cancelled');
}

async function askWhoseLog(watch: WatchConsole, dialog: PairingDialog): Promise<void> {
  const answer = await dialog.ask(
    {
      title: 'Did you wear this watch?',
      message:
        'It already holds steps, heart rate and sleep. If they are someone else’s, erase them so that they stay out of your history.',
    },
    { keep: 'They are mine', erase: 'Erase them from the watch' },
  );
  if (answer === 'erase') await watch.evaluate('healthTracker.eraseLog()');
}

function openBangle(
  app: WatchApp,
  link: Link,
  { clock, randomId, requestSync }: SourceContext,
): WearableSource {
  let onRate: RateListener | undefined;
  const watch = openWatchConsole(link, ({ bpm, news }) => {
    if (bpm !== undefined && isPossible('hr', bpm)) onRate?.(bpm);
    if (news) requestSync();
  });

  return {
    identify: () =>
      link.has(uart.toWatch) ? identify(watch) : Promise.reject(new BluetoothError('unsupported')),

    async pair(dialog, cursor) {
      await askConsent(dialog);
      await setPasskey(watch, dialog, randomId());
      dialog.show({ title: 'Installing the watch app', message: 'Keep the watch close to your phone.' });
      const log = await installApp(watch, app);
      if (log.end > log.start && log.logId !== cursor?.logId) await askWhoseLog(watch, dialog);
    },

    async sync(request) {
      const { firmware, batteryPct, nowS, log: installed } = await readStatus(watch);
      if (!installed)
        throw new BluetoothError(
          'refused',
          'The watch app is no longer on the watch. Forget the watch here, then add it again.',
        );
      const log = installed.version < app.version ? await installApp(watch, app) : installed;
      await fetchLog(watch, log, datingFor({ nowS, clockSetS: log.clockSetS }, clock), request);
      const { at, utcOffsetMin } = currentMoment(clock);
      await watch.evaluate(`healthTracker.setClock(${at / SECOND_MS},${utcOffsetMin})`);
      return { firmware, batteryPct };
    },

    async startLive(listener) {
      // Without the app it is the sync that should fail, as that one says why.
      const setLive = (live: boolean): Promise<void> =>
        watch.evaluate(`global.healthTracker&&healthTracker.setLive(${live})`);
      onRate = listener;
      await setLive(true);
      return () => {
        onRate = undefined;
        return setLive(false);
      };
    },
  };
}

export const bangleWatch = (app: WatchApp): WearableKind => ({
  type: 'watch',
  nameIn: (advert) => (familyOf(advert) === 'watch' ? advert.name : undefined),
  pairingSteps: [
    'This works with the Bangle.js 2. Keep it close, and disconnect it from other apps.',
    'In the watch’s Settings, under Bluetooth, check that BLE and Programmable are on.',
    'If your phone asks for a passkey straight away, it is in the same menu.',
  ],
  wakeAdvice: 'Bring the watch close, and check that it is not connected to another phone or app.',
  staysConnected: true,
  restMs: 5 * MINUTE_MS,
  rateLastsMs: 10 * SECOND_MS,
  open: (link, context) => openBangle(app, link, context),
});
