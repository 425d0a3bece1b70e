import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { cleanup, configure } from '@testing-library/react-native';

import { queryClient } from '@/lib/queryClient';
import { useAuthStore } from '@/store/useAuthStore';
import { useChatStore } from '@/store/useChatStore';
import { useDraftStore } from '@/store/useDraftStore';
import { useFilterStore } from '@/store/useFilterStore';
import { usePlaybackStore } from '@/store/usePlaybackStore';
import { useSettingsStore } from '@/store/useSettingsStore';
import { useToastStore } from '@/store/useToastStore';
import { useUploadStore } from '@/store/useUploadStore';

import { resetFakeApi } from './fakeApi';
import { resetFakeWebSocket } from './fakeWebSocket';

const STORES = [
  useChatStore,
  usePlaybackStore,
  useDraftStore,
  useUploadStore,
  useFilterStore,
  useAuthStore,
  useSettingsStore,
  useToastStore,
];

// Timers are fake in screen tests, so this covers a query's retry delay at no cost.
configure({ asyncUtilTimeout: 5_000 });

// A garbage collection timer outlives `queryClient.clear()` and would keep Jest from exiting.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

beforeEach(async () => {
  resetFakeApi();
  resetFakeWebSocket();
  onlineManager.setOnline(true);
  NetInfo.fetch.mockResolvedValue({ type: 'wifi' });
  STORES.forEach((store) => store.setState(store.getInitialState(), true));
  await AsyncStorage.clear();
});

afterEach(() => {
  cleanup();
  queryClient.clear();
});
