import { downscalePhoto } from '../downscalePhoto';

jest.mock('expo-image-manipulator', () => {
  const resize = ({ width }) => ({
    release() {},
    renderAsync: async () => ({ release() {}, saveAsync: async () => ({ uri: `width-${width}` }) }),
  });
  return { SaveFormat: {}, ImageManipulator: { manipulate: () => ({ resize }) } };
});

it.each([
  [{ width: 3024, height: 4032 }, 'width-1440'],
  [{ width: 1920, height: 1080 }, 'original'],
  [{ width: 12000, height: 9000 }, 'original'],
  [{ width: 0, height: 0 }, 'original'],
  [{ width: 3024, height: 4032, mimeType: 'image/png' }, 'original'],
])('uploads a photo of %j as %s', async (properties, expectedUri) => {
  expect(await downscalePhoto({ uri: 'original', ...properties })).toBe(expectedUri);
});
