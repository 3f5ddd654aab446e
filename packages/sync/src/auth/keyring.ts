import { takeTurns } from '../takeTurns';
import type { User } from './authService';

export const MAX_FORMER_TOKENS = 10;

/** One secret text, kept where other apps and backups cannot read it. */
export interface SecureStorage {
  read(): Promise<string | null>;
  write(text: string): Promise<void>;
}

interface Keys {
  current?: User & { token: string };
  /** The last token of each account that signed out. It reads no data, but learns if the account is deleted. */
  former: { uid: string; token: string }[];
}

export interface Keyring {
  get(): Promise<Keys>;
  currentUser(): Promise<User | undefined>;
  enter(session: User & { token: string }): Promise<void>;
  leave(): Promise<void>;
  forget(uid: string): Promise<void>;
}

const without = ({ current, former }: Keys, uid: string): Keys => ({
  current: current?.uid === uid ? undefined : current,
  former: former.filter((account) => account.uid !== uid),
});

export function createKeyring(storage: SecureStorage): Keyring {
  const inTurn = takeTurns();
  let keys: Keys | undefined;

  async function get(): Promise<Keys> {
    const text = keys ? null : await storage.read();
    return (keys ??= text ? (JSON.parse(text) as Keys) : { former: [] });
  }

  const update = (change: (keys: Keys) => Keys): Promise<void> =>
    inTurn(async () => {
      const next = change(await get());
      await storage.write(JSON.stringify(next));
      keys = next;
    });

  return {
    get,
    async currentUser() {
      const { current } = await get();
      return current && { uid: current.uid, email: current.email };
    },
    enter: (current) => update((before) => ({ ...without(before, current.uid), current })),
    leave: () =>
      update(({ current, former }) => ({
        former: (current ? [{ uid: current.uid, token: current.token }, ...former] : former).slice(
          0,
          MAX_FORMER_TOKENS,
        ),
      })),
    forget: (uid) => update((before) => without(before, uid)),
  };
}
