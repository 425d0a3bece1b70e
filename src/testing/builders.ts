export function buildPage(results, nextCursor = null) {
  return { results, nextCursor };
}

export function buildUser(overrides = {}) {
  return {
    id: crypto.randomUUID(),
    displayName: 'Sara Ahmed',
    phone: '+966501234567',
    email: null,
    role: 'user',
    locale: 'en',
    theme: 'system',
    digits: 'latin',
    fallbackNotificationsEnabled: true,
    createdAt: '2026-06-01T09:00:00Z',
    ...overrides,
  };
}

export function buildPhoto(overrides = {}) {
  const id = crypto.randomUUID();
  return {
    id,
    kind: 'photo',
    state: 'ready',
    url: `https://media.laqta.test/${id}/display.webp`,
    thumbUrl: `https://media.laqta.test/${id}/thumb.webp`,
    lowBitrateUrl: null,
    blurhash: 'LEHV6nWB2yk8pyo0adR*.7kCMdnj',
    width: 720,
    height: 1280,
    durationS: null,
    order: 0,
    errorCode: null,
    ...overrides,
  };
}

export function buildVideo(overrides = {}) {
  const id = crypto.randomUUID();
  return buildPhoto({
    id,
    kind: 'video',
    url: `https://media.laqta.test/${id}/720p.mp4`,
    lowBitrateUrl: `https://media.laqta.test/${id}/480p.mp4`,
    durationS: 30,
    ...overrides,
  });
}

export function buildListing(overrides = {}) {
  const ownerId = overrides.ownerId ?? crypto.randomUUID();
  return {
    id: crypto.randomUUID(),
    ownerId,
    owner: { id: ownerId, displayName: 'Khalid Homes', createdAt: '2026-01-15T09:00:00Z' },
    type: 'villa',
    purpose: 'sale',
    rentPeriod: null,
    priceSar: 2_000_000,
    areaM2: 400,
    bedrooms: 5,
    bathrooms: 4,
    cityId: 'riyadh',
    city: { id: 'riyadh', nameAr: 'الرياض', nameEn: 'Riyadh' },
    districtId: 'riyadh-al-narjis',
    district: { id: 'riyadh-al-narjis', nameAr: 'النرجس', nameEn: 'Al Narjis' },
    lat: 24.86,
    lng: 46.66,
    description: 'A modern villa with a pool.',
    showPhone: true,
    adLicenseNumber: null,
    status: 'active',
    viewCount: 0,
    likeCount: 0,
    isFavourite: false,
    media: [buildPhoto()],
    createdAt: '2027-01-01T09:00:00Z',
    updatedAt: '2027-01-01T09:00:00Z',
    activatedAt: '2027-01-01T09:00:00Z',
    ...overrides,
  };
}
