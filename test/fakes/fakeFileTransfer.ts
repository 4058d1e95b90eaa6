import type { PickedFile } from '@/services/fileTransfer';

/** The picker is cancelled until `setPickedFile` is called. */
export function createFakeFileTransfer() {
  const savedFiles: { fileName: string; text: string }[] = [];
  let pickedFile: PickedFile | null = null;
  return {
    savedFiles,
    pickFile: jest.fn(async () => pickedFile),
    saveFile: jest.fn(async (fileName: string, text: string) => {
      savedFiles.push({ fileName, text });
    }),
    deleteCachedCopies: jest.fn(),
    setPickedFile(text: string, sizeBytes = Buffer.byteLength(text)) {
      const file = { sizeBytes, readText: jest.fn(async () => text) };
      pickedFile = file;
      return file;
    },
  };
}
