import type { SourceFile } from '@health/files/source/sourceFile';

export interface OutgoingFile {
  name: string;
  mimeType: string;
  /** Streamed to disk. If the iterator throws, nothing is shared. */
  text: AsyncIterable<string> | Iterable<string>;
}

export interface FileExchange {
  /** Resolves to an empty array if the user cancels the picker. */
  pick(options: { multiple: boolean }): Promise<SourceFile[]>;
  share(file: OutgoingFile): Promise<void>;
  /** Deletes the app's cached copies of the files that `pick` returned. */
  removePickedFiles(): void;
  /** Deletes the cached files that `share` wrote. */
  removeSharedFiles(): void;
}

export interface TransferPorts {
  fileExchange: FileExchange;
  /** Keeps the screen on, because a locked phone suspends the app. Returns the function that releases the lock. */
  acquireWakeLock(): () => void;
}
