/** The server enforces the same limits. Texts interpolate them by these names. */
export const LISTING_LIMITS = {
  minPriceSar: 1,
  maxPriceSar: 1_000_000_000,
  minAreaM2: 10,
  maxAreaM2: 1_000_000,
  maxRoomCount: 20,
  maxDescriptionLength: 2_000,
  maxAdLicenseNumberLength: 30,
  maxPhotoCount: 15,
  maxPhotoMegabytes: 40,
  maxVideoMegabytes: 200,
  maxVideoSeconds: 90,
} as const;

export const BYTES_PER_MEGABYTE = 1024 * 1024;
