import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { endSession } from '@/lib/session';
import { saveDraft, useDraftStore } from '@/store/useDraftStore';
import { addUpload } from '@/store/useUploadStore';
import { buildUser } from '@/testing/builders';
import { buildErrorResponse, mockRoute, NETWORK_FAILURE } from '@/testing/fakeApi';
import { pressByRole } from '@/testing/pressByRole';
import { renderApp, TEST_TOKEN } from '@/testing/renderApp';

const user = buildUser();

async function openConfirmation(response = undefined) {
  const deletionHandler = mockRoute('DELETE /me', response);
  const { adapters } = await renderApp('/profile', { user });
  act(() => {
    saveDraft({ userId: 'other-user', listingId: 'other-listing' });
    saveDraft({ userId: user.id, listingId: 'own-listing' });
  });
  await pressByRole('button', 'Delete account');
  return { adapters, deletionHandler };
}

function listDraftUserIds() {
  return useDraftStore.getState().drafts.map((draft) => draft.userId);
}

it('signs out once the account is deleted', async () => {
  const { adapters } = await openConfirmation();

  await pressByRole('button', 'Delete permanently');

  expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
  expect(await adapters.tokenStorage.loadToken()).toBeNull();
});

it.each([
  ['the response arrives first', undefined],
  ['the revoked token ends the session first', endSession],
  ['a retry after a lost response gets 401', buildErrorResponse(401, 'authentication_failed')],
])("erases only that user's drafts when %s", async (_case, response) => {
  await openConfirmation(response);

  await pressByRole('button', 'Delete permanently');

  expect(listDraftUserIds()).toEqual(['other-user']);
});

it('deletes the local copies of picked files', async () => {
  const { adapters } = await openConfirmation();
  adapters.files.storedSizes.set('photo.jpg', 1000);
  mockRoute('GET /media/photo', NETWORK_FAILURE);
  await act(async () =>
    addUpload({ id: 'photo', userId: user.id, fileName: 'photo.jpg', status: 'ready' }),
  );

  await pressByRole('button', 'Delete permanently');

  expect(adapters.files.storedSizes.size).toBe(0);
});

it('keeps the session and the drafts when the request fails', async () => {
  const { adapters } = await openConfirmation(buildErrorResponse(500, 'server_error'));

  await pressByRole('button', 'Delete permanently');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(await adapters.tokenStorage.loadToken()).toBe(TEST_TOKEN);
  expect(listDraftUserIds()).toContain(user.id);
});

it('sends no request when the confirmation is declined', async () => {
  const { deletionHandler } = await openConfirmation();

  await pressByRole('button', 'Keep my account');

  expect(deletionHandler).not.toHaveBeenCalled();
});

it('sends no request while offline', async () => {
  const { deletionHandler } = await openConfirmation();
  act(() => onlineManager.setOnline(false));

  await pressByRole('button', 'Delete permanently');

  expect(deletionHandler).not.toHaveBeenCalled();
});
