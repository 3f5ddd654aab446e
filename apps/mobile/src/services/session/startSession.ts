import { type Account, type AppPorts, openAccount } from '../account/openAccount';
import { runSession } from './runSession';
import type { SessionOf } from './session';

export type Session = SessionOf<Account>;

export const startSession = (ports: AppPorts): Session => runSession(ports, (uid) => openAccount(uid, ports));
