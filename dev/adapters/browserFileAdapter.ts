import { createMediaPicker } from '@/adapters/files/createMediaPicker';
import type { FileAdapter } from '@/adapters/files/FileAdapter';

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

async function getStoredFile(fileName: string): Promise<File> {
  const directory = await navigator.storage.getDirectory();
  return (await directory.getFileHandle(fileName)).getFile();
}

function showFileInput(accept: string): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

/** Keeps picked files in the browser's origin private file system, which survives a reload. */
export const browserFileAdapter: FileAdapter = {
  pickMedia: createMediaPicker(1),

  async pickPdf() {
    const file = await showFileInput('application/pdf');
    return file ? { name: file.name, sizeBytes: file.size, formPart: file } : null;
  },

  getSizeBytes: async (temporaryUri) => (await readBlob(temporaryUri)).size,

  async persistFile(temporaryUri) {
    const directory = await navigator.storage.getDirectory();
    const handle = await directory.getFileHandle(crypto.randomUUID(), { create: true });
    await (await readBlob(temporaryUri)).stream().pipeTo(await handle.createWritable());
    URL.revokeObjectURL(temporaryUri);
    return handle.name;
  },

  getFileUri: async (fileName) => URL.createObjectURL(await getStoredFile(fileName)),

  readChunk: async (fileName, offset, maxBytes) =>
    (await getStoredFile(fileName)).slice(offset, offset + maxBytes).arrayBuffer(),

  deleteFile: async (fileName) => (await navigator.storage.getDirectory()).removeEntry(fileName),
};
