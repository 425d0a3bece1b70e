import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { MAX_CHUNK_BYTES } from '@/lib/uploads/transferUpload';
import { buildErrorResponse, mockRoute, NETWORK_FAILURE } from '@/testing/fakeApi';
import { mockMediaApi } from '@/testing/fakeMediaApi';
import { renderDraft } from '@/testing/listingForm';
import { pressByRole } from '@/testing/pressByRole';
import { advanceTime } from '@/testing/timers';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

const VIDEO = { kind: 'video', sizeBytes: 4 * MAX_CHUNK_BYTES };
const POLL_AND_RETRY_MS = 3_000;

let api;
beforeEach(() => {
  api = mockMediaApi();
});

function getSentBytes() {
  return api.getChunks().reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
}

async function setOnline(isOnline) {
  await act(async () => onlineManager.setOnline(isOnline));
  await advanceTime(POLL_AND_RETRY_MS);
}

it('sends photos before the video, in chunks', async () => {
  await renderDraft({ step: 'media', uploads: [VIDEO, {}] });
  await advanceTime(0);

  expect(api.getChunks().map(({ kind }) => kind)).toEqual(['photo', ...Array(4).fill('video')]);
});

it.each([
  ['a lost response', NETWORK_FAILURE],
  ['a server error', buildErrorResponse(502, 'server_error')],
])('resumes after %s without resending bytes', async (_description, failure) => {
  api.onChunk.mockReturnValueOnce(failure);

  await renderDraft({ step: 'media', uploads: [VIDEO] });
  await advanceTime(POLL_AND_RETRY_MS);

  expect(getSentBytes()).toBe(VIDEO.sizeBytes);
});

it('halves the chunk size after a failure', async () => {
  api.onChunk.mockReturnValueOnce(NETWORK_FAILURE);

  await renderDraft({ step: 'media', uploads: [VIDEO] });
  await advanceTime(POLL_AND_RETRY_MS);

  expect(api.getChunks()[1].sizeBytes).toBe(MAX_CHUNK_BYTES / 2);
});

it('waits while offline and continues when the connection returns', async () => {
  onlineManager.setOnline(false);
  await renderDraft({ step: 'media', uploads: [VIDEO] });
  expect(screen.getByText('Paused until you are back online')).toBeOnTheScreen();
  expect(getSentBytes()).toBe(0);

  await setOnline(true);

  expect(getSentBytes()).toBe(VIDEO.sizeBytes);
});

it("shows a draft's progress in My listings", async () => {
  api.onChunk.mockReturnValueOnce(undefined).mockReturnValueOnce(new Promise(() => {}));

  await renderDraft({ path: '/my-listings', uploads: [VIDEO] });

  expect(await screen.findByRole('progressbar', { name: 'Uploading 25%' })).toBeOnTheScreen();
});

it('keeps the screen awake only while bytes are being sent', async () => {
  api.onChunk.mockReturnValueOnce(NETWORK_FAILURE);
  await renderDraft({ step: 'media', uploads: [VIDEO] });
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
  deactivateKeepAwake.mockClear();

  await advanceTime(POLL_AND_RETRY_MS);

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

it('sends no status request while the previous one is in flight', async () => {
  const { photoIds } = await renderDraft({ step: 'media' });
  await advanceTime(0);
  const fetchMedia = mockRoute(`GET /media/${photoIds[0]}`, () => new Promise(() => {}));

  await advanceTime(4 * POLL_AND_RETRY_MS);

  expect(fetchMedia).toHaveBeenCalledTimes(1);
});

it('warns that signing out pauses the uploads', async () => {
  api.onChunk.mockReturnValue(new Promise(() => {}));
  await renderDraft({ path: '/profile' });

  await pressByRole('button', 'Sign out');

  expect(screen.getByText(/files are still uploading/)).toBeOnTheScreen();
});

it("does not send another account's upload", async () => {
  await renderDraft({ path: '/my-listings', uploads: [{ userId: crypto.randomUUID() }] });

  expect(api.mediaById.size).toBe(0);
});

it('says why processing failed, and uploads again on Retry', async () => {
  await renderDraft({ step: 'media' });
  api.updateAllMedia({ state: 'failed', errorCode: 'processing_failed' });
  expect(await screen.findByText("We couldn't prepare this file.")).toBeOnTheScreen();

  await pressByRole('button', 'Retry Photo 1');

  expect(api.getChunks().map(({ offset }) => offset)).toEqual([0, 0]);
});

it('fails an upload whose local copy is gone', async () => {
  onlineManager.setOnline(false);
  const { files } = await renderDraft({ step: 'media' });
  files.storedSizes.clear();

  await setOnline(true);

  expect(screen.getByText('This file is no longer on your device.')).toBeOnTheScreen();
});

it('uploads its copy again after the media has expired on the server', async () => {
  await renderDraft({ step: 'media', uploads: [{ status: 'ready', receivedBytes: 1000 }] });
  await advanceTime(0);

  expect(getSentBytes()).toBe(1000);
});

it('deletes the local copy only once its media is ready and attached', async () => {
  const { files } = await renderDraft();
  api.updateAllMedia({ state: 'ready' });
  await advanceTime(POLL_AND_RETRY_MS);
  expect(files.storedSizes.size).toBe(1);

  await pressByRole('button', 'Publish');
  await advanceTime(POLL_AND_RETRY_MS);

  expect(files.storedSizes.size).toBe(0);
});

it('deletes the local copy when the listing is deleted elsewhere', async () => {
  const { files } = await renderDraft();
  await pressByRole('button', 'Publish');

  api.mediaById.clear();
  await advanceTime(POLL_AND_RETRY_MS);

  expect(files.storedSizes.size).toBe(0);
});
