import { hasErrorStatus } from '../apiError';
import type { FormErrorKey, FormFieldName } from './schema';
import { getFieldsBefore } from './steps';

export interface FormFieldError {
  name: FormFieldName;
  message: FormErrorKey;
}

const FORM_FIELDS_BY_API_FIELD: Record<string, FormFieldName> = {
  ...Object.fromEntries(getFieldsBefore('review').map((name) => [name, name])),
  lat: 'pin',
  lng: 'pin',
  mediaIds: 'photoIds',
};

/** The refusals that the form cannot predict, keyed by API field and error code. */
const MESSAGES: Record<string, FormErrorKey> = {
  'adLicenseNumber.required': 'licenseRequired',
  'cityId.pin_outside_city': 'pinOutsideCity',
  'districtId.district_outside_city': 'districtRequired',
  'mediaIds.unknown_media': 'mediaUnavailable',
  'showPhone.phone_required': 'phoneRequired',
};

/** The form fields that a 422 response blames. Empty for any other error. */
export function getServerFieldErrors(error: unknown): FormFieldError[] {
  if (!hasErrorStatus(error, 422)) return [];
  if (error.code === 'area_not_covered') return [{ name: 'pin', message: 'areaNotCovered' }];

  return Object.entries(error.fields).flatMap(([apiField, [code]]) => {
    const name = FORM_FIELDS_BY_API_FIELD[apiField];
    return name ? { name, message: MESSAGES[`${apiField}.${code}`] ?? 'valueRefused' } : [];
  });
}
