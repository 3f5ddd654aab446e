import type { DeviceFailure, FailureReason } from '@health/bluetooth/gatt/failure';

export interface FailureText {
  title: string;
  message: string;
  /** The recovery action offered in addition to a retry. */
  recovery?: 'bluetoothSettings' | 'pairAgain' | 'addByHand';
}

const RETRY_ADVICE = 'Bring it close to your phone, wake it and try again.';

const failureTextByReason: Record<FailureReason, FailureText> = {
  radioOff: {
    title: 'Bluetooth went off',
    message: 'Switch it on and try again.',
    recovery: 'bluetoothSettings',
  },
  unreachable: {
    title: 'Could not connect',
    message: `${RETRY_ADVICE} If that fails, switch Bluetooth off and on.`,
  },
  disconnected: { title: 'The connection dropped', message: RETRY_ADVICE },
  timedOut: { title: 'The device did not answer', message: RETRY_ADVICE },
  cancelled: { title: 'The connection was stopped', message: RETRY_ADVICE },
  refused: { title: 'The device is busy', message: 'Wait until it has finished measuring, and try again.' },
  notBonded: {
    title: 'Pairing was not accepted',
    message:
      'Put the device in pairing mode, and accept when your phone asks to pair. If the device shows a code, type that in.',
    recovery: 'pairAgain',
  },
  staleBond: {
    title: 'The device has forgotten this phone',
    message: 'Remove it from the list in your phone’s Bluetooth settings, and then pair it again here.',
    recovery: 'bluetoothSettings',
  },
  unsupported: {
    title: 'This device is not supported',
    message:
      'It sends readings only to its maker’s own app. You can still add them by hand, or import them from that app.',
    recovery: 'addByHand',
  },
  consentRefused: {
    title: 'The scale does not know you',
    message:
      'Scales can forget their users when the batteries are changed. Pair it again to set up your place.',
    recovery: 'pairAgain',
  },
  slotsFull: {
    title: 'The scale has no room for another user',
    message:
      'Delete a user on the scale, as its manual describes, or try again as a user who is already on it.',
  },
  notSaved: {
    title: 'The readings could not be saved',
    message: 'Your phone may be out of space. Free some, keep this app open and try again.',
  },
};

export const getFailureText = ({ reason, advice }: DeviceFailure): FailureText => ({
  ...failureTextByReason[reason],
  message: advice ?? failureTextByReason[reason].message,
});

export const formatCount = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;
