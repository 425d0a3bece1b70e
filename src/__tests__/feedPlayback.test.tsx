import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { LOAD_TIMEOUT_MS } from '@/hooks/playback/useVideoPlayback';
import { queryClient } from '@/lib/queryClient';
import { buildPage } from '@/testing/builders';
import { mockRoute } from '@/testing/fakeApi';
import { listPlayers } from '@/testing/fakeVideo';
import {
  advanceTime,
  buildVideoListings,
  emitPlayerEvent,
  emitScrollEvent,
  getPlayingPlayer,
  listLoadedUrls,
  listPlayingUrls,
  renderFeed,
  scrollToCard,
} from '@/testing/feedActions';

const listings = buildVideoListings(6);
const urls = listings.map(({ media: [video] }) => video.url);

beforeEach(() => renderFeed(listings));
afterEach(() => act(() => focusManager.setFocused(undefined)));

describe('players', () => {
  it('plays the first video muted', () => {
    expect(getPlayingPlayer()).toMatchObject({ uri: urls[0], muted: true });
  });

  it('loads no other video before the first frame', () => {
    expect(listLoadedUrls()).toEqual([urls[0]]);
  });

  it('preloads the next video, paused, after the first frame', async () => {
    await emitPlayerEvent('firstFrame');

    expect(listLoadedUrls()).toEqual([urls[0], urls[1]]);
    expect(listPlayingUrls()).toEqual([urls[0]]);
  });

  it('plays one video at a time with three players', async () => {
    for (const index of [1, 2, 3, 4, 5, 4, 1]) {
      await emitPlayerEvent('firstFrame');
      await scrollToCard(index);

      expect(listPlayingUrls()).toEqual([urls[index]]);
      expect(listPlayers()).toHaveLength(3);
    }
  });

  it('switches to the preloaded video before the swipe renders', async () => {
    await emitPlayerEvent('firstFrame');

    // React renders when the outermost act() returns.
    act(() => {
      emitScrollEvent(1);

      expect(listPlayingUrls()).toEqual([urls[1]]);
    });
    await advanceTime();
  });

  it('resumes the video when a swipe is reversed before it renders', async () => {
    await emitPlayerEvent('firstFrame');

    act(() => [1, 0].forEach(emitScrollEvent));

    expect(listPlayingUrls()).toEqual([urls[0]]);
  });

  it('starts no video when the list scrolls in the background', async () => {
    await emitPlayerEvent('firstFrame');
    act(() => focusManager.setFocused(false));

    await scrollToCard(1);

    expect(listPlayingUrls()).toEqual([]);
  });

  it('mounts only the active video view on Android', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');

    await emitPlayerEvent('firstFrame');
    platform.restore();

    expect(screen.getAllByTestId('video-view', { includeHiddenElements: true })).toHaveLength(1);
  });

  it('releases every player when another tab opens', async () => {
    fireEvent.press(screen.getByRole('tab', { name: 'Profile' }));
    await advanceTime();

    expect(listPlayers()).toEqual([]);
  });

  it('pauses in the background and resumes in the foreground', () => {
    act(() => focusManager.setFocused(false));
    expect(listPlayingUrls()).toEqual([]);

    act(() => focusManager.setFocused(true));
    expect(listPlayingUrls()).toEqual([urls[0]]);
  });

  it('stays on the same listing when a refetch inserts one before it', async () => {
    await scrollToCard(2);
    mockRoute('GET /listings', buildPage([...buildVideoListings(1), ...listings]));

    await act(() => queryClient.invalidateQueries());
    await advanceTime();
    await advanceTime();

    expect(listPlayingUrls()).toEqual([urls[2]]);
  });
});

describe('gestures', () => {
  it('keeps the sound on for the next video after a tap', async () => {
    act(() => fireGestureHandler(getByGestureTestId('tap')));

    await scrollToCard(1);

    expect(getPlayingPlayer()).toMatchObject({ uri: urls[1], muted: false });
  });

  it('pauses during a hold', () => {
    act(() => getByGestureTestId('hold').handlers.onStart());

    expect(listPlayingUrls()).toEqual([]);
  });

  it('seeks to where a drag on the progress line ends', async () => {
    const layout = { width: 400, height: 44 };
    fireEvent(screen.getByLabelText('Video position'), 'layout', { nativeEvent: { layout } });
    await advanceTime();

    act(() =>
      fireGestureHandler(getByGestureTestId('seek'), [
        { state: State.ACTIVE, x: 20 },
        { state: State.END, x: 200 },
      ]),
    );

    expect(getPlayingPlayer().currentTime).toBe(15);
  });
});

describe('rendition', () => {
  it('preloads 480p once the active video has stalled', async () => {
    await advanceTime(2_000);
    await advanceTime();

    expect(listLoadedUrls()).toEqual([urls[0], listings[1].media[0].lowBitrateUrl]);
  });

  it('unloads the previous video once playback has stalled', async () => {
    await advanceTime(2_000);

    await scrollToCard(1);

    expect(listLoadedUrls()).toEqual([listings[1].media[0].lowBitrateUrl]);
  });

  it('preloads 480p on 3G', async () => {
    NetInfo.fetch.mockResolvedValueOnce({
      type: 'cellular',
      details: { cellularGeneration: '3g' },
    });

    await emitPlayerEvent('firstFrame');

    expect(listLoadedUrls()).toContain(listings[1].media[0].lowBitrateUrl);
  });
});

describe('failure', () => {
  it('plays again after Retry', async () => {
    await emitPlayerEvent('statusChange', { status: 'error' });

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
    await advanceTime();

    expect(listPlayingUrls()).toEqual([urls[0]]);
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  it('leaves a failed video paused when a swipe returns to it', async () => {
    await emitPlayerEvent('statusChange', { status: 'error' });
    await scrollToCard(1);

    await scrollToCard(0);

    expect(listPlayingUrls()).toEqual([]);
  });

  it('offers Retry when loading times out', async () => {
    await advanceTime(LOAD_TIMEOUT_MS);

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('retries when the connection returns', async () => {
    act(() => onlineManager.setOnline(false));
    await emitPlayerEvent('statusChange', { status: 'error' });

    act(() => onlineManager.setOnline(true));
    await advanceTime();

    expect(listPlayingUrls()).toEqual([urls[0]]);
  });
});
