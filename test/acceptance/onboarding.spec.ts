import { expect, test } from '../support/browser/fixtures';
import { signInWithCode } from '../support/browser/signIn';

test('check 1: a new account adds a location, then sees an Add device prompt', async ({
  page,
  server,
  openApp,
}) => {
  await openApp();
  await signInWithCode(page, server, 'new@example.com');
  await expect(
    page.getByRole('heading', { name: 'Add location' }),
  ).toBeVisible();

  await page.getByRole('textbox', { name: 'Name' }).fill('Maple Street');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(
    page.getByRole('button', { name: 'Location: Maple Street' }),
  ).toBeVisible();
  await expect(page.getByText('No devices yet')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Add device' }),
  ).toBeInViewport();
});
