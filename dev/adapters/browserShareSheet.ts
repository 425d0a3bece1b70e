import type { ShareSheet } from '@/adapters/share-sheet/ShareSheet';
import { useSettingsStore } from '@/store/useSettingsStore';
import { showToast } from '@/store/useToastStore';

const COPIED_TEXTS = { ar: 'تم نسخ الرابط.', en: 'Link copied.' };

export const browserShareSheet: ShareSheet = {
  async shareMessage(message) {
    await navigator.clipboard.writeText(message);
    showToast({ message: COPIED_TEXTS[useSettingsStore.getState().locale], tone: 'success' });
  },
};
