import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeMap, getFakeMapProps, moveFakeMap } from '@/testing/fakeMap';
import { renderInApp } from '@/testing/renderApp';

import { MapCanvas } from '../MapCanvas';

const TARGET = { center: { lat: 24.7, lng: 46.7 }, zoom: 12 };

it('reports only the end of a gesture', async () => {
  const onUserMove = jest.fn();
  await renderInApp(<MapCanvas target={TARGET} onUserMove={onUserMove} />);

  getFakeMapProps().onTouchStart();
  getFakeMapProps().onCameraChange({ center: { lat: 24.75, lng: 46.7 }, zoom: 12 });
  await moveFakeMap({ lat: 24.8, lng: 46.7 });

  expect(onUserMove.mock.calls).toEqual([[{ lat: 24.8, lng: 46.7 }]]);
});

it('does not report the arrival at its target as a gesture', async () => {
  const onUserMove = jest.fn();
  await renderInApp(<MapCanvas target={TARGET} onUserMove={onUserMove} />);

  await moveFakeMap({ lat: 24.700000001, lng: 46.7 });

  expect(onUserMove).not.toHaveBeenCalled();
});

it('loads again after Retry', async () => {
  const map = createFakeMap({ isLoading: true });
  await renderInApp(<MapCanvas target={TARGET} />, { adapters: { map } });
  act(() => getFakeMapProps().onError());

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});
