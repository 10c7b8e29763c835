import { expect, type Page } from '@playwright/test';
import type { TestServer } from '../testServer';

export async function signInWithCode(
  page: Page,
  { mail }: TestServer,
  email: string,
) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await expect(() => mail.getSignInCode(email)).toPass();
  await page
    .getByRole('textbox', { name: 'Code' })
    .fill(mail.getSignInCode(email));
}
