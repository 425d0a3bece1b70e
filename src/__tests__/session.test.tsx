import { act, screen } from '@testing-library/react-native';

import { apiClient } from '@/lib/apiClient';
import { useAuthStore } from '@/store/useAuthStore';
import { buildUser } from '@/testing/builders';
import { createFakeTokenStorage } from '@/testing/fakeAdapters';
import { buildErrorResponse, mockRoute } from '@/testing/fakeApi';
import { renderApp } from '@/testing/renderApp';

it('shows the Desk tab to a coordinator', async () => {
  await renderApp('/profile', { user: buildUser({ role: 'coordinator' }) });

  expect(await screen.findByRole('tab', { name: 'Desk' })).toBeOnTheScreen();
});

it('shows five tabs to other users', async () => {
  await renderApp('/profile', { user: buildUser() });

  expect(await screen.findAllByRole('tab')).toHaveLength(5);
});

it('deletes a token that a previous installation left in the keychain', async () => {
  const tokenStorage = createFakeTokenStorage('previous-token');

  await renderApp('/profile', { adapters: { tokenStorage } });

  expect(await tokenStorage.loadToken()).toBeNull();
});

it('starts as a guest when the stored token cannot be read', async () => {
  useAuthStore.setState({ user: buildUser() });
  const loadToken = jest.fn().mockRejectedValue(new Error('decryption failed'));
  const tokenStorage = { ...createFakeTokenStorage(), loadToken };

  await renderApp('/profile', { adapters: { tokenStorage } });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('signs out on a 401 response', async () => {
  const { adapters } = await renderApp('/profile', { user: buildUser() });
  mockRoute('GET /me', buildErrorResponse(401, 'authentication_failed'));

  await act(() => apiClient.get('/me').catch(() => null));

  expect(useAuthStore.getState().user).toBeNull();
  expect(await adapters.tokenStorage.loadToken()).toBeNull();
});
