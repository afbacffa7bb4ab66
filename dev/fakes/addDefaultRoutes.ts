import {
  buildChangeOrder,
  buildChangeOrderList,
  buildMeasurementLink,
  buildPage,
  buildUser,
} from '@dev/testing/builders';
import { buildDocument } from '@dev/testing/documentBuilders';

import type { FakeServer } from './FakeServer';
import { createErrorResponse } from './routes';

function addAccountRoutes(server: FakeServer): void {
  server.setRoute('POST /auth/sign-up', ({ body: { email, displayName } }) => {
    const user = buildUser({ email, displayName });
    server.users.push(user);
    return server.issueTokens(user);
  });
  server.setRoute('POST /auth/sign-in', ({ body }) => {
    const user = server.users.find(({ email }) => email === body.email);
    if (!user) return createErrorResponse({ status: 401, code: 'invalid_credentials' });
    return server.issueTokens(user);
  });
  server.setRoute('POST /auth/refresh', ({ body }) => {
    const user = server.refreshTokens.get(body.refreshToken);
    if (!user) return createErrorResponse({ status: 401, code: 'token_not_valid' });
    return { accessToken: server.issueAccessToken(user) };
  });
  server.setRoute('POST /auth/sign-out', () => {});
  server.setRoute('GET /me', ({ user }) => user);
  server.setRoute('PATCH /me', ({ user, body }) => Object.assign(user, body));
  server.setRoute('PUT /me/device-token', () => {});
}

function addProjectRoutes(server: FakeServer): void {
  server.setRoute('GET /projects', ({ user }) =>
    server.projects
      .filter((project) => project.findMember(user.id))
      .map((project) => project.serializeFor(user.id)),
  );
  server.setRoute('GET /projects/{projectId}', ({ project, user }) =>
    project.serializeFor(user.id),
  );
  server.setRoute('GET /projects/{projectId}/members', ({ project }) => project.members);
  server.setRoute('PATCH /projects/{projectId}/membership', ({ project, user, body }) => {
    if (body.lastReadSequence) project.setReadMarker(user.id, body.lastReadSequence);
    if (body.muted !== undefined) project.updateFields({ muted: body.muted });
    return project.serializeFor(user.id);
  });
  server.setRoute('GET /projects/{projectId}/messages', ({ project, query }) =>
    project.getPage(query),
  );
  server.setRoute('GET /projects/{projectId}/messages/changes', ({ project, query }) =>
    project.getChanges(Number(query.get('sinceRevision'))),
  );
}

function addPostRoutes(server: FakeServer): void {
  server.setRoute('POST /projects/{projectId}/messages', ({ project, user, body }) =>
    project.appendMessage({
      senderId: user.id,
      clientTempId: body.clientTempId,
      body: body.body ?? '',
    }),
  );
  server.setRoute('POST /projects/{projectId}/documents', ({ project, user, body }) =>
    project.appendMessage({
      senderId: user.id,
      clientTempId: body.clientTempId,
      type: body.kind === 'plan' ? 'planUpdate' : body.kind,
      document: buildDocument({ projectId: project.id, kind: body.kind, fileName: body.fileName }),
    }),
  );
  server.setRoute('POST /projects/{projectId}/change-orders', ({ project, user, body }) =>
    project.appendMessage({
      senderId: user.id,
      clientTempId: body.clientTempId,
      type: 'changeOrder',
      changeOrder: buildChangeOrder({ title: body.title, amount: body.amount }),
    }),
  );
  server.setRoute('POST /projects/{projectId}/measurement-links', ({ project, user, body }) =>
    project.appendMessage({
      senderId: user.id,
      clientTempId: body.clientTempId,
      type: 'measurement',
      measurementLink: buildMeasurementLink(),
    }),
  );
}

function addEmptyFixtures(server: FakeServer): void {
  server.setRoute('GET /projects/{projectId}/documents', () => buildPage([]));
  server.setRoute('GET /projects/{projectId}/change-orders', () => buildChangeOrderList());
  server.setRoute('GET /projects/{projectId}/invites', () => []);
  server.setRoute('GET /messages/search', () => buildPage([]));
  server.setRoute('GET /measurement/connection', () => ({
    isConfigured: true,
    isConnected: false,
    connectedAt: null,
  }));
  server.setRoute('GET /documents/{documentId}/content', () => '');
  server.setRoute('GET /documents/{documentId}/thumbnail', () => '');
  server.setRoute('GET /documents/{documentId}/pages/{pageNumber}', () => '');
}

export function addDefaultRoutes(server: FakeServer): void {
  addAccountRoutes(server);
  addProjectRoutes(server);
  addPostRoutes(server);
  addEmptyFixtures(server);
}
