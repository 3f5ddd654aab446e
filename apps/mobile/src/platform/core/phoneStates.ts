import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { action, observable } from 'mobx';
import { AppState } from 'react-native';
import type { PhoneState } from '../../services/account/corePorts';

/** iOS is "inactive" under a system dialog, such as the one for pairing, and that still counts as open. */
export function watchForeground(): PhoneState<boolean> {
  const inForeground = observable.box(AppState.currentState !== 'background');
  AppState.addEventListener(
    'change',
    action((state) => inForeground.set(state !== 'background')),
  );
  return inForeground;
}

/** A connection counts even with no internet, because the server may be on the local network. */
export function watchNetwork(reportError: (error: unknown) => void): PhoneState<boolean> {
  const online = observable.box(true);
  const update = action(({ isConnected }: NetworkState) => online.set(isConnected !== false));
  addNetworkStateListener(update);
  getNetworkStateAsync().then(update, reportError);
  return online;
}
