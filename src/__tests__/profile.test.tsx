import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/lib/queryClient';
import { buildUser } from '@/testing/builders';
import { buildErrorResponse, mockRoute } from '@/testing/fakeApi';
import { pressByRole } from '@/testing/pressByRole';
import { renderApp, TEST_TOKEN } from '@/testing/renderApp';
import { enterCode, signInAs, submitPhone } from '@/testing/signInSteps';

const user = buildUser();
let updateUser;

beforeEach(() => {
  updateUser = mockRoute('PATCH /me', ({ body }) => ({ ...user, ...body }));
});

async function selectDarkTheme() {
  await pressByRole('button', 'Theme');
  await pressByRole('radio', 'Dark');
}

async function waitForUpdate(expectedBody) {
  await waitFor(() => expect(updateUser.mock.lastCall?.[0].body).toEqual(expectedBody));
}

describe('settings', () => {
  it('lets a guest switch the language', async () => {
    await renderApp('/profile', { settings: { locale: 'ar' } });

    await pressByRole('button', 'English');

    expect(await screen.findByText('Welcome to Laqta')).toBeOnTheScreen();
  });

  it('saves the digits to the account', async () => {
    await renderApp('/profile', { user, settings: { locale: 'ar' } });

    await pressByRole('button', 'الأرقام');
    await pressByRole('radio', '١٢٣');

    await waitForUpdate({ digits: 'arabic' });
  });

  it('saves an offline change on reconnection', async () => {
    await renderApp('/profile', { user });
    act(() => onlineManager.setOnline(false));
    await selectDarkTheme();
    expect(updateUser).not.toHaveBeenCalled();

    act(() => onlineManager.setOnline(true));

    await waitForUpdate({ theme: 'dark' });
  });

  it("applies the account's settings at sign-in, except a guest's own choice", async () => {
    await renderApp('/profile');
    await selectDarkTheme();
    await pressByRole('button', 'Sign in');

    await signInAs({ ...user, locale: 'ar', theme: 'light' });

    expect(await screen.findByText('داكن')).toBeOnTheScreen();
    await waitForUpdate({ theme: 'dark' });
  });

  it('turns fallback notifications off', async () => {
    await renderApp('/profile', { user });

    await pressByRole('switch', 'SMS reminders');

    await waitForUpdate({ fallbackNotificationsEnabled: false });
    expect(await screen.findByRole('switch', { checked: false })).toBeOnTheScreen();
  });
});

describe('name', () => {
  beforeEach(async () => {
    await renderApp('/profile', { user });
    await pressByRole('button', 'Name');
    fireEvent.changeText(await screen.findByDisplayValue(user.displayName), 'Noura');
  });

  it('shows the saved name on Profile', async () => {
    await pressByRole('button', 'Save');

    expect(await screen.findByRole('button', { name: 'Name' })).toHaveTextContent(/Noura/);
  });

  it('asks before discarding an edit', async () => {
    await pressByRole('button', 'Back');
    await pressByRole('button', 'Leave');

    expect(await screen.findByRole('button', { name: 'Name' })).toHaveTextContent(/Sara Ahmed/);
  });
});

describe('phone', () => {
  beforeEach(async () => {
    mockRoute('POST /auth/request-code');
    await renderApp('/profile', { user });
    await pressByRole('button', 'Mobile number');
    await submitPhone('0559876543');
  });

  it('shows the verified number on Profile', async () => {
    mockRoute('PUT /me/phone', ({ body }) => ({ ...user, phone: body.phone }));

    await enterCode();

    await screen.findByRole('button', { name: 'Theme' });
    expect(screen.getByText(/\+966 55 987 6543/)).toBeOnTheScreen();
  });

  it("explains that the number is another account's", async () => {
    mockRoute('PUT /me/phone', buildErrorResponse(409, 'phone_in_use'));

    await enterCode();

    expect(await screen.findByRole('alert')).toHaveTextContent(/another account/);
  });
});

describe('sign-out', () => {
  async function signOut() {
    await pressByRole('button', 'Sign out');
    await pressByRole('button', 'Yes, sign out');
    await screen.findByText('Welcome to Laqta');
  }

  it('deletes the stored token while offline', async () => {
    const { adapters } = await renderApp('/profile', { user });
    act(() => onlineManager.setOnline(false));

    await signOut();

    expect(await adapters.tokenStorage.loadToken()).toBeNull();
  });

  it('revokes the token on the server', async () => {
    const revokeToken = mockRoute('POST /auth/sign-out');
    await renderApp('/profile', { user });

    await signOut();

    await waitFor(() => expect(revokeToken).toHaveBeenCalled());
    expect(revokeToken.mock.lastCall[0].headers.Authorization).toBe(`Bearer ${TEST_TOKEN}`);
  });

  it("clears the user's cached data", async () => {
    await renderApp('/profile', { user });
    queryClient.setQueryData(['private'], 'data');

    await signOut();

    expect(queryClient.getQueryData(['private'])).toBeUndefined();
  });
});
