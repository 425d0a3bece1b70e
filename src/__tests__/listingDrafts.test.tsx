import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { startSession } from '@/lib/session';
import { useDraftStore } from '@/store/useDraftStore';
import { buildUser } from '@/testing/builders';
import { buildErrorResponse, mockRoute } from '@/testing/fakeApi';
import { mockMediaApi } from '@/testing/fakeMediaApi';
import { renderDraft } from '@/testing/listingForm';
import { pressByRole } from '@/testing/pressByRole';
import { renderApp } from '@/testing/renderApp';
import { advanceTime } from '@/testing/timers';

beforeEach(() => {
  mockMediaApi();
});

it('stores each change, so that closing the app loses nothing', async () => {
  await renderApp('/listings/new', { user: buildUser() });

  fireEvent.changeText(screen.getByLabelText('Sale price'), '750000');
  await advanceTime(0);

  expect(JSON.parse(await AsyncStorage.getItem('laqta.drafts'))).toMatchObject({
    version: 1,
    state: { drafts: [{ values: { priceSar: '750000' } }] },
  });
});

it('leaves a blank form without a question', async () => {
  await renderApp('/listings/new', { user: buildUser() });

  await act(async () => router.back());

  expect(screen).toHavePathname('/');
});

it.each([
  ['Keep draft', 1],
  ['Discard', 0],
])('leaving with "%s" keeps %i draft and local copy', async (answer, expectedCount) => {
  const { files } = await renderDraft({ step: 'media' });
  await act(async () => router.back());

  await pressByRole('button', answer);

  expect(screen).toHavePathname('/');
  expect(useDraftStore.getState().drafts).toHaveLength(expectedCount);
  expect(files.storedSizes.size).toBe(expectedCount);
});

it.each([
  ['/my-listings', 'Continue'],
  ['/listings/new', 'Continue your draft'],
])('resumes a draft at its step from %s', async (path, buttonName) => {
  await renderDraft({ path, step: 'details' });

  await pressByRole('button', buttonName);

  expect(screen.getByLabelText('Area')).toHaveDisplayValue('140');
});

it('deletes a draft from My listings after a confirmation', async () => {
  await renderDraft({ path: '/my-listings' });

  await pressByRole('button', 'Delete draft');
  await pressByRole('button', 'Delete');

  expect(useDraftStore.getState().drafts).toEqual([]);
});

it('restores the form when its user signs in again after a 401', async () => {
  const { user } = await renderDraft();
  mockRoute('POST /listings', buildErrorResponse(401, 'authentication_failed'));
  await pressByRole('button', 'Publish');
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();

  await act(async () => startSession('new-token', user));

  expect(await screen.findByRole('button', { name: 'Publish' })).toBeOnTheScreen();
});

it("hides another account's draft", async () => {
  await renderDraft({ path: '/my-listings' });
  await screen.findByRole('button', { name: 'Continue' });

  await act(async () => startSession('other-token', buildUser()));

  expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
});
