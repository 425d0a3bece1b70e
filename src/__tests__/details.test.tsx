import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { buildListing, buildUser } from '@/testing/builders';
import { mockRoute } from '@/testing/fakeApi';
import { listPlayers } from '@/testing/fakeVideo';
import {
  advanceTime,
  buildVideoListings,
  emitPlaybackTimes,
  listPlayingUrls,
  renderFeed,
} from '@/testing/feedActions';
import { renderApp } from '@/testing/renderApp';

const getButton = (name) => screen.getByRole('button', { name });

async function renderDetails(listing, options = {}) {
  mockRoute(`GET /listings/${listing.id}`, listing);
  await renderApp(`/listings/${listing.id}`, options);
  await screen.findByText('Property details');
  await advanceTime();
}

function scrollDetails(y) {
  fireEvent.scroll(screen.getByTestId('details-scroll'), { nativeEvent: { contentOffset: { y } } });
}

describe('content', () => {
  it('shows the title, description, price per m², licence and advertiser', async () => {
    const listing = buildListing({ adLicenseNumber: '7001' });

    await renderDetails(listing);

    const expectedTexts = [
      'Villa for sale in Al Narjis',
      listing.description,
      'SAR 5,000',
      '7001',
      'Khalid Homes',
    ];
    expectedTexts.forEach((text) => expect(screen.getByText(text)).toBeOnTheScreen());
  });

  it('omits the rooms of land', async () => {
    await renderDetails(buildListing({ type: 'land', bedrooms: null, bathrooms: null }));

    expect(screen.queryByText(/Bedrooms|Bathrooms/)).toBeNull();
  });

  it('mounts the mini map on the first scroll', async () => {
    await renderDetails(buildListing());
    expect(screen.queryByTestId('map')).toBeNull();

    scrollDetails(10);

    expect(screen.getByTestId('map')).toBeOnTheScreen();
  });

  it('expands a long description', async () => {
    await renderDetails(buildListing({ description: 'Spacious. '.repeat(200) }));
    expect(screen.getByText(/Spacious/)).toHaveProp('numberOfLines', 6);

    fireEvent.press(getButton('Show more'));

    expect(screen.getByText(/Spacious/).props.numberOfLines).toBeUndefined();
  });

  it('says that a listing which answers 404 is no longer available', async () => {
    await renderApp('/listings/removed-listing');

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });

  it('opens from the cached feed while offline', async () => {
    await renderFeed([buildListing()]);
    act(() => onlineManager.setOnline(false));

    fireEvent.press(getButton('Details'));

    expect(await screen.findByText('Villa for sale in Al Narjis')).toBeOnTheScreen();
  });
});

describe('actions', () => {
  const SEEKER_ACTIONS = /^(Message|Call|Add to favourites|Request inspection)$/;

  it('offers a seeker favourite, message, call and inspection', async () => {
    await renderDetails(buildListing());

    expect(screen.getAllByRole('button', { name: SEEKER_ACTIONS })).toHaveLength(4);
  });

  it('requests the phone number once while a call is pending', async () => {
    const listing = buildListing();
    const fetchPhone = mockRoute(`GET /listings/${listing.id}/phone`, () => new Promise(jest.fn()));
    await renderDetails(listing);

    fireEvent.press(getButton('Call'));
    await advanceTime();
    fireEvent.press(getButton('Call'));
    await advanceTime();

    expect(fetchPhone).toHaveBeenCalledTimes(1);
  });

  it('offers no inspection of a rental', async () => {
    await renderDetails(buildListing({ purpose: 'rent', rentPeriod: 'yearly' }));

    expect(screen.queryByRole('button', { name: 'Request inspection' })).toBeNull();
  });

  it('gives the owner Edit and Stats instead', async () => {
    const user = buildUser();

    await renderDetails(buildListing({ ownerId: user.id }), { user });

    expect(screen.getAllByRole('button', { name: /^(Edit|Stats)$/ })).toHaveLength(2);
    expect(screen.queryByRole('button', { name: SEEKER_ACTIONS })).toBeNull();
  });

  it('marks a paused listing and does not offer to share it', async () => {
    const user = buildUser();

    await renderDetails(buildListing({ ownerId: user.id, status: 'paused' }), { user });

    expect(screen.getByText('Paused')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
  });

  it('opens the coordinates in the maps app', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderDetails(buildListing({ lat: 24.86, lng: 46.66 }));

    fireEvent.press(getButton('Open in maps'));

    expect(openUrl).toHaveBeenCalledWith(expect.stringContaining('24.86,46.66'));
  });
});

describe('gallery', () => {
  const [listing] = buildVideoListings(1);

  it("replaces the feed's players with one of its own", async () => {
    mockRoute(`GET /listings/${listing.id}`, listing);
    await renderFeed([listing]);

    fireEvent.press(getButton('Details'));
    await advanceTime();

    expect(listPlayers()).toMatchObject([{ uri: listing.media[0].url, playing: true }]);
  });

  it('records a view after 2 s of playback', async () => {
    const recordView = mockRoute(`POST /listings/${listing.id}/view`);
    await renderDetails(listing);

    await emitPlaybackTimes([1, 2]);

    expect(recordView).toHaveBeenCalledTimes(1);
  });

  it('pauses once it has scrolled off screen', async () => {
    await renderDetails(listing);

    scrollDetails(2_000);

    expect(listPlayingUrls()).toEqual([]);
  });

  it('opens full screen', async () => {
    await renderDetails(listing);

    fireEvent(getButton('View full screen'), 'accessibilityAction');

    expect(await screen.findByRole('button', { name: 'Pause video' })).toBeOnTheScreen();
  });
});
