import type { QueryKey } from '@tanstack/react-query';

import { INSPECTION_KEYS } from '@/lib/inspection/inspectionCache';
import { OWNED_LISTINGS_KEY, OWNER_TOTALS_KEY } from '@/lib/listing/ownedListingCache';
import type { PushNotification } from '@/types/api';

import { cancelScheduledRefetches, scheduleRefetch } from './scheduleRefetch';
import { subscribeToFrames } from './socket/appSocket';
import { combineSubscriptions, type Unsubscribe } from './subscriptions';

/** Feeds are left out: refetching one would move the card that is playing. */
const OWN_LISTING_KEYS = [OWNED_LISTINGS_KEY, OWNER_TOTALS_KEY, ['listings', 'detail']];

const STALE_KEYS_BY_KIND: Record<PushNotification['kind'], QueryKey[]> = {
  // `synchronizeChatCache` refreshes only the conversation that changed.
  message: [],
  listing_active: OWN_LISTING_KEYS,
  listing_media_failed: OWN_LISTING_KEYS,
  inspection_updated: [INSPECTION_KEYS.all],
  inspection_desk: [INSPECTION_KEYS.all],
};

/** Refetches what each notification is about and, after a connection, whatever may be missed. */
export function invalidateOnNotifications(): Unsubscribe {
  return combineSubscriptions(
    subscribeToFrames('notification:new', ({ kind }) =>
      STALE_KEYS_BY_KIND[kind].forEach(scheduleRefetch),
    ),
    subscribeToFrames('auth:ok', () =>
      Object.values(STALE_KEYS_BY_KIND).flat().forEach(scheduleRefetch),
    ),
    cancelScheduledRefetches,
  );
}
