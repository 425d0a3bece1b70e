import { skipToken, useIsFetching, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { hasErrorStatus } from '@/lib/apiError';
import type { ListingFormValues } from '@/lib/listing-form/schema';
import { resolveLocation } from '@/services/geo';

const PIN_AREA_KEY = ['pinArea'];

/**
 * Fills in the city and district of a pin that has no district, or marks the pin as uncovered.
 * Without an answer, the user chooses both, and Publish checks them.
 */
export function usePinArea(): void {
  const { control, setValue, trigger } = useFormContext<ListingFormValues>();
  const [pin, districtId] = useWatch({ control, name: ['pin', 'districtId'] });
  const position = pin && !pin.isUncovered && !districtId ? { lat: pin.lat, lng: pin.lng } : null;
  const { data: area, error } = useQuery({
    queryKey: [...PIN_AREA_KEY, position],
    queryFn: position ? () => resolveLocation(position) : skipToken,
  });
  const uncoveredPin = hasErrorStatus(error, 422) ? pin : null;

  useEffect(() => {
    if (!area) return;
    setValue('cityId', area.cityId);
    setValue('districtId', area.districtId);
  }, [area, setValue]);

  useEffect(() => {
    if (!uncoveredPin) return;
    setValue('pin', { ...uncoveredPin, isUncovered: true });
    setValue('cityId', null);
    void trigger('pin');
  }, [uncoveredPin, setValue, trigger]);
}

export function useIsResolvingPinArea(): boolean {
  return useIsFetching({ queryKey: PIN_AREA_KEY, type: 'active' }) > 0;
}
