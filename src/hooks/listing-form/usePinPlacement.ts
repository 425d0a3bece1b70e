import { useState } from 'react';
import { useFormContext } from 'react-hook-form';

import { DEFAULT_MAP_CAMERA } from '@/constants/map';
import type { ListingFormValues } from '@/lib/listing-form/schema';
import { parseBoundingBox } from '@/lib/map/mapGeometry';
import type { City, District } from '@/types/api';
import type { Coordinates, MapTarget } from '@/types/geo';

import { usePinArea } from './usePinArea';

/** Close enough to tell one street from the next. */
const PIN_ZOOM = 14.5;

export interface PinPlacement {
  mapTarget: MapTarget;
  /** Puts the pin where the user has moved the map, and fills in its city and district. */
  placePin: (position: Coordinates) => void;
  /** Moves the map to `position` as well. */
  centerPin: (position: Coordinates) => void;
  selectCity: (city: City) => void;
  selectDistrict: (district: District) => void;
}

export function usePinPlacement(): PinPlacement {
  const { getValues, setValue } = useFormContext<ListingFormValues>();
  const [mapTarget, setMapTarget] = useState<MapTarget>(() => {
    const pin = getValues('pin');
    return pin ? { center: pin, zoom: PIN_ZOOM } : DEFAULT_MAP_CAMERA;
  });
  usePinArea();

  function placePin(position: Coordinates): void {
    setValue('pin', { ...position, isUncovered: false });
    setValue('districtId', null);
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

    setValue('districtId', null);
    setValue('pin', null);
    setMapTarget({ ...DEFAULT_MAP_CAMERA, center: { lat, lng } });
  }

  function selectDistrict({ id, bbox }: District): void {
    setValue('districtId', id);
    if (!getValues('pin')) setMapTarget({ bbox: parseBoundingBox(bbox) });
  }

  return { mapTarget, placePin, centerPin, selectCity, selectDistrict };
}
