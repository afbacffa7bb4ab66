import { randomUUID } from 'node:crypto';

import { type ApiClient, createApiClient, readData } from '@/api/client';
import { getProjectParams } from '@/api/queries';
import { TokenManager } from '@/api/TokenManager';
import type { AuthResult, InviteRole } from '@/api/types';
import type { ApiProcess } from '@dev/production/productionBackend';
import { waitUntil } from '@dev/production/waitUntil';
import { LOOPBACK_HOST } from '@dev/scripts/backend';

import type { Deployment } from './deployment';
import { HeadlessApp } from './HeadlessApp';
import { TcpProxy } from './TcpProxy';

/** The apps of one project's users, by role. */
type ProjectApps = Record<'owner' | InviteRole, HeadlessApp>;

async function signUp({ url }: ApiProcess): Promise<{ account: AuthResult; api: ApiClient }> {
  const services = { apiUrl: url, fetch };
  const publicApi = createApiClient(services);
  const body = {
    email: `${randomUUID()}@example.com`,
    password: 'level-plumb',
    displayName: 'Sam',
  };
  const account = await readData(publicApi.POST('/api/v1/auth/sign-up', { body }));
  const tokenManager = new TokenManager({
    publicApi,
    readRefreshToken: async () => account.refreshToken,
  });
  const { signal } = new AbortController();
  return { account, api: createApiClient(services, { tokenManager, signal }) };
}

async function startApp(
  { addresses }: ApiProcess,
  projectId: string,
  account: AuthResult,
): Promise<HeadlessApp> {
  const proxy = await TcpProxy.start({ host: LOOPBACK_HOST, port: addresses.apiPort });
  const app = new HeadlessApp(proxy, projectId, account);
  await app.signIn();
  await waitUntil('the app has synced', () => app.syncStatus.isSocketOpen && !!app.timeline);
  return app;
}

/** Creates a project with three new users. Only the team member uses the second API process. */
export async function startApps({ apiProcesses }: Deployment): Promise<ProjectApps> {
  const [firstProcess, secondProcess] = apiProcesses;
  const owner = await signUp(firstProcess);
  const { id: projectId } = await readData(
    owner.api.POST('/api/v1/projects', { body: { name: 'Kitchen', clientTempId: randomUUID() } }),
  );

  async function addUser(role: InviteRole): Promise<AuthResult> {
    const { account, api } = await signUp(firstProcess);
    const invite = { ...getProjectParams(projectId), body: { role } };
    const { code } = await readData(owner.api.POST('/api/v1/projects/{projectId}/invites', invite));
    await api.POST('/api/v1/invites/accept', { body: { code } });
    return account;
  }
  const [member, client] = await Promise.all([addUser('member'), addUser('client')]);

  return {
    owner: await startApp(firstProcess, projectId, owner.account),
    member: await startApp(secondProcess, projectId, member),
    client: await startApp(firstProcess, projectId, client),
  };
}
