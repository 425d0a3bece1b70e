import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { callApi, createCoordinator, createListing, createUser, expect, test } from './support';

const REPORT_PATH = path.join(__dirname, '../dev/demo-data/inspection-report.pdf');
const DAY_MS = 24 * 60 * 60 * 1000;

function clickButton(page: Page, name: string) {
  return page.getByRole('button', { name }).click();
}

function expectCurrentStep(page: Page, stepName: string) {
  return expect(page.getByLabel(`${stepName}: Current step`)).toBeVisible();
}

async function createConfirmedInspection() {
  const [requester, coordinator] = [await createUser(), await createCoordinator()];
  const listing = await createListing(await createUser());
  const day = new Date(Date.now() + 3 * DAY_MS).toISOString().slice(0, 10);
  const { id } = await callApi<{ id: string }>('POST', '/inspections', {
    user: requester,
    body: {
      listingId: listing.id,
      preferredDate: day,
      slot: 'morning',
      contactPhone: requester.phone,
    },
  });
  await callApi('PATCH', `/inspections/${id}`, {
    user: coordinator,
    body: { status: 'confirmed', confirmedAt: `${day}T09:00:00+03:00` },
  });
  return { id, requester, coordinator };
}

test('acceptance 10: a confirmation shows both steps and is pushed', async ({ openApp }) => {
  const listing = await createListing(await createUser());
  const page = await openApp({ user: await createUser(), path: `/listings/${listing.id}` });
  await clickButton(page, 'Request inspection');
  await clickButton(page, 'Submit request');
  await expectCurrentStep(page, 'Submitted');

  const deskPage = await openApp({ user: await createCoordinator(), path: '/desk' });
  await deskPage.getByRole('link', { name: 'Villa for sale' }).click();
  await clickButton(deskPage, 'Confirm appointment');

  await expect(page.getByTestId('system-banner')).toContainText('Inspection confirmed');
  await expect(page.getByLabel('Submitted: Done')).toBeVisible();
  await expectCurrentStep(page, 'Confirmed');
});

test('acceptance 11: an assigned request cannot be cancelled', async ({ openApp }) => {
  const { id, requester, coordinator } = await createConfirmedInspection();
  const page = await openApp({ user: requester, path: `/inspections/${id}` });
  const cancelButton = page.getByRole('button', { name: 'Cancel request' });
  await expect(cancelButton).toBeVisible();

  await callApi('PATCH', `/inspections/${id}`, {
    user: coordinator,
    body: { status: 'assigned', engineerName: 'Khalid Al Harbi' },
  });

  await expectCurrentStep(page, 'Engineer assigned');
  await expect(cancelButton).toBeHidden();
  await expect(callApi('POST', `/inspections/${id}/cancel`, { user: requester })).rejects.toThrow(
    'returned 409',
  );
});

test('a request goes from its submission to an opened report', async ({ openApp }) => {
  const listing = await createListing(await createUser());
  const deskPage = await openApp({ user: await createCoordinator(), path: '/desk' });
  const page = await openApp({ user: await createUser(), path: `/listings/${listing.id}` });

  await clickButton(page, 'Request inspection');
  await page.getByRole('radio', { name: 'Evening' }).click();
  await page.getByRole('textbox', { name: 'Notes' }).fill('Please check the roof');
  await clickButton(page, 'Submit request');

  await deskPage.getByRole('link', { name: 'Villa for sale' }).click();
  await expect(deskPage.getByText('Please check the roof')).toBeVisible();
  await clickButton(deskPage, 'Time: 4:00 PM');
  await deskPage.getByRole('dialog').getByLabel('Time').fill('17:30');
  await clickButton(deskPage, 'Done');
  await clickButton(deskPage, 'Confirm appointment');
  await deskPage.getByRole('textbox', { name: 'Engineer name' }).fill('Khalid Al Harbi');
  await clickButton(deskPage, 'Assign engineer');
  await expect(page.getByText('Khalid Al Harbi')).toBeVisible();
  await expect(page.getByText(/day \d+ \w+, 5:30 PM$/).first()).toBeVisible();

  await clickButton(deskPage, 'Mark as inspected');
  await clickButton(deskPage, 'Yes, it has');
  const fileChooser = deskPage.waitForEvent('filechooser');
  await clickButton(deskPage, 'Choose PDF');
  await (await fileChooser).setFiles(REPORT_PATH);
  await clickButton(deskPage, 'Send report');

  const reportRequest = page
    .context()
    .waitForEvent('request', (request) => request.url().includes('/report.pdf'));
  await clickButton(page, 'Open report');
  const reportResponse = await page.request.get((await reportRequest).url());
  expect(await reportResponse.body()).toEqual(await readFile(REPORT_PATH));
});

test("the requester's cancellation reaches the Desk", async ({ openApp }) => {
  const { id, requester, coordinator } = await createConfirmedInspection();
  const deskPage = await openApp({ user: coordinator, path: `/desk/${id}` });
  await expectCurrentStep(deskPage, 'Confirmed');
  const page = await openApp({ user: requester, path: `/inspections/${id}` });

  await clickButton(page, 'Cancel request');
  await clickButton(page, 'Yes, cancel it');

  await expect(deskPage.getByText('Cancelled by the requester.')).toBeVisible();
});
