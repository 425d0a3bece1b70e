import { onlineManager } from '@tanstack/react-query';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { BackButton } from '@/components/ui/BackButton';
import { PagedList } from '@/components/ui/PagedList';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useListingFeed } from '@/hooks/listing/useListingFeed';
import { showToast } from '@/store/useToastStore';
import { buildListing, buildUser } from '@/testing/builders';
import { buildErrorResponse, mockRoute } from '@/testing/fakeApi';
import { pressByRole } from '@/testing/pressByRole';
import { renderApp, renderInApp } from '@/testing/renderApp';

describe('a double tap', () => {
  it('opens a screen once', async () => {
    await renderApp('/profile', { user: buildUser() });
    const row = await screen.findByRole('button', { name: 'Favourites' });

    fireEvent.press(row);
    fireEvent.press(row);
    await pressByRole('button', 'Back');

    expect(screen).toHavePathname('/profile');
  });

  it('leaves a screen once', async () => {
    const onPress = jest.fn(() => router.navigate('/favourites'));
    await renderInApp(<BackButton onPress={onPress} />);
    const button = await screen.findByRole('button', { name: 'Back' });

    await act(async () => fireEvent.press(button));
    await act(async () => fireEvent.press(button));

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});

describe('Sheet', () => {
  it('closes when a link opens another screen', async () => {
    const onClose = jest.fn();
    await renderInApp(<Sheet isOpen title="Options" onClose={onClose} />);

    await act(async () => router.navigate('/favourites'));

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

describe('ToastHost', () => {
  it('dismisses a toast with an action on a press beside its button', async () => {
    await renderApp('/profile');
    const action = { label: 'Retry', onPress: jest.fn() };
    act(() => showToast({ message: 'Not saved', tone: 'error', action }));

    await pressByRole('alert', 'Not saved');

    expect(screen.queryByText('Not saved')).toBeNull();
  });
});

describe('PagedList', () => {
  function ListingIds() {
    const query = useListingFeed({ sort: 'price_asc' });
    return (
      <PagedList testID="list" query={query} renderItem={({ item }) => <Text>{item.id}</Text>} />
    );
  }

  async function renderFirstPage() {
    mockRoute('GET /listings', ({ params }) =>
      params.cursor
        ? buildErrorResponse(500, 'server_error')
        : { results: [buildListing()], nextCursor: 'next' },
    );
    await renderInApp(<ListingIds />);
    fireEvent(await screen.findByTestId('list'), 'endReached');
  }

  it('retries a failed page from its footer', async () => {
    await renderFirstPage();
    await screen.findByRole('button', { name: 'Retry' });
    const listing = buildListing();
    mockRoute('GET /listings', { results: [listing], nextCursor: null });

    await pressByRole('button', 'Retry');

    expect(await screen.findByText(listing.id)).toBeOnTheScreen();
  });

  it('says that the next page waits for a connection', async () => {
    await renderFirstPage();

    act(() => onlineManager.setOnline(false));

    expect(await screen.findByText(/More will load/)).toBeOnTheScreen();
  });
});
