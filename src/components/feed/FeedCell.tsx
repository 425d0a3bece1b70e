import { type ComponentProps, useDeferredValue } from 'react';

import { FeedCard } from './FeedCard';

interface FeedCellProps extends ComponentProps<typeof FeedCard> {
  /** Lets the cell keep its previous listing for a moment. Never set for a card that can be seen. */
  isDeferred: boolean;
}

/**
 * Each swipe recycles an off-screen card for another listing. That render is the most expensive
 * of the swipe, so it runs at low priority and yields to the video that is starting.
 */
export function FeedCell({ listing, isDeferred, ...props }: FeedCellProps) {
  const deferredListing = useDeferredValue(listing);

  return <FeedCard listing={isDeferred ? deferredListing : listing} {...props} />;
}
