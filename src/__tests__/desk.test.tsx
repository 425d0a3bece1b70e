import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildPage, buildUser } from '@/testing/builders';
import { buildErrorResponse, mockRoute } from '@/testing/fakeApi';
import { buildInspection, CURRENT_TIME } from '@/testing/inspectionBuilders';
import { mockInspectionWrite } from '@/testing/inspectionRoutes';
import { pressByRole } from '@/testing/pressByRole';
import { renderApp } from '@/testing/renderApp';

const coordinator = buildUser({ role: 'coordinator' });
const pdf = { name: 'report.pdf', sizeBytes: 2_400_000, formPart: new Blob(['%PDF-']) };

async function renderDeskRequest(status) {
  const inspection = buildInspection(status);
  mockRoute(`GET /inspections/${inspection.id}`, inspection);
  const { adapters } = await renderApp(`/desk/${inspection.id}`, { user: coordinator });
  await screen.findByRole('heading', { name: 'Progress' });
  return { inspection, pickPdf: adapters.files.pickPdf };
}

async function pickValue(fieldName, value) {
  await pressByRole('button', fieldName);
  fireEvent.changeText(screen.getByLabelText('Picker value'), value);
}

beforeEach(() => jest.useFakeTimers({ now: CURRENT_TIME }));

it('filters the queue by status', async () => {
  mockRoute('GET /inspections/counts', { submitted: 0, confirmed: 0, assigned: 1, inspected: 0 });
  mockRoute('GET /inspections', ({ params }) =>
    buildPage(
      params.scope === 'all' && params.status === 'assigned' ? [buildInspection('assigned')] : [],
    ),
  );
  await renderApp('/desk', { user: coordinator });
  await screen.findByText('No requests here');

  await pressByRole('radio', 'Assigned (1)');

  expect(await screen.findByText('Monday 11 January, 9:30 AM')).toBeOnTheScreen();
});

it('shows the number of new requests on the Desk tab', async () => {
  mockRoute('GET /inspections/counts', { submitted: 3, confirmed: 1, assigned: 0, inspected: 0 });

  await renderApp('/profile', { user: coordinator });

  expect(await screen.findByRole('tab', { name: 'Desk', value: { text: '3' } })).toBeOnTheScreen();
});

it('calls the contact phone', async () => {
  await renderDeskRequest('submitted');

  await pressByRole('button', 'Call requester');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+966501234567');
});

describe('appointment', () => {
  it('confirms the preferred date at the chosen Riyadh time', async () => {
    const { inspection } = await renderDeskRequest('submitted');
    const updateRequest = mockInspectionWrite(inspection, 'PATCH', '', 'confirmed');

    await pickValue(/^Time/, '10:30');
    await pressByRole('button', 'Confirm appointment');

    await screen.findByLabelText('Confirmed: Current step');
    expect(updateRequest.mock.lastCall[0].body).toEqual({
      status: 'confirmed',
      confirmedAt: '2027-01-11T07:30:00.000Z',
    });
  });

  it('refuses a time in the past', async () => {
    await renderDeskRequest('submitted');

    await pickValue(/^Date/, '2027-01-10');
    await pickValue(/^Time/, '00:30');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose a time that is still ahead.');
    expect(screen.getByRole('button', { name: 'Propose this date' })).toBeDisabled();
  });

  it('reschedules without a change of status', async () => {
    const { inspection } = await renderDeskRequest('assigned');
    const updateRequest = mockInspectionWrite(inspection, 'PATCH', '', 'assigned');

    await pressByRole('button', 'Reschedule');
    await pickValue(/^Date/, '2027-01-14');
    await pressByRole('button', 'Confirm appointment');

    await screen.findByText('Request saved');
    expect(updateRequest.mock.lastCall[0].body).toEqual({
      confirmedAt: '2027-01-14T06:30:00.000Z',
    });
  });
});

it("requires the engineer's name", async () => {
  await renderDeskRequest('confirmed');

  fireEvent.changeText(screen.getByLabelText('Engineer name'), '  ');
  await pressByRole('button', 'Assign engineer');

  expect(await screen.findByRole('alert')).toHaveTextContent("Enter the engineer's name.");
});

it('warns when a visit is recorded before its appointment', async () => {
  await renderDeskRequest('assigned');

  await pressByRole('button', 'Mark as inspected');

  expect(screen.getByRole('alert')).toHaveTextContent(/still ahead: Monday 11 January, 9:30 AM/);
});

describe('report', () => {
  it('shows progress during the upload', async () => {
    const { inspection, pickPdf } = await renderDeskRequest('inspected');
    mockRoute(`PUT /inspections/${inspection.id}/report`, () => new Promise(() => {}));
    pickPdf.mockResolvedValue(pdf);

    await pressByRole('button', 'Choose PDF');

    expect(await screen.findByRole('progressbar', { name: 'Uploading report' })).toBeOnTheScreen();
  });

  it('refuses an oversized file before uploading it', async () => {
    const { inspection, pickPdf } = await renderDeskRequest('inspected');
    const uploadRequest = mockRoute(`PUT /inspections/${inspection.id}/report`);
    pickPdf.mockResolvedValue({ ...pdf, sizeBytes: 20_000_001 });

    await pressByRole('button', 'Choose PDF');

    expect(await screen.findByRole('alert')).toHaveTextContent(/too large/);
    expect(uploadRequest).not.toHaveBeenCalled();
  });

  it("shows the server's reason for rejecting a file", async () => {
    const { inspection, pickPdf } = await renderDeskRequest('inspected');
    mockRoute(
      `PUT /inspections/${inspection.id}/report`,
      buildErrorResponse(422, 'report_not_pdf'),
    );
    pickPdf.mockResolvedValue(pdf);

    await pressByRole('button', 'Choose PDF');

    expect(await screen.findByRole('alert')).toHaveTextContent("That file isn't a PDF.");
  });
});

describe('cancellation', () => {
  it('requires a reason', async () => {
    await renderDeskRequest('assigned');

    await pressByRole('button', 'Cancel request');
    await pressByRole('button', 'Yes, cancel it');

    expect(await screen.findByRole('alert')).toHaveTextContent('Tell the requester why.');
  });

  it('sends a reason that was typed before the sheet was dismissed', async () => {
    const { inspection } = await renderDeskRequest('assigned');
    const cancelRequest = mockInspectionWrite(inspection, 'POST', '/cancel', 'cancelled');
    await pressByRole('button', 'Cancel request');
    fireEvent.changeText(screen.getByLabelText('Reason'), 'No access');
    await pressByRole('button', 'Keep request');

    await pressByRole('button', 'Cancel request');
    await pressByRole('button', 'Yes, cancel it');

    await screen.findByLabelText('Cancelled: Ended');
    expect(cancelRequest.mock.lastCall[0].body).toEqual({ cancellationReason: 'No access' });
  });
});
