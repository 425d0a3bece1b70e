import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import { i18n } from '@/i18n';
import { showToast } from '@/store/useToastStore';

// `canOpenURL` reports false for undeclared schemes, so the only reliable check is to try.
export async function openExternalUrl(url: string): Promise<void> {
  try {
    await Linking.openURL(url);
  } catch {
    showToast({ message: i18n.t('common.noAppForLink'), tone: 'error' });
  }
}

export function openDialer(phone: string): Promise<void> {
  return openExternalUrl(`tel:${phone}`);
}

export function openInMaps(
  { lat, lng }: { lat: number; lng: number },
  label: string,
): Promise<void> {
  const encodedLabel = encodeURIComponent(label);
  return openExternalUrl(
    Platform.OS === 'android'
      ? `geo:${lat},${lng}?q=${lat},${lng}(${encodedLabel})`
      : `https://maps.apple.com/?ll=${lat},${lng}&q=${encodedLabel}`,
  );
}
