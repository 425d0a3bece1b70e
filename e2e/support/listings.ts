import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { expect } from '@playwright/test';

import type { components } from '@/types/api.generated';

import { callApi } from './api';
import type { TestUser } from './users';

type Listing = components['schemas']['Listing'];
type Media = components['schemas']['Media'];
type ListingOptions = Partial<Listing> & {
  /** Paths of the files to upload; one photo when omitted. */
  mediaPaths?: string[];
};

const DEMO_MEDIA_DIRECTORY = path.join(__dirname, '../../dev/demo-data/media');
export const PHOTO_PATH = path.join(DEMO_MEDIA_DIRECTORY, 'villa-1/photo-1.jpg');
export const VIDEO_PATH = path.join(DEMO_MEDIA_DIRECTORY, 'villa-1/tour.mp4');

const CHUNK_SIZE_BYTES = 512 * 1024;
const DEFAULT_FIELDS = {
  type: 'villa',
  purpose: 'sale',
  priceSar: 2_000_000,
  areaM2: 400,
  bedrooms: 5,
  bathrooms: 4,
  lat: 24.7114,
  lng: 46.6744,
  description: 'A stone and glass villa with a pool.',
  showPhone: true,
};

export async function uploadMedia(user: TestUser, filePath: string): Promise<string> {
  const file = new Blob([await readFile(filePath)]);
  const kind = /\.(mp4|mov|webm)$/i.test(filePath) ? 'video' : 'photo';
  const { id } = await callApi<Media>('POST', '/media', {
    user,
    body: { kind, sizeBytes: file.size },
  });
  for (let offset = 0; offset < file.size; offset += CHUNK_SIZE_BYTES) {
    const chunk = file.slice(offset, offset + CHUNK_SIZE_BYTES, 'application/octet-stream');
    await callApi('POST', `/media/${id}/chunks?offset=${offset}`, { user, body: chunk });
  }
  return id;
}

/** Publishes a listing in the district of its `lat` and `lng`, and waits until it is active. */
export async function createListing(
  owner: TestUser,
  { mediaPaths = [PHOTO_PATH], ...overrides }: ListingOptions = {},
): Promise<Listing> {
  const mediaIds = await Promise.all(mediaPaths.map((mediaPath) => uploadMedia(owner, mediaPath)));
  return publishListing(owner, mediaIds, overrides);
}

/** Publishes `listingCount` listings, each with its own copy of media that is processed once. */
export async function createListings(
  owner: TestUser,
  listingCount: number,
  mediaPaths: string[],
): Promise<void> {
  const { id } = await createListing(owner, { mediaPaths });
  for (let index = 1; index < listingCount; index++) {
    await publishListing(
      owner,
      await callApi<string[]>('POST', `/e2e/listings/${id}/media-copies`),
    );
  }
}

async function publishListing(
  owner: TestUser,
  mediaIds: string[],
  overrides: Partial<Listing> = {},
): Promise<Listing> {
  const fields = { ...DEFAULT_FIELDS, ...overrides };
  const area = await callApi<object>('GET', `/geo/resolve?lat=${fields.lat}&lng=${fields.lng}`);
  const { id } = await callApi<Listing>('POST', '/listings', {
    user: owner,
    body: { ...area, ...fields, mediaIds },
  });
  const fetchStatus = async () => (await fetchListing(owner, id)).status;
  await expect.poll(fetchStatus, { intervals: [100, 250], timeout: 120_000 }).toBe('active');
  return fetchListing(owner, id);
}

export function fetchListing(user: TestUser, listingId: string): Promise<Listing> {
  return callApi<Listing>('GET', `/listings/${listingId}`, { user });
}
