import type { FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { getListingVideo } from '@/lib/listing/listingMedia';
import { recordScrolledVideo } from '@/store/usePlaybackStore';
import type { Listing } from '@/types/api';

interface FeedPosition {
  listRef: RefObject<FlashListRef<Listing> | null>;
  /** The page that fills most of the list. `listings.length` is the footer. */
  activeIndex: number;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** Tracks the visible page, and keeps its listing on screen when a refetch shifts the list. */
export function useFeedPosition(listings: Listing[], pageHeight: number): FeedPosition {
  const isScreenVisible = useIsScreenVisible();
  const listRef = useRef<FlashListRef<Listing>>(null);
  const [activeIndex, setActiveIndex] = useState(0);
  const [previousListings, setPreviousListings] = useState(listings);
  const [shiftCount, setShiftCount] = useState(0);
  useScrollToTop(listRef);

  if (listings !== previousListings) {
    setPreviousListings(listings);
    const shiftedIndex = listings.findIndex(({ id }) => id === previousListings[activeIndex]?.id);
    // The first page stays where it is, so that a refresh reveals the newest listing.
    if (activeIndex > 0 && shiftedIndex >= 0 && shiftedIndex !== activeIndex) {
      setActiveIndex(shiftedIndex);
      setShiftCount(shiftCount + 1);
    }
  }

  const alignActivePage = useEffectEvent(() =>
    listRef.current?.scrollToOffset({ offset: activeIndex * pageHeight, animated: false }),
  );
  useEffect(() => alignActivePage(), [shiftCount]);

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const index = Math.max(0, Math.round(nativeEvent.contentOffset.y / pageHeight));
    const listing = listings[index];
    // A refetch can scroll a hidden list, which must not start or pause any player.
    if (isScreenVisible) recordScrolledVideo(listing && getListingVideo(listing)?.id);
    setActiveIndex(index);
  }

  return { listRef, activeIndex, onScroll };
}
