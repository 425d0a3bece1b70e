import { buildListing, buildPhoto } from './builders';
import { buildErrorResponse, mockRoute } from './fakeApi';

const EMPTY_UPLOAD = {
  state: 'uploading',
  receivedBytes: 0,
  errorCode: null,
  url: null,
  thumbUrl: null,
};

/** The media routes and `POST /listings`, on in-memory rows. */
export function mockMediaApi() {
  const mediaById = new Map();
  /** Sees each stored chunk. A returned value replaces the response. */
  const onChunk = jest.fn();

  function appendChunk(media, { params: { offset }, body }) {
    if (offset !== media.receivedBytes) return buildErrorResponse(409, 'offset_mismatch');
    media.receivedBytes += body.byteLength;
    return onChunk({ kind: media.kind, offset, sizeBytes: body.byteLength }) ?? { ...media };
  }

  function createMedia({ body }) {
    const mockMediaRoute = (route, respond) =>
      mockRoute(route, (request) =>
        mediaById.has(body.id)
          ? respond(mediaById.get(body.id), request)
          : buildErrorResponse(404, 'not_found'),
      );
    mockMediaRoute(`GET /media/${body.id}`, (media) => ({ ...media }));
    mockMediaRoute(`POST /media/${body.id}/chunks`, appendChunk);
    mockMediaRoute(`POST /media/${body.id}/restart`, (media) => ({
      ...Object.assign(media, EMPTY_UPLOAD),
    }));

    if (!mediaById.has(body.id)) {
      mediaById.set(body.id, buildPhoto({ ...EMPTY_UPLOAD, listingId: null, ...body }));
    }
    return { ...mediaById.get(body.id) };
  }

  mockRoute('POST /media', createMedia);
  const createListing = mockRoute('POST /listings', ({ body }) => {
    const media = body.mediaIds.map((id) => ({
      ...Object.assign(mediaById.get(id), { listingId: body.id }),
    }));
    return buildListing({ ...body, status: 'processing', media });
  });

  return {
    mediaById,
    onChunk,
    createListing,
    getChunks: () => onChunk.mock.calls.map(([chunk]) => chunk),
    updateAllMedia: (changes) => mediaById.forEach((media) => Object.assign(media, changes)),
  };
}
