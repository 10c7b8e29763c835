import { expect, test } from '../support/browser/fixtures';
import { openSettings } from '../support/browser/settings';
import { signInWithCode } from '../support/browser/signIn';
import { createLocation } from '../support/household';

const GUEST_EMAIL = 'guest@example.com';

test('an invited person gets an e-mail, signs in and joins the location', async ({
  page,
  browser,
  server,
  owner,
  openApp,
}) => {
  await createLocation(owner);
  await openApp({ user: owner });
  await openSettings(page, 'Maple Street', 'Members', 'Invite someone');
  await page.getByLabel('Email').fill(' Guest@Example.com ');
  await page.getByRole('button', { name: 'Send invitation' }).click();
  await expect(page.getByText('Member · Not joined yet')).toBeVisible();
  await expect
    .poll(() => server.mail.mails)
    .toMatchObject([
      { to: GUEST_EMAIL, subject: expect.stringContaining('Maple Street') },
    ]);

  const guestPage = await browser.newPage();
  await openApp({ page: guestPage });
  await signInWithCode(guestPage, server, GUEST_EMAIL);
  await guestPage.getByRole('button', { name: 'Accept' }).click();

  await expect(
    guestPage.getByRole('button', { name: 'Location: Maple Street' }),
  ).toBeVisible();
  await expect(page.getByText(`Member · ${GUEST_EMAIL}`)).toBeVisible();
  await guestPage.close();
});
