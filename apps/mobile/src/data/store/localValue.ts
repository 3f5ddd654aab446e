import type { Reader, Transaction } from './store';
import { localValues } from './systemTables';

/** One named value that stays on this phone, such as a cursor or a switch. */
export interface LocalValue<Value> {
  get(reader: Reader): Promise<Value>;
  set(transaction: Transaction, value: Value): void;
}

export const localValue = <Value>(id: string, initial: Value): LocalValue<Value> => ({
  get: async (reader) => ((await reader.get(localValues, id))?.value as Value | undefined) ?? initial,
  set: (transaction, value) => transaction.put(localValues, [{ id, value }]),
});
