import { useFormContext } from 'react-hook-form';

import { useCities, useDistricts } from '@/hooks/useCities';
import { useSignedInUser } from '@/hooks/useSignedInUser';
import { listingFormSchema, type ListingFormValues } from '@/lib/listing-form/schema';
import type { MediaItem } from '@/lib/uploads/mediaItem';
import type { Listing, Media } from '@/types/api';

const UNNAMED_AREA = { id: '', nameAr: '', nameEn: '' };

/** The listing that the form would publish, with local files as its media. Null while invalid. */
export function useListingPreview(listingId: string, items: MediaItem[]): Listing | null {
  const owner = useSignedInUser();
  const values = useFormContext<ListingFormValues>().getValues();
  const city = useCities().data?.find(({ id }) => id === values.cityId);
  const district = useDistricts(values.cityId).data?.find(({ id }) => id === values.districtId);
  const fields = listingFormSchema.safeParse(values).data;
  if (!fields || !owner) return null;

  const now = new Date().toISOString();
  const buildMedia = (item: MediaItem, order: number): Media => ({
    ...item,
    listingId,
    order,
    state: 'ready',
    errorCode: null,
    lowBitrateUrl: item.url,
  });
  return {
    ...fields,
    id: listingId,
    ownerId: owner.id,
    owner,
    city: city ?? UNNAMED_AREA,
    district: district ?? UNNAMED_AREA,
    media: items.filter((item) => item.url && item.status !== 'failed').map(buildMedia),
    status: 'active',
    viewCount: 0,
    likeCount: 0,
    isFavourite: false,
    createdAt: now,
    updatedAt: now,
    activatedAt: now,
  };
}
