import type { SourceFile } from '@health/files/source/sourceFile';
import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { CorePorts } from '../../services/account/corePorts';
import type { FileExchange, TransferPorts } from '../../services/transfer/ports';

// expo-document-picker copies what the user picks into the first of these, on both platforms.
const PICKED_FOLDER = 'DocumentPicker';
const SHARED_FOLDER = 'exports';

function toSourceFile({ name, uri }: DocumentPickerAsset): SourceFile {
  const file = new File(uri);
  return {
    name,
    size: file.size,
    read(offset, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return Promise.resolve(handle.readBytes(length));
      } finally {
        handle.close();
      }
    },
  };
}

const fileExchange: FileExchange = {
  async pick({ multiple }) {
    // No filter by type: mail and cloud apps give CSV files all manner of types.
    const { assets } = await getDocumentAsync({ multiple, copyToCacheDirectory: true });
    return assets?.map(toSourceFile) ?? [];
  },

  async share({ name, mimeType, text }) {
    const file = new File(Paths.cache, SHARED_FOLDER, name);
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    const encoder = new TextEncoder();
    try {
      for await (const piece of text) if (piece) handle.writeBytes(encoder.encode(piece));
    } finally {
      handle.close();
    }
    // The receiving app may still be reading when this resolves, so the file is removed later.
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },

  removeCopies() {
    for (const name of [PICKED_FOLDER, SHARED_FOLDER]) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }
  },
};

export const transferPorts = (_core: CorePorts): TransferPorts => ({ fileExchange });
