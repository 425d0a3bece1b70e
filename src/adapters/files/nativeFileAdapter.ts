import { randomUUID } from 'expo-crypto';
import { File, FileMode, Paths } from 'expo-file-system';

import { createMediaPicker } from './createMediaPicker';
import type { FileAdapter } from './FileAdapter';

const PDF_MIME_TYPE = 'application/pdf';
const DEFAULT_PDF_NAME = 'document.pdf';
const MILLISECONDS_PER_SECOND = 1000;

/** Resolved at each use, because an iOS update changes the path of the document directory. */
function getStoredFile(fileName: string): File {
  return new File(Paths.document, 'uploads', fileName);
}

export const nativeFileAdapter: FileAdapter = {
  pickMedia: createMediaPicker(MILLISECONDS_PER_SECOND),

  async pickPdf() {
    const { result: file } = await File.pickFileAsync({ mimeTypes: PDF_MIME_TYPE });
    if (!file) return null;
    // React Native's FormData streams a file from this descriptor, which the DOM types omit.
    const descriptor: unknown = { uri: file.uri, name: DEFAULT_PDF_NAME, type: PDF_MIME_TYPE };
    // On Android, `name` is the end of a content URI, which can be a document id such as msf:42.
    const name = file.extension ? file.name : DEFAULT_PDF_NAME;
    return { name, sizeBytes: file.size, formPart: descriptor as Blob };
  },

  getSizeBytes: async (temporaryUri) => new File(temporaryUri).size,

  async persistFile(temporaryUri) {
    const source = new File(temporaryUri);
    // The iOS player chooses its demuxer by the extension.
    const destination = getStoredFile(`${randomUUID()}${source.extension}`);
    destination.parentDirectory.create({ idempotent: true });
    await source.move(destination);
    return destination.name;
  },

  getFileUri: async (fileName) => getStoredFile(fileName).uri,

  async readChunk(fileName, offset, maxBytes) {
    // File.slice would load the whole file.
    const handle = getStoredFile(fileName).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      // The copy owns a buffer of exactly the bytes read; axios sends a whole backing buffer.
      return handle.readBytes(maxBytes).slice().buffer;
    } finally {
      handle.close();
    }
  },

  async deleteFile(fileName) {
    const file = getStoredFile(fileName);
    if (file.exists) file.delete();
  },
};
