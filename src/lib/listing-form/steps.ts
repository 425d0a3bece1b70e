import type { FormFieldName } from './schema';

export const FORM_STEPS = ['basics', 'details', 'media', 'location', 'contact', 'review'] as const;

export type FormStep = (typeof FORM_STEPS)[number];

export const STEP_FIELDS: Record<FormStep, FormFieldName[]> = {
  basics: ['type', 'purpose', 'rentPeriod', 'priceSar'],
  details: ['areaM2', 'bedrooms', 'bathrooms', 'description'],
  media: ['photoIds', 'videoId'],
  location: ['pin', 'cityId', 'districtId'],
  contact: ['showPhone', 'adLicenseNumber'],
  review: [],
};

export function getFieldsBefore(step: FormStep): FormFieldName[] {
  return FORM_STEPS.slice(0, FORM_STEPS.indexOf(step)).flatMap((name) => STEP_FIELDS[name]);
}
