import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { MAP_LOAD_TIMEOUT_MS } from '@/hooks/map/useMapLoading';
import { replaceFilter } from '@/store/useFilterStore';
import { buildListing, buildPage } from '@/testing/builders';
import { buildErrorResponse, mockRoute } from '@/testing/fakeApi';
import { createFakeMap, getFakeMapProps, moveFakeMap } from '@/testing/fakeMap';
import { buildCluster, mockCityRoutes } from '@/testing/geoBuilders';
import { renderApp } from '@/testing/renderApp';
import { advanceTime } from '@/testing/timers';

const UNAVAILABLE_MESSAGE = "The map isn't available right now";
const villa = buildListing({ priceSar: 1_250_000 });

const findButton = (name) => screen.findByRole('button', { name });

function mockMapListings({ clusters = [], pins = [] }) {
  return mockRoute('GET /listings/map', { clusters, pins });
}

beforeEach(() => {
  mockCityRoutes();
  mockMapListings({ clusters: [buildCluster()], pins: [villa] });
});

describe('markers', () => {
  it.each([
    ['en', '1.25M'],
    ['ar', '1.25 مليون'],
  ])('labels a pin with its compact price in %s', async (locale, expectedLabel) => {
    await renderApp('/map', { settings: { locale } });

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  });

  it('opens Details through the card of a pin', async () => {
    mockRoute(`GET /listings/${villa.id}`, villa);
    await renderApp('/map');

    fireEvent.press(await findButton('SAR 1,250,000'));
    fireEvent.press(await screen.findByRole('link', { name: /^Villa for sale/ }));

    expect(screen).toHavePathname(`/listings/${villa.id}`);
  });

  it('says when the listing of a pin is gone', async () => {
    await renderApp('/map');

    fireEvent.press(await findButton('SAR 1,250,000'));

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });

  it('drops the pin of a listing that is gone', async () => {
    await renderApp('/map');
    const pin = await findButton('SAR 1,250,000');
    mockMapListings({ clusters: [buildCluster()] });

    fireEvent.press(pin);
    fireEvent.press(await findButton('Back to the map'));

    await waitFor(() => expect(screen.queryByText('1.25M')).toBeNull());
  });

  it('deselects the pin when the filter changes', async () => {
    await renderApp('/map');
    fireEvent.press(await findButton('SAR 1,250,000'));
    await screen.findByRole('button', { selected: true });

    fireEvent.press(screen.getByRole('radio', { name: 'Sale' }));

    expect(await findButton('SAR 1,250,000')).not.toBeSelected();
  });

  it('hides the markers of the previous filter while offline', async () => {
    await renderApp('/map');
    await screen.findByText('1.25M');
    act(() => onlineManager.setOnline(false));

    fireEvent.press(screen.getByRole('radio', { name: 'Rent' }));

    expect(screen.queryByText('1.25M')).toBeNull();
  });

  it('zooms in on a cluster', async () => {
    await renderApp('/map');

    fireEvent.press(await findButton('12 properties'));

    expect(getFakeMapProps().camera).toMatchObject({
      center: { lng: expect.closeTo(46.67) },
      zoom: expect.closeTo(14.5, 0),
    });
  });

  it('lists the listings that share one point', async () => {
    const bbox = [46.66, 24.86, 46.66, 24.86];
    mockMapListings({ clusters: [buildCluster({ bbox, isSinglePoint: true })] });
    mockRoute('GET /listings', ({ params }) =>
      buildPage(params.bbox === bbox.join() ? [villa] : []),
    );
    await renderApp('/map');

    fireEvent.press(await findButton('12 properties'));

    expect(await screen.findByRole('link', { name: /^Villa for sale/ })).toBeOnTheScreen();
  });
});

