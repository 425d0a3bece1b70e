import { fireEvent, screen } from 'expo-router/testing-library';

import { buildListing, buildUser } from '@/testing/builders';
import { buildErrorResponse, mockRoute } from '@/testing/fakeApi';
import { pressByRole } from '@/testing/pressByRole';
import { renderApp } from '@/testing/renderApp';

const STATS = {
  viewCount: 2_000,
  likeCount: 50,
  days: Array.from({ length: 30 }, (_, index) => ({
    day: `2027-01-${String(index + 1).padStart(2, '0')}`,
    views: index + 1,
    likes: 0,
  })),
};

async function renderStats(response = STATS, settings = {}) {
  const listing = buildListing();
  mockRoute(`GET /listings/${listing.id}`, listing);
  mockRoute(`GET /listings/${listing.id}/stats`, response);
  return renderApp(`/listings/${listing.id}/stats`, { user: buildUser(), settings });
}

it.each(['Total views: 2,000', 'Total likes: 50', 'Views, past week: 189', 'Like rate: 2.5%'])(
  'shows the tile "%s"',
  async (label) => {
    await renderStats();

    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  },
);

it.each([
  ['decrement', '29 January: 29 views'],
  ['increment', 'Today: 30 views'],
])('answers a screen reader’s %s from today with "%s"', async (actionName, text) => {
  await renderStats();
  const chart = await screen.findByRole('slider', { name: 'Daily views' });

  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName } });

  expect(chart).toHaveAccessibilityValue({ text });
});

it('explains likes instead of drawing an empty chart', async () => {
  await renderStats();

  expect(await screen.findByText('No likes in the last 30 days')).toBeOnTheScreen();
  expect(screen.queryByRole('slider', { name: 'Daily likes' })).toBeNull();
});

it('shares the listing', async () => {
  const { adapters } = await renderStats();

  await pressByRole('button', 'Share');

  expect(adapters.shareSheet.shareMessage).toHaveBeenCalledWith(expect.stringContaining('/l/'));
});

it('uses Arabic plurals and the chosen digits', async () => {
  await renderStats(STATS, { locale: 'ar', digits: 'arabic' });

  expect(await screen.findByText('٤٦٥ مشاهدة خلال آخر ٣٠ يوماً')).toBeOnTheScreen();
});

it('says that another owner’s stats are not permitted', async () => {
  await renderStats(buildErrorResponse(403, 'permission_denied'));

  expect(await screen.findByText("You don't have permission to do that.")).toBeOnTheScreen();
});
