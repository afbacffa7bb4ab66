import { expect } from '@playwright/test';

import credentials from '@dev/fake_measurement_provider/credentials.json';

import { MEASUREMENT_URL } from './environment';
import type { Phone } from './Phone';

/** Calls one of the stand-in's control routes, such as `POST revoke-tokens`. */
export async function controlProvider(method: string, route: string, body: object = {}) {
  const response = await fetch(`${MEASUREMENT_URL}/control/${route}`, {
    method,
    body: JSON.stringify(body),
  });
  expect(response.ok).toBe(true);
}

/** Signs in on the stand-in's page, which the in-app browser must be showing. */
export async function signInAtProvider(phone: Phone, email = credentials.singleProjectEmail) {
  const providerPage = phone.getInAppBrowser();
  await providerPage.getByLabel('E-mail').fill(email);
  await providerPage.getByLabel('Password').fill(credentials.password);
  await providerPage.getByRole('button', { name: 'Allow' }).click();
}

/** From a chat, connects a measurement account and ends on the picker's list. */
export async function connectFromPicker(phone: Phone, email?: string) {
  await phone.chooseAttachment('Measurement project');
  await phone.pressButton('Connect account');
  await signInAtProvider(phone, email);
  await expect(phone.page.getByRole('radio').first()).toBeVisible();
}
