import { consentCodeBounds } from '@health/domain/devices/deviceUser';
import { BluetoothError } from '../gatt/failure';
import type { Link } from '../gatt/radio';
import type { PairingDialog } from '../lifecycle/driver';
import type { MeasuringHost } from './host';
import type { Model } from './models';
import { type UserControl, writeIfOffered, writeProfile } from './userData';

const MOST_SLOTS = 10;
const SHOW_CODE_OF_SLOT = 0x10;

interface Scale {
  link: Link;
  control: UserControl;
  model: Model;
  host: MeasuringHost;
  deviceId: string;
}

/** A code with no slot is a registration whose answer was lost: the slot that accepts the code is ours. */
async function consentAsSaved({ control, host, deviceId }: Scale): Promise<boolean> {
  const { mySlot, consentCode } = await host.getUser(deviceId);
  if (consentCode === undefined) return false;
  if (mySlot !== undefined) return control.consent(mySlot, consentCode);
  for (let slot = 1; slot <= MOST_SLOTS; slot++) {
    if (!(await control.consent(slot, consentCode))) continue;
    await host.updateUser(deviceId, { mySlot: slot });
    return true;
  }
  return false;
}

async function registerNewUser(scale: Scale, dialog: PairingDialog): Promise<void> {
  const { link, control, model, host, deviceId } = scale;
  const consentCode = parseInt(host.randomId().slice(-8), 16) % (consentCodeBounds.max + 1);
  await host.updateUser(deviceId, { mySlot: undefined, consentCode });
  await host.updateUser(deviceId, { mySlot: await control.register(consentCode) });
  if (!(await consentAsSaved(scale))) throw new BluetoothError('consentRefused');
  await writeProfile(link, host);
  // Only now: on a later connection it would claim the weight of whoever woke the scale.
  await writeIfOffered(link, model.weighNow, [0]);
  dialog.showOnceDone?.('Step on the scale now with bare feet, so that it can recognise you from now on.');
}

async function joinExistingUser(scale: Scale, dialog: PairingDialog): Promise<void> {
  const { link, control, model, host, deviceId } = scale;
  const mySlot = await dialog.askNumber(
    { title: 'Which user are you?', message: 'The scale shows your user number after it weighs you.' },
    { label: 'User number', min: 1, max: MOST_SLOTS },
  );
  await writeIfOffered(link, model.userList, [SHOW_CODE_OF_SLOT + mySlot]);
  const consentCode = await dialog.askNumber(
    {
      title: 'Enter your code',
      message: 'Some scales show it now. Otherwise look in the app that you used to set up the scale.',
    },
    { label: 'Code', ...consentCodeBounds },
  );
  if (!(await control.consent(mySlot, consentCode)))
    throw new BluetoothError(
      'consentRefused',
      'The user number or the code was wrong. Check both and try again, or add yourself as a new user.',
    );
  await host.updateUser(deviceId, { mySlot, consentCode });
  await writeProfile(link, host);
}

/** Such a scale is silent until a user consents, on every connection. Only pairing can ask who that is. */
export async function giveConsent(scale: Scale, dialog: PairingDialog | undefined): Promise<void> {
  if (await consentAsSaved(scale)) return writeProfile(scale.link, scale.host);
  if (!dialog) throw new BluetoothError('consentRefused');
  const answer = await dialog.ask(
    {
      title: 'Set up your place on the scale',
      message:
        'The scale keeps each person’s readings apart. It is given your date of birth, sex and height to work out body composition.',
    },
    { register: 'Add me as a new user', join: 'I am already a user on it' },
  );
  return answer === 'register' ? registerNewUser(scale, dialog) : joinExistingUser(scale, dialog);
}
