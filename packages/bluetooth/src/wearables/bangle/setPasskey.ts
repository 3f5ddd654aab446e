import { stableId } from '@health/domain/entities/stableId';
import { SECOND_MS } from '@health/domain/time/durations';
import { BluetoothError, optional } from '../../gatt/failure';
import type { PairingDialog } from '../../lifecycle/driver';
import type { WatchConsole } from './watchConsole';

const SETTINGS = '(require("Storage").readJSON("setting.json",true)||{})';
const SECONDS_TO_TYPE = 60;

async function becomesProtected(watch: WatchConsole): Promise<boolean> {
  for (let waitedS = 0; waitedS < SECONDS_TO_TYPE; waitedS++) {
    if (await watch.evaluate('NRF.getSecurityStatus().mitm_protected')) return true;
    await new Promise((resolve) => setTimeout(resolve, SECOND_MS));
  }
  return false;
}

/** The key is saved only once this phone has used it, so a failed attempt locks nobody out. An owner's own key stays. */
export async function setPasskey(watch: WatchConsole, dialog: PairingDialog, secret: string): Promise<void> {
  if (await watch.evaluate(`(${SETTINGS}.passkey||"").length==6`)) return;
  const passkey = String(parseInt(stableId(secret).slice(0, 12), 16) % 1e6).padStart(6, '0');
  const message = {
    title: 'Lock the watch with a passkey',
    message:
      'Without one, any phone nearby could read the watch. Type these digits when your phone asks to pair. The watch shows them too.',
    passkey,
  };
  await dialog.ask(message, { lock: 'Set passkey' });
  dialog.show(message);
  await watch.evaluate(
    `E.showMessage("Passkey\\n${passkey}"),NRF.setSecurity({passkey:"${passkey}",mitm:1,display:1}),void NRF.startBonding(true)`,
  );
  if (!(await becomesProtected(watch))) {
    await optional(watch.evaluate('NRF.setSecurity({}),load()'));
    throw new BluetoothError('notBonded');
  }
  await watch.evaluate(
    `require("Storage").writeJSON("setting.json",Object.assign(${SETTINGS},{passkey:"${passkey}"})),E.showMessage("Installing...")`,
  );
}
