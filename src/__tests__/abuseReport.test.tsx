import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildUser } from '@/testing/builders';
import { buildErrorResponse, mockRoute } from '@/testing/fakeApi';
import { mockAdvertiser } from '@/testing/moderationRoutes';
import { pressByRole } from '@/testing/pressByRole';
import { renderApp } from '@/testing/renderApp';
import { signInAs } from '@/testing/signInSteps';

async function openReportSheet(label = 'Report listing') {
  await pressByRole('button', 'Report or block');
  await pressByRole('button', label);
}

async function fillListingReport(reason, notes) {
  const { listing } = mockAdvertiser();
  const reportHandler = mockRoute('POST /abuse-reports');
  await renderApp(`/listings/${listing.id}`, { user: buildUser() });
  await openReportSheet();
  await pressByRole('radio', reason);
  fireEvent.changeText(screen.getByLabelText('Details'), notes);
  return { listing, reportHandler };
}

it('reports a listing with its reason and trimmed notes', async () => {
  const { listing, reportHandler } = await fillListingReport('Scam or fraud', ' Fake deed ');

  await pressByRole('button', 'Send report');

  expect(await screen.findByText('Thank you for telling us')).toBeOnTheScreen();
  expect(reportHandler.mock.lastCall[0].body).toEqual({
    listingId: listing.id,
    reason: 'fraud',
    notes: 'Fake deed',
  });
});

it('reports a user from their page', async () => {
  const { advertiser } = mockAdvertiser();
  const reportHandler = mockRoute('POST /abuse-reports');
  await renderApp(`/advertisers/${advertiser.id}`, { user: buildUser() });

  await openReportSheet('Report user');
  await pressByRole('radio', 'Spam');
  await pressByRole('button', 'Send report');

  expect(reportHandler.mock.lastCall[0].body).toEqual({
    userId: advertiser.id,
    reason: 'spam',
    notes: '',
  });
});

it('requires notes for the reason other', async () => {
  const { reportHandler } = await fillListingReport('Something else', '  ');

  await pressByRole('button', 'Send report');

  expect(await screen.findByText('Tell us what happened.')).toBeOnTheScreen();
  expect(reportHandler).not.toHaveBeenCalled();
});

it('keeps the notes of a dismissed report', async () => {
  await fillListingReport('Scam or fraud', 'Fake deed');

  await pressByRole('button', 'Close');
  await openReportSheet();

  expect(screen.getByDisplayValue('Fake deed')).toBeOnTheScreen();
});

it('sends the same notes on Retry after a server error', async () => {
  const { reportHandler } = await fillListingReport('Scam or fraud', 'Fake deed');
  reportHandler.mockReturnValueOnce(buildErrorResponse(500, 'server_error'));

  await pressByRole('button', 'Send report');
  await pressByRole('button', 'Retry');

  expect(await screen.findByText('Thank you for telling us')).toBeOnTheScreen();
  expect(reportHandler.mock.lastCall[0].body.notes).toBe('Fake deed');
});

it('sends no report while offline', async () => {
  const { reportHandler } = await fillListingReport('Scam or fraud', 'Fake deed');
  act(() => onlineManager.setOnline(false));

  await pressByRole('button', 'Send report');

  expect(reportHandler).not.toHaveBeenCalled();
});

it('opens the report after a guest signs in', async () => {
  const { listing } = mockAdvertiser();
  await renderApp(`/listings/${listing.id}`);

  await openReportSheet();
  await signInAs(buildUser());

  expect(await screen.findByRole('radio', { name: 'Scam or fraud' })).toBeOnTheScreen();
});
