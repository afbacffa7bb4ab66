import { expect, type Locator, type Page } from '@playwright/test';

import { DEFAULT_PASSWORD } from './TestUser';

export interface Login {
  email: string;
  password: string;
}

const LONG_PRESS_MS = 700;

/** One user's app, with the steps that many tests share. Its locators skip covered screens. */
export class Phone {
  constructor(readonly page: Page) {}

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name: string | RegExp) {
    return this.page
      .getByLabel(name, { exact: true })
      .and(this.page.locator('input, textarea, select'))
      .filter({ visible: true });
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getMessage(text: string | RegExp) {
    return this.page
      .getByRole('listitem')
      .filter({ has: this.page.getByText(text, { exact: true }) });
  }

  getDeliveryState(messageText: string, state: 'Sending' | 'Sent' | 'Read') {
    return this.getMessage(messageText).getByRole('img', { name: `${state},` });
  }

  getProjectCard(name: string) {
    return this.page.getByRole('list', { name: 'Projects' }).getByRole('button', { name });
  }

  getInAppBrowser() {
    return this.page.getByTitle('In-app browser').contentFrame();
  }

  async pressButton(name: string | RegExp) {
    await this.getButton(name).click();
  }

  async selectTab(name: string) {
    await this.page.getByRole('tab', { name }).click();
  }

  async longPressElement(locator: Locator) {
    await locator.click({ delay: LONG_PRESS_MS });
  }

  async setNetwork(state: 'online' | 'offline') {
    await this.page.context().setOffline(state === 'offline');
  }

  async submitSignIn({ email, password }: Login) {
    await this.getField('E-mail').fill(email);
    await this.getField('Password').fill(password);
    await this.pressButton('Sign in');
  }

  async signIn(login: Login) {
    await this.pressButton('Sign in');
    await this.submitSignIn(login);
    await expect(this.page.getByRole('heading', { name: 'Projects', exact: true })).toBeVisible();
  }

  async submitSignUp(name: string, email: string) {
    await this.getField('Your name').fill(name);
    await this.getField('E-mail').fill(email);
    await this.getField('Password').fill(DEFAULT_PASSWORD);
    await this.pressButton('Create account');
  }

  async openChat(projectName: string) {
    await this.getProjectCard(projectName).click();
    await expect(this.getButton(/, project details$/)).toBeVisible();
  }

  async openDetails(tab: 'Members' | 'Documents' | 'Change orders') {
    await this.pressButton(/, project details$/);
    await this.selectTab(tab);
  }

  async sendText(text: string) {
    await this.getField('Message').fill(text);
    await this.pressButton('Send');
    await expect(this.getField('Message')).toHaveValue('');
  }

  async chooseAttachment(name: 'Camera' | 'Change order' | 'Plan update' | 'Measurement project') {
    await this.pressButton('Attach');
    await this.page.getByRole('menu').getByRole('button', { name }).click();
  }

  /** Presses the button that opens a picker, and picks `files` in it. */
  async pickFiles(buttonName: string, files: Parameters<Locator['setInputFiles']>[0]) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButton(buttonName);
    await (await fileChooser).setFiles(files);
  }

  /** Scrolls the chat up until `locator` is on screen. */
  async scrollUpTo(locator: Locator) {
    await this.page.getByRole('list', { name: 'Messages' }).hover();
    await expect(async () => {
      if (!(await locator.isVisible())) await this.page.mouse.wheel(0, -400);
      await locator.scrollIntoViewIfNeeded({ timeout: 150 });
    }).toPass({ intervals: [0] });
  }
}
