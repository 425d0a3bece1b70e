import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';

import { DEFAULT_MAP_CAMERA } from '@/constants/map';
import { hasErrorStatus } from '@/lib/apiError';
import type { ListingFormValues } from '@/lib/listing-form/schema';
import { parseBoundingBox } from '@/lib/map/mapGeometry';
import { resolveLocation } from '@/services/geo';
import type { City, District } from '@/types/api';
import type { Coordinates, MapTarget } from '@/types/geo';

const PIN_ZOOM = 13;

export interface PinPlacement {
  mapTarget: MapTarget;
  isResolving: boolean;
  /** Puts the pin where the user has moved the map, and fills in its city and district. */
  placePin: (position: Coordinates) => void;
  /** Moves the map to `position` as well. */
  centerPin: (position: Coordinates) => void;
  selectCity: (city: City) => void;
  selectDistrict: (district: District) => void;
}

function isUncoveredArea(error: unknown): boolean {
  return hasErrorStatus(error, 422);
}

export function usePinPlacement(): PinPlacement {
  const { getValues, setValue, trigger } = useFormContext<ListingFormValues>();
  const [mapTarget, setMapTarget] = useState<MapTarget>(() => {
    const pin = getValues('pin');
    return pin ? { center: pin, zoom: PIN_ZOOM } : DEFAULT_MAP_CAMERA;
  });
  // Without an answer, the user chooses the city and district, and Publish checks them.
  const resolution = useMutation({
    mutationFn: resolveLocation,
    meta: { isErrorHandled: () => true },
  });

  function placePin(position: Coordinates): void {
    setValue('pin', { ...position, isUncovered: false });
    setValue('districtId', null);
    // These callbacks run for the latest call only, so a slow response cannot undo a later move.
    resolution.mutate(position, {
      onSuccess: ({ cityId, districtId }) => {
        setValue('cityId', cityId);
        setValue('districtId', districtId);
      },
      onError: (error) => {
        if (!isUncoveredArea(error)) return;
        setValue('pin', { ...position, isUncovered: true });
        setValue('cityId', null);
        void trigger('pin');
      },
    });
  }

  function centerPin(position: Coordinates): void {
    setMapTarget({ center: position, zoom: PIN_ZOOM });
    placePin(position);
  }

  function selectCity({ id, lat, lng }: City): void {
    const previousCityId = getValues('cityId');
    setValue('cityId', id);
    const isNamingPinCity = !previousCityId && getValues('pin')?.isUncovered === false;
    if (id === previousCityId || isNamingPinCity) return;

    resolution.reset();
    setValue('districtId', null);
    setValue('pin', null);
    setMapTarget({ ...DEFAULT_MAP_CAMERA, center: { lat, lng } });
  }

  function selectDistrict({ id, bbox }: District): void {
    resolution.reset();
    setValue('districtId', id);
    if (!getValues('pin')) setMapTarget({ bbox: parseBoundingBox(bbox) });
  }

  const isResolving = resolution.isPending;
  return { mapTarget, isResolving, placePin, centerPin, selectCity, selectDistrict };
}
