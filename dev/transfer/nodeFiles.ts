import { statSync } from 'node:fs';
import { open, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import type { SourceFile } from '@health/files/source/sourceFile';
import type { TransferPorts } from '@health/mobile/src/services/transfer/ports';

export const openSourceFile = (path: string, name = basename(path)): SourceFile => ({
  name,
  size: statSync(path).size,
  async read(offset, length) {
    const handle = await open(path);
    return (await handle.read(new Uint8Array(length), 0, length, offset).finally(() => handle.close()))
      .buffer;
  },
});

export interface NodeTransferPorts extends TransferPorts {
  /** Paths of the files that reached the share sheet, oldest first. */
  sharedPaths: string[];
  wakeLocks: Set<symbol>;
}

/** For tests and benchmarks. Shared files are written to `outputDirectory`, which the caller removes. */
export function createNodeTransferPorts(outputDirectory: string): NodeTransferPorts {
  const sharedPaths: string[] = [];
  const wakeLocks = new Set<symbol>();
  return {
    sharedPaths,
    wakeLocks,
    fileExchange: {
      pick: () => Promise.resolve([]),
      async share({ name, text }) {
        const path = join(outputDirectory, name);
        await writeFile(path, text);
        sharedPaths.push(path);
      },
      removePickedFiles: () => undefined,
      removeSharedFiles: () => undefined,
    },
    acquireWakeLock() {
      const lock = Symbol();
      wakeLocks.add(lock);
      return () => wakeLocks.delete(lock);
    },
  };
}
