import path from 'node:path';

import logins from '@dev/demo/logins.json';
import { ROOT_DIRECTORY } from '@dev/scripts/paths';

import type { Login, Phone } from '../support/Phone';

const DEVICES = [
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
] as const;
// Sheets, lists and images finish moving within this time. Nothing signals when they have.
const SETTLE_MS = 600;
const REPAINT_MS = 150;

/** Call it before opening a screen whose scroll position a later change of insets would shift. */
export async function emulateDevice(
  { page }: Phone,
  { viewport, insets }: (typeof DEVICES)[number] = DEVICES[0],
) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(viewport);
  await page.waitForTimeout(SETTLE_MS);
}

/** Saves the current screen in both sizes and both schemes, as screenshots/390-light/`name`.png. */
export async function captureScreen(phone: Phone, name: string) {
  const { page } = phone;
  // The browser keeps a hover tint on the last button, which a phone does not.
  await page.mouse.move(0, 0);
  for (const device of DEVICES) {
    await emulateDevice(phone, device);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(REPAINT_MS);
      const directoryName = `${device.viewport.width}-${colorScheme}`;
      await page.screenshot({
        animations: 'disabled',
        path: path.join(ROOT_DIRECTORY, 'screenshots', directoryName, `${name}.png`),
      });
    }
  }
  await emulateDevice(phone);
}

export function getDemoLogin(name: keyof typeof logins.users): Login {
  return { email: logins.users[name].email, password: logins.password };
}
