import type { SourceFile } from '@health/files/source/sourceFile';

export interface OutgoingFile {
  name: string;
  mimeType: string;
  /** Written out as it comes. If it throws, nothing is shared. */
  text: AsyncIterable<string> | Iterable<string>;
}

export interface FileExchange {
  /** Gives no files if the user backs out. */
  pick(options: { multiple: boolean }): Promise<SourceFile[]>;
  share(file: OutgoingFile): Promise<void>;
  /** Removes the app's copies of picked and shared files. */
  removeCopies(): void;
}

export interface TransferPorts {
  fileExchange: FileExchange;
}
