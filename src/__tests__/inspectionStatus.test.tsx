import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildPage, buildUser } from '@/testing/builders';
import { buildNotification } from '@/testing/chatBuilders';
import { buildErrorResponse, mockRoute } from '@/testing/fakeApi';
import { acceptSocket, receiveFrame } from '@/testing/fakeWebSocket';
import { buildInspection } from '@/testing/inspectionBuilders';
import { mockInspectionWrite } from '@/testing/inspectionRoutes';
import { pressByRole } from '@/testing/pressByRole';
import { renderApp } from '@/testing/renderApp';
import { advanceTime } from '@/testing/timers';

async function renderStatusPage(inspection) {
  mockRoute(`GET /inspections/${inspection.id}`, inspection);
  await renderApp(`/inspections/${inspection.id}`, { user: inspection.requester });
  await screen.findByRole('heading', { name: 'Progress' });
}

describe('status page', () => {
  it('shows the time of each step that was reached', async () => {
    await renderStatusPage(buildInspection('confirmed'));

    expect(screen.getAllByText('9 January 2027, 2:05 PM')).toHaveLength(2);
  });

  it('shows the appointment and the engineer', async () => {
    await renderStatusPage(buildInspection('assigned'));

    expect(screen.getByText('Monday 11 January, 9:30 AM')).toBeOnTheScreen();
    expect(screen.getByText('Khalid Al Harbi')).toBeOnTheScreen();
  });

  it('explains a proposed date', async () => {
    await renderStatusPage(
      buildInspection('confirmed', { preferredDate: '2027-01-12', isDateProposed: true }),
    );

    expect(screen.getByText('Proposed date')).toBeOnTheScreen();
    expect(screen.getByText(/^You asked for Tuesday 12 January/)).toBeOnTheScreen();
  });

  it('shows the next step when its notification arrives', async () => {
    const inspection = buildInspection('submitted');
    const path = `/inspections/${inspection.id}`;
    await renderStatusPage(inspection);
    await acceptSocket();
    // Completes the refetch that every new connection schedules.
    await advanceTime(5_000);
    mockRoute(`GET ${path}`, buildInspection('confirmed'));

    await receiveFrame('notification:new', buildNotification({ kind: 'inspection_updated', path }));

    expect(await screen.findByLabelText('Confirmed: Current step')).toBeOnTheScreen();
  });

  it('cancels after a confirmation', async () => {
    const inspection = buildInspection('confirmed');
    mockInspectionWrite(inspection, 'POST', '/cancel', 'cancelled');
    await renderStatusPage(inspection);

    await pressByRole('button', 'Cancel request');
    await pressByRole('button', 'Yes, cancel it');

    expect(await screen.findByText('You cancelled this request.')).toBeOnTheScreen();
  });

  it.each(['assigned', 'inspected', 'report_ready', 'cancelled'])(
    'offers no cancellation in status %s',
    async (status) => {
      await renderStatusPage(buildInspection(status));

      expect(screen.queryByRole('button', { name: 'Cancel request' })).toBeNull();
    },
  );

  it('shows the assignment that made a cancellation fail', async () => {
    const inspection = buildInspection('confirmed');
    await renderStatusPage(inspection);
    mockRoute(`GET /inspections/${inspection.id}`, buildInspection('assigned'));
    mockRoute(
      `POST /inspections/${inspection.id}/cancel`,
      buildErrorResponse(409, 'inspection_status_conflict'),
    );

    await pressByRole('button', 'Cancel request');
    await pressByRole('button', 'Yes, cancel it');

    expect(await screen.findByLabelText('Engineer assigned: Current step')).toBeOnTheScreen();
  });

  it('opens the report through a newly signed link', async () => {
    const inspection = buildInspection('report_ready');
    const reportUrl = 'https://api.laqta.test/report.pdf?token=second';
    await renderStatusPage(inspection);
    mockRoute(`GET /inspections/${inspection.id}`, { ...inspection, reportUrl });

    await pressByRole('button', 'Open report');

    await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith(reportUrl));
  });
});

describe('My inspections', () => {
  it('opens a request from its card', async () => {
    const inspection = buildInspection('inspected');
    mockRoute('GET /inspections', buildPage([inspection]));
    mockRoute(`GET /inspections/${inspection.id}`, inspection);
    await renderApp('/inspections', { user: inspection.requester });

    await pressByRole('link', 'Villa for sale in Al Narjis');

    expect(await screen.findByLabelText('Inspected: Current step')).toBeOnTheScreen();
  });

  it.each([
    ['No inspections yet', buildPage([])],
    ["We couldn't load this", buildErrorResponse(500, 'server_error')],
  ])('shows the state "%s"', async (expectedTitle, response) => {
    mockRoute('GET /inspections', response);

    await renderApp('/inspections', { user: buildUser() });

    expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  it('asks a guest to sign in', async () => {
    await renderApp('/inspections');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});
