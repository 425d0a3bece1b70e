import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { useAdapters } from '@/adapters/AdaptersContext';
import { FONT_ASSETS } from '@/constants/fonts';
import { useChatStore } from '@/store/useChatStore';
import { useDraftStore } from '@/store/useDraftStore';
import { useFilterStore } from '@/store/useFilterStore';
import { useSettingsStore } from '@/store/useSettingsStore';
import { useUploadStore } from '@/store/useUploadStore';

import { persistToken, restoreSession } from './restoreSession';

const PERSISTED_STORES = [
  useChatStore,
  useDraftStore,
  useUploadStore,
  useFilterStore,
  useSettingsStore,
];

/** Loads the fonts, the persisted stores and the session, then hides the splash screen. */
export function useIsAppReady(): boolean {
  const { tokenStorage } = useAdapters();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [isStateRestored, setIsStateRestored] = useState(false);
  const isReady = isStateRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void Promise.allSettled([
      restoreSession(tokenStorage),
      ...PERSISTED_STORES.map((store) => store.persist.rehydrate()),
    ]).then(() => setIsStateRestored(true));
    return persistToken(tokenStorage);
  }, [tokenStorage]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}
