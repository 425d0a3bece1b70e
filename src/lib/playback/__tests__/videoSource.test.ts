import NetInfo from '@react-native-community/netinfo';

import {
  recordSeek,
  recordStall,
  REPEATED_STALL_EXPIRY_MS,
  SINGLE_STALL_EXPIRY_MS,
} from '@/store/usePlaybackStore';
import { buildVideo } from '@/testing/builders';

import { selectVideoSource } from '../videoSource';

const video = buildVideo();

it.each([
  ['2g', 'lowBitrateUrl'],
  ['3g', 'lowBitrateUrl'],
  ['4g', 'url'],
  [null, 'url'],
])('on cellular generation %s selects %s', async (cellularGeneration, expectedField) => {
  NetInfo.fetch.mockResolvedValueOnce({ type: 'cellular', details: { cellularGeneration } });

  expect(await selectVideoSource(video)).toEqual({ uri: video[expectedField], useCaching: true });
});

it.each([
  [1, 0, 'lowBitrateUrl'],
  [1, SINGLE_STALL_EXPIRY_MS, 'url'],
  [2, SINGLE_STALL_EXPIRY_MS, 'lowBitrateUrl'],
  [2, REPEATED_STALL_EXPIRY_MS, 'url'],
])('after %i stalls and %i ms selects %s', async (stallCount, elapsedMs, expectedField) => {
  jest.useFakeTimers();
  for (let index = 0; index < stallCount; index++) recordStall();

  jest.advanceTimersByTime(elapsedMs);

  expect((await selectVideoSource(video)).uri).toBe(video[expectedField]);
});

it('keeps 720p when a stall follows a seek', async () => {
  recordSeek();
  recordStall();

  expect((await selectVideoSource(video)).uri).toBe(video.url);
});

it('plays a local file as it is, without the cache', async () => {
  recordStall();

  const source = await selectVideoSource({ url: 'file:///tour.mov', lowBitrateUrl: null });

  expect(source).toEqual({ uri: 'file:///tour.mov', useCaching: false });
});
