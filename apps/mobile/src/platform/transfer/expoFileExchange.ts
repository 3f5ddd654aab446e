import type { SourceFile } from '@health/files/source/sourceFile';
import { randomUUID } from 'expo-crypto';
import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { FileExchange, OutgoingFile } from '../../services/transfer/ports';

const PICKED_DIRECTORY = 'imports';
const SHARED_DIRECTORY = 'exports';

function deleteCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

function readRange(file: File, offset: number, length: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

async function writeText(file: File, text: OutgoingFile['text']): Promise<void> {
  const handle = file.open(FileMode.WriteOnly);
  const encoder = new TextEncoder();
  try {
    for await (const chunk of text) if (chunk) handle.writeBytes(encoder.encode(chunk));
  } finally {
    handle.close();
  }
}

/**
 * Replaces the picker's `copyToCacheDirectory`, which copies on the UI thread and on iOS leaves a second copy behind.
 * Android returns a content URI that may not be seekable. iOS returns a temporary copy that the app owns.
 */
async function cachePickedFile({ name, uri }: DocumentPickerAsset): Promise<SourceFile> {
  const directory = new Directory(Paths.cache, PICKED_DIRECTORY);
  directory.create({ idempotent: true });
  const cachedFile = new File(directory, randomUUID());
  if (Platform.OS === 'ios') await new File(uri).move(cachedFile);
  else await new File(uri).copy(cachedFile);
  return {
    name,
    size: cachedFile.size,
    read: (offset, length) => Promise.resolve(readRange(cachedFile, offset, length)),
  };
}

export const expoFileExchange: FileExchange = {
  async pick({ multiple }) {
    // No `type` filter: mail and cloud apps report inconsistent MIME types for CSV files.
    const { assets } = await getDocumentAsync({ multiple, copyToCacheDirectory: false });
    return Promise.all((assets ?? []).map(cachePickedFile));
  },

  async share({ name, mimeType, text }) {
    const file = new File(Paths.cache, SHARED_DIRECTORY, name);
    file.create({ intermediates: true, overwrite: true });
    try {
      await writeText(file, text);
    } catch (error) {
      file.delete();
      throw error;
    }
    // The receiving app may still be reading when this resolves, so `removeSharedFiles` deletes the file later.
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },

  removePickedFiles: () => deleteCacheDirectory(PICKED_DIRECTORY),
  removeSharedFiles: () => deleteCacheDirectory(SHARED_DIRECTORY),
};
