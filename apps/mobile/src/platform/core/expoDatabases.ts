import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { Databases, SqlRow } from '../../data/store/sql';

export const expoDatabases: Databases = {
  async open(name) {
    const database = await openDatabaseAsync(name);
    return {
      all: ([sql, args]) => database.getAllAsync<SqlRow>(sql, args),
      exec: (script) => database.execAsync(script),
      close: () => database.closeAsync(),
    };
  },
  erase: (name) => deleteDatabaseAsync(name),
};
