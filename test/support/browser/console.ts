import { expect, type Page } from '@playwright/test';
import { createTestStaff } from '../../../dev/console/testStaff';
import type { TestServer } from '../testServer';

export async function signInToConsole(
  page: Page,
  server: TestServer,
  email: string,
) {
  await createTestStaff(server.context);
  await page.goto(`${server.url}/console`);
  await page.getByLabel('Work email').fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await expect(page.getByLabel('Code')).toBeVisible();
  await page.getByLabel('Code').fill(server.mail.getSignInCode(email));
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByText('No open cases')).toBeVisible();
}
