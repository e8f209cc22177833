import { expect } from '@playwright/test';
import { codeIn } from '../../server/testing/sign-in.js';

/** Goes from Welcome through the server's own forms, with the code that the fake mailer was given. */
export async function signInByEmail(page, server, email) {
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByLabel('Code')).toBeVisible();
  await page.getByLabel('Code').fill(codeIn(server.mail.at(-1)));
  await page.getByRole('button', { name: 'Continue' }).click();
}
