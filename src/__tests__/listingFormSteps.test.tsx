import { fireEvent, screen } from '@testing-library/react-native';

import { useDraftStore } from '@/store/useDraftStore';
import { buildUser } from '@/testing/builders';
import { buildErrorResponse, mockRoute } from '@/testing/fakeApi';
import { getFakeMapProps, moveFakeMap } from '@/testing/fakeMap';
import { mockMediaApi } from '@/testing/fakeMediaApi';
import { renderDraft } from '@/testing/listingForm';
import { pressByRole } from '@/testing/pressByRole';
import { renderApp } from '@/testing/renderApp';

beforeEach(() => {
  mockMediaApi();
});

function expectCurrentStep(name) {
  expect(screen.getByRole('tab', { name })).toBeSelected();
}

function getDraftValues() {
  return useDraftStore.getState().drafts[0].values;
}

it('asks a guest to sign in', async () => {
  await renderApp('/listings/new');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('stays on a step that has errors, and shows them', async () => {
  await renderApp('/listings/new', { user: buildUser() });

  await pressByRole('button', 'Next');

  expect(screen.getByText('Choose the property type.')).toBeOnTheScreen();
  expect(screen.getByText('Enter the price.')).toBeOnTheScreen();
});

it('keeps the input when going back', async () => {
  await renderApp('/listings/new', { user: buildUser() });
  await pressByRole('radio', 'Villa');
  fireEvent.changeText(screen.getByLabelText('Sale price'), '2000000');
  await pressByRole('button', 'Next');
  expectCurrentStep('Details');

  await pressByRole('tab', 'Basics');

  expect(screen.getByLabelText('Sale price')).toHaveDisplayValue('2000000');
});

it('stops a jump ahead at the first incomplete step', async () => {
  await renderDraft({ step: 'basics', uploads: [] });

  await pressByRole('tab', 'Review');

  expectCurrentStep('Media');
});

it('hides bedrooms for land', async () => {
  await renderDraft({ step: 'details', values: { type: 'land' } });

  expect(screen.getByText('Bathrooms')).toBeOnTheScreen();
  expect(screen.queryByText('Bedrooms')).toBeNull();
});

describe('media', () => {
  it.each([
    [{ durationSeconds: 91 }, /over 90 seconds/],
    [{ sizeBytes: 200 * 1024 * 1024 + 1 }, /over 200 MB/],
    [{ sizeBytes: 0 }, /couldn't add that file/],
  ])('refuses a video of %j when it is picked', async (video, expectedMessage) => {
    const { files } = await renderDraft({ step: 'media', uploads: [] });
    files.mockPickedMedia(video);

    await pressByRole('button', 'Add a video');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(files.storedSizes.size).toBe(0);
  });

  it('keeps the first 15 of too many photos', async () => {
    const { files } = await renderDraft({ step: 'media' });
    files.mockPickedMedia(...Array(15).fill({}));

    await pressByRole('button', 'Add photos');

    expect(await screen.findByText('A listing holds up to 15 photos.')).toBeOnTheScreen();
    expect(getDraftValues().photoIds).toHaveLength(15);
  });

  it('moves a photo to the cover position', async () => {
    const { photoIds } = await renderDraft({ step: 'media', uploads: [{}, {}, {}] });

    await pressByRole('button', /^Photo 3:/);
    await pressByRole('button', 'Make it the cover');

    expect(getDraftValues().photoIds).toEqual([photoIds[2], photoIds[0], photoIds[1]]);
  });

  it('deletes the local copy of a removed photo', async () => {
    const { files } = await renderDraft({ step: 'media' });

    await pressByRole('button', 'Remove Photo 1');

    expect(files.storedSizes.size).toBe(0);
  });
});

describe('location', () => {
  it('fills in the district from the pin', async () => {
    mockRoute('GET /geo/resolve', { cityId: 'riyadh', districtId: 'riyadh-al-narjis' });
    await renderDraft({ step: 'location' });

    await moveFakeMap({ lat: 24.86, lng: 46.66 });

    expect(await screen.findByRole('button', { name: 'District: Al Narjis' })).toBeOnTheScreen();
  });

  it('blocks the next step for a pin outside every enabled city', async () => {
    mockRoute('GET /geo/resolve', buildErrorResponse(422, 'area_not_covered'));
    await renderDraft({ step: 'location' });

    await moveFakeMap({ lat: 21.5, lng: 39.2 });
    expect(await screen.findByText("This area isn't covered yet")).toBeOnTheScreen();
    await pressByRole('button', 'Next');

    expectCurrentStep('Location');
  });

  it('moves the map to another city and asks for a new pin', async () => {
    await renderDraft({ step: 'location' });

    await pressByRole('button', 'City: Riyadh');
    await pressByRole('radio', 'Al Kharj');

    expect(getFakeMapProps().camera.center.lng).toBeCloseTo(47.3);
    expect(getDraftValues()).toMatchObject({ cityId: 'al-kharj', districtId: null, pin: null });
  });
});
