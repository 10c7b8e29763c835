import {
  getHoldButton,
  holdUntilSent,
  openEmergency,
} from '../support/browser/emergency';
import { expect, test } from '../support/browser/fixtures';
import { createLocation } from '../support/household';

test('check 9: Emergency is disabled for a location in Canada', async ({
  page,
  owner,
  openApp,
}) => {
  await createLocation(owner, { countryCode: 'CA' });
  await openApp({ user: owner });

  await openEmergency(page);

  await expect(getHoldButton(page)).toBeDisabled();
  await expect(
    page.getByText('Available in the United States only', { exact: true }),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Call emergency services' }),
  ).toBeEnabled();
});

test('check 10: holding Police creates a requested case, and Cancel cancels it', async ({
  page,
  owner,
  openApp,
}) => {
  const { id: locationId } = await createLocation(owner);
  const listCases = async () =>
    (await owner.call('listCases', { params: { locationId }, query: {} }))
      .items;
  await openApp({ user: owner });
  await openEmergency(page);

  await page.getByRole('radio', { name: 'Police' }).click();
  await holdUntilSent(page);

  await expect(page.getByText('Requested', { exact: true })).toBeVisible();
  expect(await listCases()).toMatchObject([
    { type: 'police', status: 'requested' },
  ]);

  await page.getByRole('button', { name: 'Cancel request' }).click();
  await page.getByRole('button', { name: 'Yes, cancel it' }).click();

  await expect(page.getByRole('heading', { name: 'Cancelled' })).toBeVisible();
  expect(await listCases()).toMatchObject([{ status: 'cancelled' }]);
});
