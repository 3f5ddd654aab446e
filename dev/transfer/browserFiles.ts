import type { SourceFile } from '@health/files/source/sourceFile';
import type { FileExchange } from '@health/mobile/src/services/transfer/ports';

const toSourceFile = (file: File): SourceFile => ({
  name: file.name,
  size: file.size,
  read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
});

/** The browser's file picker and downloads, in place of the phone's picker and share sheet. */
export function createBrowserFileExchange(): FileExchange {
  const downloadUrls: string[] = [];
  return {
    pick: ({ multiple }) =>
      new Promise((resolve) => {
        const input = Object.assign(document.createElement('input'), {
          type: 'file',
          multiple,
          hidden: true,
        });
        function resolveSelection(): void {
          resolve(Array.from(input.files ?? [], toSourceFile));
          input.remove();
        }
        input.addEventListener('change', resolveSelection);
        input.addEventListener('cancel', resolveSelection);
        document.body.appendChild(input).click();
      }),

    async share({ name, mimeType, text }) {
      const chunks: Blob[] = [];
      for await (const chunk of text) chunks.push(new Blob([chunk]));
      const href = URL.createObjectURL(new Blob(chunks, { type: mimeType }));
      downloadUrls.push(href);
      Object.assign(document.createElement('a'), { href, download: name }).click();
    },

    removePickedFiles: () => undefined,
    removeSharedFiles: () => downloadUrls.splice(0).forEach((href) => URL.revokeObjectURL(href)),
  };
}
