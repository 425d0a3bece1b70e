import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { buildListing, buildPage, buildPhoto, buildVideo } from './builders';
import { mockRoute } from './fakeApi';
import { listPlayers } from './fakeVideo';
import { renderApp } from './renderApp';

export function buildVideoListings(listingCount) {
  return Array.from({ length: listingCount }, () =>
    buildListing({ media: [buildVideo(), buildPhoto()] }),
  );
}

export function advanceTime(durationMs = 100) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function renderFeed(listings, options = {}) {
  mockRoute('GET /listings', buildPage(listings));
  const app = await renderApp('/', options);
  await screen.findByRole('button', { name: 'Details' });
  await advanceTime();
  return app;
}

/** Measures each row as one page, so that the list recycles cards. The default height is 100. */
export function mockFullPageCards() {
  const { width, height } = Dimensions.get('window');
  const measureLayout = jest.requireMock(
    '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
  );
  return jest
    .spyOn(measureLayout, 'measureItemLayout')
    .mockReturnValue({ x: 0, y: 0, width, height });
}

export function emitScrollEvent(index) {
  const { width, height } = Dimensions.get('window');
  fireEvent.scroll(screen.getByTestId('feed-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y: index * height },
      contentSize: { width, height: (index + 1) * height },
      layoutMeasurement: { width, height },
    },
  });
}

export async function scrollToCard(index) {
  emitScrollEvent(index);
  await advanceTime();
}

export function listLoadedUrls() {
  return listPlayers().flatMap((player) => player.uri ?? []);
}

export function listPlayingUrls() {
  return listPlayers().flatMap((player) => (player.playing ? player.uri : []));
}

export function getPlayingPlayer() {
  return listPlayers().find((player) => player.playing);
}

export async function emitPlayerEvent(eventName, payload = undefined) {
  act(() => getPlayingPlayer().emit(eventName, payload));
  await advanceTime();
}

export async function emitPlaybackTimes(times) {
  for (const currentTime of times) await emitPlayerEvent('timeUpdate', { currentTime });
}
