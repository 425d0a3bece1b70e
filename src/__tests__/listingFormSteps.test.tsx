import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { replaceStoredUser } from '@/store/useAuthStore';
import { useDraftStore } from '@/store/useDraftStore';
import { buildUser } from '@/testing/builders';
import { buildErrorResponse, mockRoute } from '@/testing/fakeApi';
import { getFakeMapProps, moveFakeMap } from '@/testing/fakeMap';
import { mockMediaApi } from '@/testing/fakeMediaApi';
import { renderDraft } from '@/testing/listingForm';
import { pressByRole } from '@/testing/pressByRole';
import { renderApp } from '@/testing/renderApp';
import { advanceTime } from '@/testing/timers';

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

it('repeats the price with grouped digits while it is typed', async () => {
  await renderDraft({ step: 'basics', values: { purpose: 'rent' } });

  fireEvent.changeText(screen.getByLabelText('Yearly rent'), '٤٥٠٠٠');

  expect(screen.getByText('Shown as SAR 45,000 /year')).toBeOnTheScreen();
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

  it('disables Next until the picker has delivered its files', async () => {
    const { files } = await renderDraft({ step: 'media' });
    files.pickMedia.mockReturnValue(new Promise(() => {}));

    await pressByRole('button', 'Add a video');

    expect(await screen.findByRole('button', { name: 'Next', disabled: true })).toBeOnTheScreen();
  });

  it.each([
    ['Cancel', 1],
    ['Remove', 0],
  ])('answering "%s" to removing the video keeps %i local copy', async (answer, expectedCount) => {
    const { files } = await renderDraft({ step: 'media', uploads: [{ kind: 'video' }] });
    await pressByRole('button', 'Remove the video');

    await pressByRole('button', answer);

    expect(files.storedSizes.size).toBe(expectedCount);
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

  it('fills in the district of a pin placed offline once the connection returns', async () => {
    mockRoute('GET /geo/resolve', { cityId: 'riyadh', districtId: 'riyadh-al-narjis' });
    onlineManager.setOnline(false);
    await renderDraft({ step: 'location', values: { cityId: null, districtId: null } });

    await act(async () => onlineManager.setOnline(true));

    expect(await screen.findByRole('button', { name: 'District: Al Narjis' })).toBeOnTheScreen();
  });

  it('stops waiting for a slow lookup once the user chooses the district', async () => {
    mockRoute('GET /geo/resolve', () => new Promise(() => {}));
    await renderDraft({ step: 'location' });
    await moveFakeMap({ lat: 24.86, lng: 46.66 });
    await screen.findByRole('button', { name: 'Next', disabled: true });

    await pressByRole('button', 'District: Finding…');
    await pressByRole('radio', 'Al Narjis');

    expect(await screen.findByRole('button', { name: 'Next', disabled: false })).toBeOnTheScreen();
  });

  it('keeps the pin when a camera animation stalls before reaching it', async () => {
    await renderDraft({ step: 'location' });
    const { pin } = getDraftValues();

    getFakeMapProps().onCameraChange({ center: { lat: 24.86, lng: 46.66 }, zoom: 11 });
    await advanceTime(1_000);

    expect(getDraftValues().pin).toEqual(pin);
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

describe('calls for an account without a phone', () => {
  const user = buildUser({ phone: null });

  async function submitCallsOption() {
    await renderDraft({ step: 'contact', user });
    await pressByRole('radio', 'Calls and messages');
    await pressByRole('button', 'Next');
  }

  it('asks for a number before Review', async () => {
    await submitCallsOption();

    expect(screen.getByText(/Add a mobile number to take calls/)).toBeOnTheScreen();
  });

  it('clears the error once the account has a number', async () => {
    await submitCallsOption();

    await act(async () => replaceStoredUser({ ...user, phone: '+966501234567' }));

    expect(screen.queryByText(/Add a mobile number to take calls/)).toBeNull();
  });
});
