import { useAdapters } from '@/adapters/AdaptersContext';
import { buildApiUrl } from '@/lib/apiClient';
import { showErrorToast } from '@/lib/errorMessages';
import { useSettingsStore } from '@/store/useSettingsStore';
import type { Listing } from '@/types/api';

import { useListingFormatters } from './useListingFormatters';

/** Shares the listing's title, price and web page, in the sender's language. */
export function useShareListing(): (listing: Listing) => void {
  const { shareSheet } = useAdapters();
  const { formatListingPrice, formatListingTitle } = useListingFormatters();
  const locale = useSettingsStore((settings) => settings.locale);

  return (listing) => {
    const url = buildApiUrl(`/l/${listing.id}?lang=${locale}`);
    const message = [formatListingTitle(listing), formatListingPrice(listing), url].join('\n');
    shareSheet.shareMessage(message).catch(showErrorToast);
  };
}
