import { EMPTY_FORM_VALUES } from '@/lib/listing-form/values';
import { saveDraft } from '@/store/useDraftStore';
import { addUpload } from '@/store/useUploadStore';

import { buildPage, buildUser } from './builders';
import { mockRoute } from './fakeApi';
import { createFakeFileAdapter } from './fakeFileAdapter';
import { renderApp } from './renderApp';

const AREA = { lat: 24.7, lng: 46.7, bbox: [46, 24, 47, 25] };

export function buildFormValues(overrides = {}) {
  return {
    ...EMPTY_FORM_VALUES,
    type: 'apartment',
    priceSar: '850,000',
    areaM2: '140',
    bedrooms: 3,
    bathrooms: 2,
    photoIds: [crypto.randomUUID()],
    pin: { lat: 24.695, lng: 46.685, isUncovered: false },
    cityId: 'riyadh',
    districtId: 'riyadh-al-olaya',
    ...overrides,
  };
}

/** Launches the app with a stored draft and its queued uploads, as after a restart. */
export async function renderDraft({
  step = 'review',
  values = {},
  uploads = [{}],
  path = undefined,
  user = buildUser(),
} = {}) {
  const key = { userId: user.id, listingId: crypto.randomUUID() };
  const files = createFakeFileAdapter();
  const storedUploads = uploads.map((overrides) => buildUpload({ ...key, ...overrides }));
  for (const upload of storedUploads) {
    files.storedSizes.set(upload.fileName, upload.sizeBytes);
    addUpload(upload);
  }
  const getIds = (kind) =>
    storedUploads.filter((upload) => upload.kind === kind).map(({ id }) => id);
  const mediaValues = { photoIds: getIds('photo'), videoId: getIds('video')[0] ?? null };
  saveDraft({
    ...key,
    step,
    editBaseline: null,
    values: buildFormValues({ ...mediaValues, ...values }),
  });

  mockRoute('GET /me/listings', buildPage([]));
  mockRoute('GET /cities', [
    { id: 'riyadh', nameAr: 'الرياض', nameEn: 'Riyadh', ...AREA },
    { id: 'al-kharj', nameAr: 'الخرج', nameEn: 'Al Kharj', ...AREA, lat: 24.15, lng: 47.3 },
  ]);
  mockRoute('GET /cities/riyadh/districts', [
    { id: 'riyadh-al-olaya', nameAr: 'العليا', nameEn: 'Al Olaya', ...AREA },
    { id: 'riyadh-al-narjis', nameAr: 'النرجس', nameEn: 'Al Narjis', ...AREA },
  ]);
  await renderApp(path ?? `/listings/new?draftId=${key.listingId}`, { user, adapters: { files } });
  return { ...key, ...mediaValues, user, files };
}

function buildUpload(overrides) {
  const id = crypto.randomUUID();
  return {
    id,
    kind: 'photo',
    fileName: id,
    sizeBytes: 1000,
    receivedBytes: 0,
    width: 720,
    height: 1280,
    durationS: null,
    status: 'uploading',
    errorCode: null,
    thumbUrl: null,
    isAttached: false,
    ...overrides,
  };
}
