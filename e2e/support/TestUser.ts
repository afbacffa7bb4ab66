import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import path from 'node:path';

import { createApiClient, readData } from '@/api/client';
import { getProjectParams } from '@/api/queries';
import { TokenManager } from '@/api/TokenManager';
import { readResponseJson } from '@/api/transport';
import type { AuthResult, DocumentKind, InviteRole, Message, Project } from '@/api/types';
import { buildFormData } from '@dev/production/uploads';

import { API_URL } from './environment';

export const DEFAULT_PASSWORD = 'level-and-plumb';
const services = { apiUrl: API_URL, fetch };
const publicApi = createApiClient(services);

export function buildUniqueEmail(): string {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

/** An account that acts through the API, to set up what a test does not do on screen. */
export class TestUser {
  readonly api;
  readonly id;
  readonly email;
  readonly password = DEFAULT_PASSWORD;

  private constructor(private readonly authResult: AuthResult) {
    const { user, accessToken, refreshToken } = authResult;
    const tokenManager = new TokenManager({
      publicApi,
      accessToken,
      readRefreshToken: async () => refreshToken,
    });
    this.api = createApiClient(services, { tokenManager, signal: new AbortController().signal });
    this.id = user.id;
    this.email = user.email;
  }

  static async signUp(displayName: string, { companyName = '', email = buildUniqueEmail() } = {}) {
    const body = { displayName, companyName, email, password: DEFAULT_PASSWORD };
    return new TestUser(await readData(publicApi.POST('/api/v1/auth/sign-up', { body })));
  }

  createProject(name: string, details: { siteAddress?: string; description?: string } = {}) {
    return readData(
      this.api.POST('/api/v1/projects', { body: { name, ...details, clientTempId: randomUUID() } }),
    );
  }

  createInvite(project: Project, body: { role: InviteRole; email?: string }) {
    return readData(
      this.api.POST('/api/v1/projects/{projectId}/invites', {
        ...getProjectParams(project.id),
        body,
      }),
    );
  }

  async addMember(project: Project, user: TestUser, role: InviteRole) {
    const { code } = await this.createInvite(project, { role });
    await user.api.POST('/api/v1/invites/accept', { body: { code } });
  }

  postText(project: Project, body: string, replyToId?: string) {
    return readData(
      this.api.POST('/api/v1/projects/{projectId}/messages', {
        ...getProjectParams(project.id),
        body: { body, replyToId, clientTempId: randomUUID() },
      }),
    );
  }

  /** Posts "Note 1" to "Note `count`". */
  async postNotes(project: Project, count: number) {
    for (let number = 1; number <= count; number++) await this.postText(project, `Note ${number}`);
  }

  async postChangeOrder(
    project: Project,
    terms: { title: string; amount: string; description?: string },
  ) {
    const { changeOrder } = await readData(
      this.api.POST('/api/v1/projects/{projectId}/change-orders', {
        ...getProjectParams(project.id),
        body: { ...terms, currency: 'USD', clientTempId: randomUUID() },
      }),
    );
    return changeOrder!;
  }

  async postDocument(
    project: Project,
    filePath: string,
    fields: { kind: DocumentKind; planName?: string; body?: string; fileName?: string },
  ) {
    const textFields = { fileName: path.basename(filePath), ...fields, clientTempId: randomUUID() };
    const form = buildFormData(textFields, (await openAsBlob(filePath)) as Blob);
    const response = await this.fetchRoute(`/projects/${project.id}/documents`, {
      method: 'POST',
      body: form,
    });
    return (await readResponseJson(response)) as Message;
  }

  async getLatestMessages(project: Project) {
    const page = await readData(
      this.api.GET('/api/v1/projects/{projectId}/messages', getProjectParams(project.id)),
    );
    return page.messages;
  }

  async markAllRead(project: Project) {
    const lastReadSequence = (await this.getLatestMessages(project)).at(-1)?.sequence;
    await this.api.PATCH('/api/v1/projects/{projectId}/membership', {
      ...getProjectParams(project.id),
      body: { lastReadSequence },
    });
  }

  /** A raw request, for routes that are not JSON and for asserting on an error status. */
  fetchRoute(route: string, init?: RequestInit) {
    const headers = { Authorization: `Bearer ${this.authResult.accessToken}` };
    return fetch(`${API_URL}/api/v1${route}`, { ...init, headers });
  }
}
