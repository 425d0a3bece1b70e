import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { InspectionOfferCard } from '@/components/inspection/InspectionOfferCard';
import { buildListing, buildPage, buildUser } from '@/testing/builders';
import { buildErrorResponse, mockRoute } from '@/testing/fakeApi';
import { buildInspection, CURRENT_TIME } from '@/testing/inspectionBuilders';
import { pressByRole } from '@/testing/pressByRole';
import { renderApp, renderInApp } from '@/testing/renderApp';

const user = buildUser();
const listing = buildListing();
const inspection = buildInspection('submitted', { listing, requester: user });

async function renderForm() {
  const { adapters } = await renderApp(`/listings/${listing.id}/request-inspection`, { user });
  await screen.findByRole('button', { name: 'Submit request' });
  return adapters;
}

beforeEach(() => {
  jest.useFakeTimers({ now: CURRENT_TIME });
  mockRoute(`GET /listings/${listing.id}`, listing);
  mockRoute('GET /inspections', buildPage([]));
  mockRoute(`GET /inspections/${inspection.id}`, inspection);
});

describe('request form', () => {
  it('submits the chosen values and opens the status page', async () => {
    const createRequest = mockRoute('POST /inspections', () => {
      mockRoute('GET /inspections', buildPage([inspection]));
      return inspection;
    });
    await renderForm();

    await pressByRole('button', 'Preferred date: Monday 11 January');
    fireEvent.changeText(screen.getByLabelText('Picker value'), '2027-01-25');
    await pressByRole('radio', 'Evening');
    fireEvent.changeText(screen.getByLabelText('Contact phone'), '٠٥٥ ٧٦٥ ٤٣٢١');
    fireEvent.changeText(screen.getByLabelText('Notes (optional)'), 'Check the roof');
    await pressByRole('button', 'Submit request');

    expect(await screen.findByLabelText('Submitted: Current step')).toBeOnTheScreen();
    expect(createRequest.mock.lastCall[0].body).toMatchObject({
      listingId: listing.id,
      preferredDate: '2027-01-25',
      slot: 'evening',
      contactPhone: '+966557654321',
      notes: 'Check the roof',
    });
  });

  it("prefills the account's phone", async () => {
    await renderForm();

    expect(screen.getByLabelText('Contact phone')).toHaveDisplayValue('0501234567');
  });

  it('limits the picker to 30 days from tomorrow in Riyadh', async () => {
    const { datePicker } = await renderForm();

    await pressByRole('button', /^Preferred date/);

    expect(datePicker.Picker.mock.lastCall[0]).toMatchObject({
      minValue: '2027-01-11',
      maxValue: '2027-02-09',
    });
  });

  it('rejects a date that became today while the form was open', async () => {
    await renderForm();

    jest.setSystemTime(Date.parse('2027-01-11T00:01:00+03:00'));
    await pressByRole('button', 'Submit request');

    expect(await screen.findByText('Choose a day from tomorrow to 10 February.')).toBeOnTheScreen();
  });

  it('shows an incomplete phone number as a field error', async () => {
    await renderForm();

    fireEvent.changeText(screen.getByLabelText('Contact phone'), '0501');
    await pressByRole('button', 'Submit request');

    expect(await screen.findByText('Enter a complete phone number.')).toBeOnTheScreen();
  });

  it('shows a date that the server rejects as a field error', async () => {
    const fields = { preferredDate: ['inspection_date_out_of_range'] };
    mockRoute('POST /inspections', buildErrorResponse(422, 'validation_error', { fields }));
    await renderForm();

    await pressByRole('button', 'Submit request');

    expect(await screen.findByRole('alert')).toHaveTextContent(/^Choose a day/);
  });

  it('retries a failed submission with the same id and input', async () => {
    const createRequest = mockRoute('POST /inspections', buildErrorResponse(500, 'server_error'));
    await renderForm();
    fireEvent.changeText(screen.getByLabelText('Notes (optional)'), 'Check the roof');
    await pressByRole('button', 'Submit request');
    await screen.findByRole('button', { name: 'Retry' });

    await pressByRole('button', 'Submit request');

    await waitFor(() => expect(createRequest).toHaveBeenCalledTimes(2));
    const [[firstRequest], [secondRequest]] = createRequest.mock.calls;
    expect(secondRequest.body).toEqual(firstRequest.body);
  });

  it('does not submit while offline', async () => {
    const createRequest = mockRoute('POST /inspections', inspection);
    await renderForm();

    act(() => onlineManager.setOnline(false));
    await pressByRole('button', 'Submit request');

    expect(await screen.findByRole('alert')).toHaveTextContent("You're offline");
    expect(createRequest).not.toHaveBeenCalled();
  });

  it('asks before discarding typed notes', async () => {
    await renderForm();
    fireEvent.changeText(screen.getByLabelText('Notes (optional)'), 'Check the roof');

    await pressByRole('button', 'Back');

    expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  });

  it('explains that a rent listing cannot be inspected', async () => {
    mockRoute(`GET /listings/${listing.id}`, { ...listing, purpose: 'rent' });

    await renderApp(`/listings/${listing.id}/request-inspection`, { user });

    expect(await screen.findByText(/only for properties that are for sale/)).toBeOnTheScreen();
  });
});

describe('offer card', () => {
  it.each([{ purpose: 'rent' }, { ownerId: user.id }])(
    'is hidden by unsuitable listing %#',
    async (overrides) => {
      await renderInApp(<InspectionOfferCard listing={buildListing(overrides)} />, { user });

      expect(screen.queryByRole('button')).toBeNull();
    },
  );

  it('leads to the open request', async () => {
    mockRoute('GET /inspections', buildPage([buildInspection('cancelled'), inspection]));
    await renderInApp(<InspectionOfferCard listing={listing} />, { user });

    await pressByRole('button', 'Follow your request');

    expect(await screen.findByLabelText('Submitted: Current step')).toBeOnTheScreen();
  });
});
