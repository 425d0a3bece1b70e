import { mockRoute } from './fakeApi';

const RIYADH = {
  id: 'riyadh',
  nameAr: 'الرياض',
  nameEn: 'Riyadh',
  enabled: true,
  lat: 24.68,
  lng: 46.72,
  bbox: [46.37, 24.34, 47.31, 25.16],
};

export const AL_KHARJ = {
  id: 'al-kharj',
  nameAr: 'الخرج',
  nameEn: 'Al Kharj',
  enabled: true,
  lat: 24.15,
  lng: 47.31,
  bbox: [47.2, 24.05, 47.45, 24.3],
};

export const RIYADH_DISTRICTS = [
  { id: 'riyadh-al-andalus', nameAr: 'الأندلس', nameEn: 'Al Andalus' },
  { id: 'riyadh-al-narjis', nameAr: 'النرجس', nameEn: 'Al Narjis' },
  { id: 'riyadh-qurtubah', nameAr: 'قرطبة', nameEn: 'Qurtubah' },
];

export function mockCityRoutes() {
  mockRoute('GET /cities', [RIYADH, AL_KHARJ]);
  mockRoute('GET /cities/riyadh/districts', RIYADH_DISTRICTS);
  mockRoute('GET /cities/al-kharj/districts', []);
}

export function buildCluster(overrides = {}) {
  return {
    id: crypto.randomUUID(),
    lat: 24.71,
    lng: 46.67,
    listingCount: 12,
    bbox: [46.66, 24.7, 46.68, 24.72],
    isSinglePoint: false,
    ...overrides,
  };
}
