import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import type { PositionResult } from '@/lib/map/location';
import { createPointBoundingBox, mergeBoundingBoxes } from '@/lib/map/mapGeometry';
import { createCursorOptions } from '@/lib/pagination';
import { fetchNearbyListings } from '@/services/discovery';
import { setFilterCity, useFilterStore } from '@/store/useFilterStore';
import type { City, NearbyPage } from '@/types/api';
import type { Coordinates, MapTarget } from '@/types/geo';

import { useDevicePosition } from './useDevicePosition';

const CITY_ZOOM = 11;

export interface Nearby {
  isOpen: boolean;
  /** The city whose centre replaces the device's position. */
  city: City | undefined;
  /** Undefined while locating, and with a `city`. */
  positionResult: PositionResult | undefined;
  position: Coordinates | undefined;
  listingsQuery: UseInfiniteQueryResult<InfiniteData<NearbyPage>>;
  setIsOpen: (isOpen: boolean) => void;
  selectCity: (city: City) => void;
  retryPosition: () => void;
}

/** The listings around the device or a city's centre. It points the map at the nearest ones. */
export function useNearby(setTarget: (target: MapTarget) => void): Nearby {
  const filter = useFilterStore();
  const [{ isOpen, city }, setState] = useState<{ isOpen: boolean; city?: City }>({
    isOpen: false,
  });
  const positionQuery = useDevicePosition(isOpen && !city);
  const positionResult = positionQuery.isFetching ? undefined : positionQuery.data;
  const position = positionResult?.status === 'located' ? positionResult.position : undefined;
  const origin = city ?? position;
  const params = { ...filter, lat: origin?.lat, lng: origin?.lng };

  const listingsQuery = useInfiniteQuery({
    queryKey: ['listings', 'nearby', params],
    ...createCursorOptions((cursor) => fetchNearbyListings({ ...params, cursor })),
    enabled: origin !== undefined,
  });
  const firstPage = listingsQuery.data?.pages[0];
  const hasFirstPage = firstPage !== undefined;

  const showNearestListings = useEffectEvent((center: Coordinates) => {
    const points = [center, ...(firstPage?.results ?? [])];
    const bbox = mergeBoundingBoxes(points.map(createPointBoundingBox));
    setTarget({ bbox, maxZoom: points.length > 1 ? undefined : CITY_ZOOM });
  });
  useEffect(() => {
    if (origin && hasFirstPage) showNearestListings(origin);
  }, [origin, hasFirstPage]);

  return {
    isOpen,
    city,
    positionResult,
    position,
    listingsQuery,
    setIsOpen: (shouldOpen) => setState({ isOpen: shouldOpen }),
    selectCity: (selectedCity) => {
      // A filter on another city would leave nothing around this one.
      if (filter.cityId) setFilterCity(selectedCity.id);
      setState({ isOpen: true, city: selectedCity });
    },
    retryPosition: () => void positionQuery.refetch(),
  };
}
