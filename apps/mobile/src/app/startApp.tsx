import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';
import type { AppPorts } from '../services/account/openAccount';
import { type Session, startSession } from '../services/session/startSession';
import { App } from './App';

/** Services start at once and the view only when the system asks for one, which a background task never does. */
export function startApp(ports: AppPorts): Session {
  const session = startSession(ports);
  // Already so on phones. In a browser it takes hidden tabs out of the focus order.
  enableScreens();
  registerRootComponent(() => <App session={session} ports={ports} />);
  return session;
}
