import NetInfo from '@react-native-community/netinfo';
import type { VideoSourceObject } from 'expo-video';

import { hasStalledRecently } from '@/store/usePlaybackStore';
import type { Media } from '@/types/api';

const SLOW_CELLULAR_GENERATIONS = ['2g', '3g'];

async function isOnSlowCellularNetwork(): Promise<boolean> {
  const { type, details } = await NetInfo.fetch();
  return (
    type === 'cellular' && SLOW_CELLULAR_GENERATIONS.includes(details.cellularGeneration ?? '')
  );
}

/** Selects the 480p rendition on 2G or 3G or after a stall, and the 720p one otherwise. */
export async function selectVideoSource({
  url,
  lowBitrateUrl,
}: Pick<Media, 'url' | 'lowBitrateUrl'>): Promise<VideoSourceObject> {
  const isConnectionSlow = hasStalledRecently() || (await isOnSlowCellularNetwork());
  const uri = (isConnectionSlow && lowBitrateUrl) || url || undefined;
  // The video of a draft is a local file, which the cache cannot proxy.
  return { uri, useCaching: uri?.startsWith('http') };
}
