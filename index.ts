import { setVideoCacheSizeAsync } from 'expo-video';

import { nativeAdapters } from '@/adapters/nativeAdapters';
import { syncNativeColorScheme } from '@/adapters/syncNativeColorScheme';
import { registerApp } from '@/bootstrap/registerApp';

const VIDEO_CACHE_SIZE_BYTES = 256 * 1024 * 1024;

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set');

// The default is 1 GB, and the size can be set only while no player exists.
void setVideoCacheSizeAsync(VIDEO_CACHE_SIZE_BYTES);
syncNativeColorScheme();
registerApp(nativeAdapters, apiUrl);
