import type { paths } from '@/api/schema';
import type { ErrorCode, ErrorResponse } from '@/api/types';

const API_PREFIX = '/api/v1';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type WithoutPrefix<Path> = Path extends `${typeof API_PREFIX}${infer Suffix}` ? Suffix : never;
type Content<Part> = Part extends { content: infer Bodies } ? Bodies[keyof Bodies] : void;

type Endpoint = {
  [Path in keyof paths]: {
    [M in Method]: paths[Path][M] extends { responses: infer Responses; requestBody?: infer Body }
      ? {
          route: `${Uppercase<M>} ${WithoutPrefix<Path>}`;
          body: Content<NonNullable<Body>>;
          result: Content<Responses[keyof Responses & (200 | 201 | 202 | 204)]>;
        }
      : never;
  }[Method];
}[keyof paths];

/** A method and a path of the schema, such as `GET /projects/{projectId}`. */
export type Route = Endpoint['route'];
export type RouteBody<R extends Route> = Extract<Endpoint, { route: R }>['body'];
export type RouteResult<R extends Route> = Extract<Endpoint, { route: R }>['result'];

export interface FakeRequest {
  method: string;
  url: URL;
  accessToken: string | undefined;
  body: unknown;
}

/** Returns the path parameters of `request`, or null when it is for another route. */
export function matchRoute(route: Route, request: FakeRequest): Record<string, string> | null {
  const pattern = route.replace(' ', ` ${API_PREFIX}`).replace(/\{(\w+)\}/g, '(?<$1>[^/]+)');
  const match = `${request.method} ${request.url.pathname}`.match(`^${pattern}$`);
  return match && { ...match.groups };
}

export interface Failure {
  status: number;
  code?: ErrorCode;
  /** The field that the error is about. */
  attr?: string;
  headers?: Record<string, string>;
}

export function createErrorResponse({ status, code = 'error', attr, headers }: Failure): Response {
  const body: ErrorResponse = {
    type: status < 500 ? 'client_error' : 'server_error',
    errors: [{ code, detail: code, attr: attr ?? null }],
  };
  return Response.json(body, { status, headers });
}
