import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { nativeFileAdapter as files } from '../nativeFileAdapter';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

function createCachedFile() {
  const file = new File(Paths.cache, `${crypto.randomUUID()}.mov`);
  file.write(Uint8Array.of(1, 2, 3, 4, 5));
  return file;
}

it('moves a picked file out of the cache and keeps its extension', async () => {
  const cachedFile = createCachedFile();

  const fileName = await files.persistFile(cachedFile.uri);

  expect(cachedFile.exists).toBe(false);
  expect(await files.getFileUri(fileName)).toMatch(/\/document\/uploads\/[\w-]+\.mov$/);
});

it.each([
  [0, [1, 2, 3]],
  [3, [4, 5]],
])('reads only the chunk at offset %i', async (offset, expectedBytes) => {
  const fileName = await files.persistFile(createCachedFile().uri);

  expect([...new Uint8Array(await files.readChunk(fileName, offset, 3))]).toEqual(expectedBytes);
});

it.each([
  ['file:///tmp/report.pdf', 'report.pdf'],
  ['content://downloads/document/msf%3A42', 'document.pdf'],
])('names the PDF picked at %s', async (uri, expectedName) => {
  const { name, extension } = new File(uri);
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: { uri, name, extension } });

  expect(await files.pickPdf()).toMatchObject({ name: expectedName });
});

it('deletes a stored file, and ignores a repeated deletion', async () => {
  const fileName = await files.persistFile(createCachedFile().uri);

  await files.deleteFile(fileName);
  await files.deleteFile(fileName);

  expect(new File(await files.getFileUri(fileName)).exists).toBe(false);
});

it('reports the duration of a picked video in seconds', async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'tour.mov', duration: 61_500 }] });

  expect(await files.pickMedia('video', 1)).toMatchObject([{ durationSeconds: 61.5 }]);
});

it('reports a size of 0 for a photo that Android cannot decode', async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'a.heic', width: -1, height: -1 }] });

  expect(await files.pickMedia('photo', 1)).toMatchObject([{ width: 0, height: 0 }]);
});

it('reports a cancelled picker as an empty selection', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickMedia('photo', 15)).toEqual([]);
});