describe('visible area', () => {
  it('adds up its clusters and pins', async () => {
    await renderApp('/map');

    expect(await screen.findByText('13 properties')).toBeOnTheScreen();
  });

  it('is requested again after a move', async () => {
    const handler = mockMapListings({ pins: [villa] });
    await renderApp('/map');

    await moveFakeMap({ lat: 24.15, lng: 47.31 }, 18);

    const { bbox, zoom } = handler.mock.lastCall[0].params;
    expect([parseFloat(bbox), zoom]).toEqual([expect.closeTo(47.31), 18]);
  });

  it('keeps its markers while the next area loads', async () => {
    await renderApp('/map');
    await screen.findByText('1.25M');
    mockRoute('GET /listings/map', () => new Promise(jest.fn()));

    await moveFakeMap({ lat: 24.8, lng: 46.7 });

    expect(screen.getByText('1.25M')).toBeOnTheScreen();
  });

  it('moves to the matches of a filter from another screen', async () => {
    mockMapListings({ pins: [buildListing({ lat: 24.15, lng: 47.31 })] });
    replaceFilter({ cityId: 'al-kharj' });

    await renderApp('/map');

    await waitFor(() => expect(getFakeMapProps().camera.center.lng).toBeCloseTo(47.31));
  });

  it('ignores the matches of a filter that was cleared while they loaded', async () => {
    const response = { clusters: [], pins: [buildListing({ lat: 24.15, lng: 47.31 })] };
    mockRoute(
      'GET /listings/map',
      () => new Promise((resolve) => setTimeout(resolve, 5_000, response)),
    );
    replaceFilter({ type: ['shop'] });
    await renderApp('/map');
    await advanceTime(1_000);
    const { camera } = getFakeMapProps();

    fireEvent.press(await findButton('Remove filter: Shop'));
    await advanceTime(5_000);

    expect(getFakeMapProps().camera).toBe(camera);
  });

  it('requests no matches while offline', async () => {
    const handler = mockMapListings({});
    replaceFilter({ type: ['shop'] });
    onlineManager.setOnline(false);

    await renderApp('/map');
    await advanceTime(1_000);

    expect(handler).not.toHaveBeenCalled();
  });

  it('stays when the filter changes on the map', async () => {
    await renderApp('/map');
    await screen.findByText('13 properties');
    const { camera } = getFakeMapProps();
    mockMapListings({ pins: [villa] });

    fireEvent.press(screen.getByRole('radio', { name: 'Sale' }));
    await screen.findByText('1 property');

    expect(getFakeMapProps().camera).toBe(camera);
  });

  it.each([
    ['Show all', 3],
    ['Clear filters', 0],
  ])('offers %s when empty with %d matches elsewhere', async (expectedAction, listingCount) => {
    mockMapListings({});
    mockRoute('GET /listings/count', { listingCount });
    replaceFilter({ type: ['shop'] });

    await renderApp('/map');

    expect(await findButton(expectedAction)).toBeOnTheScreen();
  });

  it('offers Retry when its request fails', async () => {
    mockRoute('GET /listings/map', buildErrorResponse(500, 'server_error'));

    await renderApp('/map');

    expect(await findButton('Retry')).toBeOnTheScreen();
  });
});

describe('tiles', () => {
  it('offers the list without an access token', async () => {
    await renderApp('/map', { adapters: { map: createFakeMap({ isConfigured: false }) } });
    await screen.findByText(UNAVAILABLE_MESSAGE);

    fireEvent.press(await findButton('Show list'));

    expect(screen).toHavePathname('/results');
  });

  it('reports a map that never loads', async () => {
    await renderApp('/map', { adapters: { map: createFakeMap({ isLoading: true }) } });

    await advanceTime(MAP_LOAD_TIMEOUT_MS);

    expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
  });

  it('ignores a tile error after loading', async () => {
    await renderApp('/map');

    act(() => getFakeMapProps().onError());

    expect(screen.queryByText(UNAVAILABLE_MESSAGE)).toBeNull();
  });
});
