import type { AuthResult, Member, Project, ServerEvent, User } from '@/api/types';
import { Emitter } from '@/lib/Emitter';
import { createId } from '@dev/testing/builders';

import { addDefaultRoutes } from './addDefaultRoutes';
import { FakeProject } from './FakeProject';
import {
  createErrorResponse,
  type FakeRequest,
  matchRoute,
  type Route,
  type RouteBody,
  type RouteResult,
} from './routes';

const PUBLIC_ROUTE_PATTERN = /\/auth\/(?!sign-out)|\/invites\/preview/;

interface RouteContext<Body> {
  body: Body;
  query: URLSearchParams;
  /** Set on routes that need an access token. */
  user: User;
  /** Set on routes with a `projectId`. */
  project: FakeProject;
}

type Handler = (context: Partial<RouteContext<unknown>>) => unknown;

/** The API in memory. It has no role, numbering or validation rule: a test sets each refusal. */
export class FakeServer {
  readonly users: User[] = [];
  readonly projects: FakeProject[] = [];
  readonly accessTokens = new Map<string, User>();
  readonly refreshTokens = new Map<string, User>();
  readonly eventSent = new Emitter<{ userId: string; event: ServerEvent }>();

  private readonly handlers = new Map<Route, Handler>();

  constructor() {
    addDefaultRoutes(this);
  }

  setRoute<R extends Route>(
    route: R,
    handler: (context: RouteContext<RouteBody<R>>) => RouteResult<R> | Response,
  ): void {
    this.handlers.set(route, handler as Handler);
  }

  addProject(fields: Partial<Project>, members: Member[]): FakeProject {
    const project = new FakeProject(fields, members, (userId, event) =>
      this.eventSent.emit({ userId, event }),
    );
    this.projects.push(project);
    return project;
  }

  issueAccessToken(user: User): string {
    const accessToken = createId('access');
    this.accessTokens.set(accessToken, user);
    return accessToken;
  }

  issueTokens(user: User): AuthResult {
    const refreshToken = createId('refresh');
    this.refreshTokens.set(refreshToken, user);
    return { user: { ...user }, refreshToken, accessToken: this.issueAccessToken(user) };
  }

  handleRequest(request: FakeRequest): Response {
    for (const [route, handler] of this.handlers) {
      const params = matchRoute(route, request);
      if (!params) continue;

      const user = this.accessTokens.get(request.accessToken ?? '');
      if (!user && !PUBLIC_ROUTE_PATTERN.test(route)) {
        return createErrorResponse({ status: 401, code: 'token_not_valid' });
      }
      const project = this.projects.find(({ id }) => id === params.projectId);
      if (params.projectId && !project?.findMember(user?.id ?? null)) {
        return createErrorResponse({ status: 404, code: 'not_found' });
      }

      const result = handler({
        body: request.body,
        query: request.url.searchParams,
        user,
        project,
      });
      if (result instanceof Response) return result;
      return result === undefined ? new Response(null, { status: 204 }) : Response.json(result);
    }
    console.error(`FakeServer has no route for ${request.method} ${request.url.pathname}`);
    return createErrorResponse({ status: 501 });
  }
}
