import type { MediaKind } from '@/types/api';

export interface PickedMedia {
  /** A temporary location, which the system may purge. */
  uri: string;
  mimeType?: string;
  durationSeconds: number | null;
  /** Both are 0 for a file that this device cannot decode. */
  width: number;
  height: number;
}

export interface PickedPdf {
  name: string;
  sizeBytes: number;
  /** The value to append to a FormData. */
  formPart: Blob;
}

/** Picks files, and keeps copies of them by name until they are deleted. */
export interface FileAdapter {
  /** Resolves to an empty array when the user cancels. */
  pickMedia(kind: MediaKind, maxCount: number): Promise<PickedMedia[]>;
  pickPdf(): Promise<PickedPdf | null>;
  getSizeBytes(temporaryUri: string): Promise<number>;
  /** Moves a picked file to permanent storage and returns its file name there. */
  persistFile(temporaryUri: string): Promise<string>;
  getFileUri(fileName: string): Promise<string>;
  /** Reads up to `maxBytes` without loading the rest of the file. */
  readChunk(fileName: string, offset: number, maxBytes: number): Promise<ArrayBuffer>;
  deleteFile(fileName: string): Promise<void>;
}
