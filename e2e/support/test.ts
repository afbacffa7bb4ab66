import path from 'node:path';

import { test as baseTest, type BrowserContext, expect } from '@playwright/test';

import type { Project } from '@/api/types';

import { type Login, Phone } from './Phone';
import { TestUser } from './TestUser';

export const PROJECT_NAME = 'Smith Kitchen Floor';

/** A project with one person in each role, and nothing unread. */
export interface Job {
  project: Project;
  owner: TestUser;
  member: TestUser;
  client: TestUser;
}

interface Fixtures {
  job: Job;
  /** Starts a fresh install, signed in as `login` if given. An uncaught error fails the test. */
  openApp: (login?: Login) => Promise<Phone>;
  /** Opens the chat of the `job` fixture's project. */
  openJobChat: (login: Login) => Promise<Phone>;
}

export const test = baseTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  job: async ({}, provide) => {
    const [owner, member, client] = await Promise.all([
      TestUser.signUp('Alex Carter'),
      TestUser.signUp('Marco Ruiz'),
      TestUser.signUp('Dana Smith'),
    ]);
    const project = await owner.createProject(PROJECT_NAME, {
      siteAddress: '418 Maple Ave, Portland',
    });
    await owner.addMember(project, member, 'member');
    await owner.addMember(project, client, 'client');
    await Promise.all([owner, member, client].map((user) => user.markAllRead(project)));
    await provide({ project, owner, member, client });
  },

  openApp: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];
    await provide(async (login) => {
      const context = await browser.newContext();
      contexts.push(context);
      const phone = new Phone(await context.newPage());
      phone.page.on('pageerror', (error) => pageErrors.push(error));
      await phone.page.goto('/');
      if (login) await phone.signIn(login);
      return phone;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },

  openJobChat: async ({ openApp }, provide) => {
    await provide(async (login) => {
      const phone = await openApp(login);
      await phone.openChat(PROJECT_NAME);
      return phone;
    });
  },
});

export function getFixturePath(fileName: string): string {
  return path.join(__dirname, '../fixtures', fileName);
}
