import { onlineManager, useMutation } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { DEFAULT_MAP_CAMERA } from '@/constants/map';
import {
  createPointBoundingBox,
  mergeBoundingBoxes,
  parseBoundingBox,
} from '@/lib/map/mapGeometry';
import { countActiveFilters, type ListingFilter } from '@/lib/search/listingFilter';
import { fetchMapListings } from '@/services/discovery';
import { useFilterStore } from '@/store/useFilterStore';
import type { BoundingBox, MapRegion, MapTarget } from '@/types/geo';

const WORLD: MapRegion = { bbox: [-180, -90, 180, 90], zoom: 0 };

interface MapTargetState {
  target: MapTarget;
  setTarget: (target: MapTarget) => void;
  showAllMatches: () => void;
}

async function fetchMatchesExtent(filter: ListingFilter): Promise<BoundingBox | null> {
  const { clusters, pins } = await fetchMapListings(filter, WORLD);
  const boxes = [
    ...clusters.map((cluster) => parseBoundingBox(cluster.bbox)),
    ...pins.map(createPointBoundingBox),
  ];
  return boxes.length > 0 ? mergeBoundingBoxes(boxes) : null;
}

/** A filter set on another screen moves the map to its matches. One changed on the map does not. */
export function useMapTarget(): MapTargetState {
  const [target, setTarget] = useState<MapTarget>(DEFAULT_MAP_CAMERA);
  const lastSeenFilter = useRef<ListingFilter>(null);
  const { mutate: fetchExtent } = useMutation({
    mutationFn: fetchMatchesExtent,
    onMutate: () => target,
    onSuccess: (bbox, filter, targetAtRequest) => {
      // A late response must not undo a newer filter, or a move to a marker or to Nearby.
      if (!bbox || filter !== useFilterStore.getState()) return;
      setTarget((current) => (current === targetAtRequest ? { bbox } : current));
    },
  });

  useFocusEffect(
    useCallback(() => {
      // Search applies its form on blur, which follows this screen's first focus.
      const frameId = requestAnimationFrame(() => {
        const filter = useFilterStore.getState();
        // A purpose alone matches everywhere, so there is nowhere to move to.
        const isSelective = countActiveFilters({ ...filter, purpose: undefined }) > 0;
        const isNew = filter !== lastSeenFilter.current;
        if (isSelective && isNew && onlineManager.isOnline()) fetchExtent(filter);
      });
      return () => {
        cancelAnimationFrame(frameId);
        lastSeenFilter.current = useFilterStore.getState();
      };
    }, [fetchExtent]),
  );

  return { target, setTarget, showAllMatches: () => fetchExtent(useFilterStore.getState()) };
}
