import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import * as listingView from '@/hooks/listing/useListingView';
import { buildListing, buildPage, buildPhoto, buildUser } from '@/testing/builders';
import { buildErrorResponse, mockRoute } from '@/testing/fakeApi';
import { advanceTime, buildVideoListings, renderFeed, scrollToCard } from '@/testing/feedActions';
import { renderApp } from '@/testing/renderApp';

const getButton = (name) => screen.getByRole('button', { name });
const queryButton = (name) => screen.queryByRole('button', { name });

describe('states', () => {
  it('prompts to add a property when no listing exists', async () => {
    mockRoute('GET /listings', buildPage([]));

    await renderApp('/');

    expect(await screen.findByRole('button', { name: 'Add your property' })).toBeOnTheScreen();
  });

  it('offers to clear a filter that matches nothing', async () => {
    await renderFeed([buildListing()]);
    const fetchPage = mockRoute('GET /listings', buildPage([]));

    fireEvent.press(screen.getByRole('radio', { name: /rent/i }));

    expect(await screen.findByRole('button', { name: 'Clear filters' })).toBeOnTheScreen();
    expect(fetchPage.mock.lastCall[0].params).toEqual({ purpose: 'rent' });
  });

  it('loads after Retry when the first request failed', async () => {
    mockRoute('GET /listings', buildErrorResponse(500, 'server_error'));
    await renderApp('/');
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    mockRoute('GET /listings', buildPage([buildListing()]));

    fireEvent.press(retryButton);

    expect(await screen.findByText('SAR 2,000,000')).toBeOnTheScreen();
  });

  it('keeps its cards under a banner when offline', async () => {
    await renderFeed([buildListing()]);

    act(() => onlineManager.setOnline(false));

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByText('SAR 2,000,000')).toBeOnTheScreen();
  });

  it('appends the page at nextCursor', async () => {
    mockRoute('GET /listings', ({ params }) =>
      params.cursor === 'page-2'
        ? buildPage([buildListing({ priceSar: 750_000 })])
        : buildPage([buildListing()], 'page-2'),
    );
    await renderApp('/');
    await screen.findByText('SAR 2,000,000');

    await scrollToCard(1);

    expect(await screen.findByText('SAR 750,000')).toBeOnTheScreen();
  });

  it('ends with a page that leads back to the top', async () => {
    await renderFeed([buildListing()]);

    await scrollToCard(1);

    expect(getButton('Back to the top')).toBeOnTheScreen();
  });

  it('shows a new listing first after a pull to refresh', async () => {
    const listing = buildListing();
    await renderFeed([listing]);
    mockRoute('GET /listings', buildPage([buildListing({ priceSar: 750_000 }), listing]));

    act(() => screen.getByTestId('feed-list').props.refreshControl.props.onRefresh());

    expect(await screen.findByText('SAR 750,000')).toBeOnTheScreen();
  });
});

describe('card', () => {
  it('shows the price with its period, the facts, the location and the licence', async () => {
    const rental = { purpose: 'rent', rentPeriod: 'yearly', priceSar: 90_000 };

    await renderFeed([buildListing({ ...rental, adLicenseNumber: '7001' })]);

    const expectedTexts = [
      'SAR 90,000',
      '/year',
      '400 m²',
      '5 beds',
      '4 baths',
      'Al Narjis, Riyadh',
      /7001/,
    ];
    expectedTexts.forEach((text) => expect(screen.getByText(text)).toBeOnTheScreen());
  });

  it('opens Details from its price', async () => {
    const listing = buildListing();
    await renderFeed([listing]);

    fireEvent.press(screen.getByText('SAR 2,000,000'));

    expect(screen).toHavePathname(`/listings/${listing.id}`);
  });

  it('falls back to the photos when there is no video', async () => {
    await renderFeed([buildListing({ media: [buildPhoto(), buildPhoto(), buildPhoto()] })]);

    expect(screen.getByLabelText('Photo 1 of 3')).toBeOnTheScreen();
  });

  it('hands the requested phone number to the dialer', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    const listing = buildListing();
    mockRoute(`GET /listings/${listing.id}/phone`, { phone: '+966501234567' });
    await renderFeed([listing]);

    fireEvent.press(getButton('Call'));

    await waitFor(() => expect(openUrl).toHaveBeenCalledWith('tel:+966501234567'));
  });

  it('has no call button when showPhone is false', async () => {
    await renderFeed([buildListing({ showPhone: false })]);

    expect(queryButton('Call')).toBeNull();
  });

  it('gives the owner Stats in place of the contact actions', async () => {
    const user = buildUser();

    await renderFeed([buildListing({ ownerId: user.id })], { user });

    expect(getButton('Stats')).toBeOnTheScreen();
    expect(queryButton(/^(Message|Call|Add to favourites)$/)).toBeNull();
  });

  it('favourites on a double tap', async () => {
    const listing = buildListing({ likeCount: 7 });
    mockRoute(`PUT /favourites/${listing.id}`);
    await renderFeed([listing], { user: buildUser() });

    act(() => fireGestureHandler(getByGestureTestId('double-tap')));

    expect(await screen.findByLabelText('8 likes')).toBeOnTheScreen();
  });

  it('re-renders only the liked card', async () => {
    // FeedCard calls this hook once in each render, with its listing id.
    const renderSpy = jest.spyOn(listingView, 'useListingView');
    const listRenderedIds = () => [
      ...new Set(renderSpy.mock.calls.map(([listingId]) => listingId)),
    ];
    const listings = buildVideoListings(5);
    mockRoute(`PUT /favourites/${listings[0].id}`);
    await renderFeed(listings, { user: buildUser() });
    expect(listRenderedIds()).toHaveLength(5);
    renderSpy.mockClear();

    fireEvent.press(getButton('Add to favourites'));
    await screen.findByLabelText('1 like');
    await advanceTime();

    expect(listRenderedIds()).toEqual([listings[0].id]);
  });
});
