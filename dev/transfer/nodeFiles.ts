import { statSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { basename } from 'node:path';
import type { SourceFile } from '@health/files/source/sourceFile';
import type { FileExchange } from '@health/mobile/src/services/transfer/ports';

export const fileAt = (path: string, name = basename(path)): SourceFile => ({
  name,
  size: statSync(path).size,
  async read(offset, length) {
    const handle = await open(path);
    return (await handle.read(new Uint8Array(length), 0, length, offset).finally(() => handle.close()))
      .buffer;
  },
});

export interface Outbox extends FileExchange {
  shared: { name: string; text: string }[];
}

/** A share sheet that keeps what it is given, for tests and scripts. */
export function outbox(): Outbox {
  const shared: Outbox['shared'] = [];
  return {
    shared,
    pick: () => Promise.resolve([]),
    async share({ name, text: pieces }) {
      let text = '';
      for await (const piece of pieces) text += piece;
      shared.push({ name, text });
    },
    removeCopies: () => void shared.splice(0),
  };
}
