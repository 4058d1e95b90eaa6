import { noop } from 'es-toolkit';

import type { FileTransfer, PickedFile } from '@/services/fileTransfer';

function pickFile(): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  document.body.append(input);
  return new Promise((resolve) => {
    function handleClose(): void {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? { sizeBytes: file.size, readText: () => file.text() } : null);
    }
    input.addEventListener('change', handleClose);
    input.addEventListener('cancel', handleClose);
    input.click();
  });
}

function saveFile(fileName: string, text: string): Promise<void> {
  const url = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
  URL.revokeObjectURL(url);
  return Promise.resolve();
}

/** Picks with a file input, and saves as a download. */
export function createDevFileTransfer(): FileTransfer {
  return { pickFile, saveFile, deleteCachedCopies: noop };
}
