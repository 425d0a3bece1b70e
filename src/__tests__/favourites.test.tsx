import { fireEvent, screen } from '@testing-library/react-native';

import { buildListing, buildPage, buildUser } from '@/testing/builders';
import { mockRoute } from '@/testing/fakeApi';
import { advanceTime } from '@/testing/feedActions';
import { pressByRole } from '@/testing/pressByRole';
import { renderApp } from '@/testing/renderApp';

async function renderFavourites(...overridesList) {
  const listings = overridesList.map((overrides) =>
    buildListing({ isFavourite: true, ...overrides }),
  );
  mockRoute('GET /favourites', buildPage(listings));
  for (const listing of listings) {
    mockRoute(`GET /listings/${listing.id}`, listing);
    mockRoute(`DELETE /favourites/${listing.id}`);
  }
  await renderApp('/favourites', { user: buildUser() });
}

async function selectAllForComparison() {
  await pressByRole('button', 'Compare');
  for (const checkbox of await screen.findAllByRole('checkbox')) fireEvent.press(checkbox);
}

it.each([
  ['removed', 'No longer available'],
  ['paused', 'Temporarily unavailable'],
])('marks a %s listing', async (status, expectedLabel) => {
  await renderFavourites({ status });

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

it('drops an unfavourited listing from the list', async () => {
  await renderFavourites({});

  await pressByRole('button', 'Remove from favourites');

  expect(await screen.findByText('No favourites yet')).toBeOnTheScreen();
});

it('restores an unfavourited listing on Undo', async () => {
  const putFavourite = mockRoute('PUT /favourites/villa');
  await renderFavourites({ id: 'villa' });
  await pressByRole('button', 'Remove from favourites');
  await screen.findByText('No favourites yet');

  await pressByRole('button', 'Undo');

  expect(await screen.findByText('Villa for sale in Al Narjis')).toBeOnTheScreen();
  expect(putFavourite).toHaveBeenCalledTimes(1);
});

it('does not refetch the list on Undo', async () => {
  mockRoute('PUT /favourites/villa');
  await renderFavourites({ id: 'villa' });
  await pressByRole('button', 'Remove from favourites');
  const fetchPage = mockRoute('GET /favourites', buildPage([]));

  await pressByRole('button', 'Undo');
  await advanceTime();

  expect(fetchPage).not.toHaveBeenCalled();
});

it('offers no comparison with one available listing', async () => {
  await renderFavourites({}, { status: 'paused' });

  await screen.findByText('Temporarily unavailable');
  expect(screen.queryByRole('button', { name: 'Compare' })).toBeNull();
});

it('selects at most three listings', async () => {
  await renderFavourites({}, {}, {}, {});

  await selectAllForComparison();

  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(3);
});

it('compares the price per m² of the selected listings', async () => {
  await renderFavourites(
    { priceSar: 1_000_000, areaM2: 100 },
    { priceSar: 2_000_000, areaM2: 400 },
  );
  await selectAllForComparison();

  await pressByRole('button', 'Compare (2)');

  const texts = await screen.findAllByText(/^(10,000|5,000|Lowest)$/);
  expect(texts.map(({ children }) => children[0])).toEqual(['10,000', '5,000', 'Lowest']);
});

it('compares a monthly rent per year', async () => {
  await renderFavourites(
    { purpose: 'rent', rentPeriod: 'monthly', priceSar: 6_800 },
    { purpose: 'rent', rentPeriod: 'yearly', priceSar: 75_000 },
  );
  await selectAllForComparison();

  await pressByRole('button', 'Compare (2)');

  expect(await screen.findByText('81,600')).toBeOnTheScreen();
});

it('explains a comparison link whose listings are gone', async () => {
  await renderApp('/compare?ids=first,second');

  expect(await screen.findByText('Nothing to compare yet')).toBeOnTheScreen();
});
