/** An in-memory FileAdapter. Files have a size but no content, so a large one costs nothing. */
export function createFakeFileAdapter() {
  const temporarySizes = new Map();
  const storedSizes = new Map();
  const pickMedia = jest.fn(async () => []);

  return {
    storedSizes,
    /** Makes the next media picker return `pickedFiles`. */
    mockPickedMedia(...pickedFiles) {
      const assets = pickedFiles.map(({ sizeBytes = 1000, ...fields }) => {
        const uri = `file:///cache/${crypto.randomUUID()}`;
        temporarySizes.set(uri, sizeBytes);
        return { uri, width: 720, height: 1280, durationSeconds: null, ...fields };
      });
      pickMedia.mockResolvedValueOnce(assets);
    },
    pickMedia,
    pickPdf: jest.fn(async () => null),
    getSizeBytes: async (uri) => temporarySizes.get(uri),
    persistFile: async (uri) => {
      const fileName = uri.split('/').pop();
      storedSizes.set(fileName, temporarySizes.get(uri));
      return fileName;
    },
    getFileUri: async (fileName) => `file:///documents/${fileName}`,
    readChunk: async (fileName, offset, maxBytes) => {
      if (!storedSizes.has(fileName)) throw new Error(`fileName ${fileName} does not exist`);
      return new ArrayBuffer(Math.min(maxBytes, storedSizes.get(fileName) - offset));
    },
    deleteFile: async (fileName) => {
      storedSizes.delete(fileName);
    },
  };
}
