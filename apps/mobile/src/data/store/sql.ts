export type SqlValue = string | number | null;
export type SqlStatement = [sql: string, args: SqlValue[]];
export type SqlRow = Record<string, SqlValue>;

export interface SqlConnection {
  all(statement: SqlStatement): Promise<SqlRow[]>;
  /** Runs statements that take no arguments, separated by semicolons. */
  exec(script: string): Promise<void>;
  close(): Promise<void>;
}

/** SQLite files, by name. */
export interface Databases {
  open(name: string): Promise<SqlConnection>;
  erase(name: string): Promise<void>;
}
