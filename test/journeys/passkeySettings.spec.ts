import { expect, test } from '../support/browser/fixtures';
import { addVirtualAuthenticator } from '../support/browser/passkeys';
import { openSettings } from '../support/browser/settings';
import { createLocation } from '../support/household';

test('a passkey added in Settings signs the user in without a code', async ({
  page,
  owner,
  openApp,
}) => {
  await createLocation(owner);
  await addVirtualAuthenticator(page);
  await openApp({ user: owner });
  await openSettings(page, 'Passkeys', 'Add a passkey');
  await expect(
    page.getByRole('button', { name: 'Delete the passkey' }),
  ).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await openSettings(page, 'Sign out');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();

  await page.getByRole('button', { name: 'Use a passkey' }).click();

  await expect(
    page.getByRole('button', { name: 'Location: Maple Street' }),
  ).toBeVisible();
});
