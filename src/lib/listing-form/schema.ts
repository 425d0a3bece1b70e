import { z } from 'zod';

import { LISTING_TYPES } from '@/constants/listing';
import { LISTING_LIMITS as LIMITS } from '@/constants/listingLimits';
import type { listingForm } from '@/i18n/en/listingForm';
import type { ListingType } from '@/types/api';

import { normalizeInput } from '../input';
import { type NumberInputError, parseIntegerInput } from '../numberInput';

/** The message of every issue is one of these keys, which the form translates. */
export type FormErrorKey = keyof typeof listingForm.errors | NumberInputError;

const AD_LICENSE_NUMBER = new RegExp(`^[0-9A-Za-z/-]{0,${LIMITS.maxAdLicenseNumberLength}}$`);

export function hasBedrooms(type: ListingType | null): boolean {
  return type !== 'land' && type !== 'shop';
}

/** Counts code points, as the server does, so that an emoji is one character. */
export function countCharacters(text: string): number {
  return [...text].length;
}

function createIntegerSchema(
  min: number,
  max: number,
  requiredKey: FormErrorKey,
  rangeKey: FormErrorKey,
) {
  return z
    .string()
    .transform((text, context) => {
      const { value, error } = parseIntegerInput(text);
      if (value === null) context.addIssue(error ?? requiredKey);
      return value ?? z.NEVER;
    })
    .pipe(z.number().min(min, rangeKey).max(max, rangeKey));
}

/** Accepts the null of an unanswered field as input, but not as output. */
function requireAnswer<Value>(schema: z.ZodType<Value, Value>, requiredKey: FormErrorKey) {
  return schema.nullable().transform((value, context) => {
    if (value === null) context.addIssue(requiredKey);
    return value ?? z.NEVER;
  });
}

const independentFields = z.object({
  type: requireAnswer(z.enum(LISTING_TYPES), 'typeRequired'),
  priceSar: createIntegerSchema(
    LIMITS.minPriceSar,
    LIMITS.maxPriceSar,
    'priceRequired',
    'priceRange',
  ),
  areaM2: createIntegerSchema(LIMITS.minAreaM2, LIMITS.maxAreaM2, 'areaRequired', 'areaRange'),
  description: z
    .string()
    .trim()
    .refine((text) => countCharacters(text) <= LIMITS.maxDescriptionLength, 'descriptionTooLong'),
  adLicenseNumber: z
    .string()
    .overwrite((text) => normalizeInput(text).replace(/\s/g, ''))
    .regex(AD_LICENSE_NUMBER, 'licenseInvalid')
    .transform((text) => text || null),
  cityId: requireAnswer(z.string(), 'cityRequired'),
  districtId: requireAnswer(z.string(), 'districtRequired'),
  showPhone: z.boolean(),
});

const purposeFields = z
  .object({ purpose: z.enum(['sale', 'rent']), rentPeriod: z.enum(['yearly', 'monthly']) })
  .transform(({ purpose, rentPeriod }) => ({
    purpose,
    rentPeriod: purpose === 'rent' ? rentPeriod : null,
  }));

const roomCount = z.number().max(LIMITS.maxRoomCount, 'roomRange').nullable();
const roomFields = z
  .object({ type: z.enum(LISTING_TYPES).nullable(), bedrooms: roomCount, bathrooms: roomCount })
  .refine(({ type, bedrooms }) => !hasBedrooms(type) || bedrooms !== null, {
    path: ['bedrooms'],
    error: 'bedroomsRequired',
  })
  .refine(({ type, bathrooms }) => !hasBedrooms(type) || Boolean(bathrooms), {
    path: ['bathrooms'],
    error: 'bathroomsRequired',
  })
  .transform(({ type, bedrooms, bathrooms }) => ({
    bedrooms: hasBedrooms(type) ? bedrooms : null,
    bathrooms,
  }));

const mediaFields = z
  .object({
    photoIds: z
      .array(z.string())
      .min(1, 'photoRequired')
      .max(LIMITS.maxPhotoCount, 'tooManyPhotos'),
    videoId: z.string().nullable(),
  })
  .transform((values) => ({ mediaIds: getMediaIds(values) }));

const pin = z
  .object({ lat: z.number(), lng: z.number(), isUncovered: z.boolean() })
  .refine(({ isUncovered }) => !isUncovered, 'areaNotCovered');
const pinFields = z
  .object({ pin: requireAnswer(pin, 'pinRequired') })
  .transform(({ pin: { lat, lng } }) => ({ lat, lng }));

/**
 * Turns the form's values into the API's fields. It is an intersection because a rule that relates
 * fields does not run while another field of its object is invalid, as those of later steps are.
 */
export const listingFormSchema = independentFields
  .and(purposeFields)
  .and(roomFields)
  .and(mediaFields)
  .and(pinFields);

/** For an account that has no phone to take calls on. */
export const messagesOnlyFormSchema = listingFormSchema.and(
  z.object({ showPhone: z.boolean().refine((showPhone): boolean => !showPhone, 'phoneRequired') }),
);

export type ListingFormValues = z.input<typeof listingFormSchema>;
export type ListingFields = z.output<typeof listingFormSchema>;
export type FormFieldName = keyof ListingFormValues;

export function getMediaIds(values: { photoIds: string[]; videoId: string | null }): string[] {
  return values.videoId ? [...values.photoIds, values.videoId] : values.photoIds;
}
