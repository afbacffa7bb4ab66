/* eslint-disable @typescript-eslint/explicit-function-return-type -- TanStack Query carries the data type in the inferred options. */
import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { type ApiClient, readData } from './client';
import type { DocumentListItem, DocumentListType } from './types';

export const PROJECT_QUERY_ROOT = 'projects';
export const SEARCH_QUERY_KEY = ['search'];
export const MEASUREMENT_QUERY_KEY = ['measurement'];

export type ProjectTopic = 'members' | 'invites' | 'documents' | 'changeOrders';

/** The key prefix of every query about `topic` in one project. */
export function getTopicKey(projectId: string, topic: ProjectTopic) {
  return [PROJECT_QUERY_ROOT, projectId, topic];
}

export function getProjectParams(projectId: string) {
  return { params: { path: { projectId } } };
}

/** Marks a project query as stored on the device, for reading offline. */
export const PERSISTED_QUERY_OPTIONS = {
  meta: { isPersisted: true },
  gcTime: Infinity,
  // Events invalidate these queries, so moving between a project's screens need not refetch them.
  staleTime: 10_000,
};

const CURSOR_PAGING = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor,
};

/** The results of every loaded page; undefined until the first page has loaded. */
export function flattenPages<Result>(data: { pages: { results: Result[] }[] } | undefined) {
  return data?.pages.flatMap((page) => page.results);
}

export function buildMembersQuery(api: ApiClient, projectId: string) {
  return queryOptions({
    queryKey: getTopicKey(projectId, 'members'),
    queryFn: () =>
      readData(api.GET('/api/v1/projects/{projectId}/members', getProjectParams(projectId))),
    ...PERSISTED_QUERY_OPTIONS,
  });
}

export function buildInvitesQuery(api: ApiClient, projectId: string) {
  return queryOptions({
    queryKey: getTopicKey(projectId, 'invites'),
    queryFn: () =>
      readData(api.GET('/api/v1/projects/{projectId}/invites', getProjectParams(projectId))),
  });
}

export function buildChangeOrdersQuery(api: ApiClient, projectId: string) {
  return queryOptions({
    queryKey: getTopicKey(projectId, 'changeOrders'),
    queryFn: () =>
      readData(api.GET('/api/v1/projects/{projectId}/change-orders', getProjectParams(projectId))),
    ...PERSISTED_QUERY_OPTIONS,
  });
}

export interface DocumentFilter {
  type?: DocumentListType;
  query?: string;
}

function fetchDocumentPage(
  api: ApiClient,
  projectId: string,
  query: DocumentFilter & { cursor?: string },
) {
  return readData(
    api.GET('/api/v1/projects/{projectId}/documents', { params: { path: { projectId }, query } }),
  );
}

export function buildDocumentsQuery(api: ApiClient, projectId: string, filter: DocumentFilter) {
  return infiniteQueryOptions({
    queryKey: [...getTopicKey(projectId, 'documents'), filter],
    queryFn: ({ pageParam }) => fetchDocumentPage(api, projectId, { ...filter, cursor: pageParam }),
    ...CURSOR_PAGING,
    ...(filter.query ? {} : PERSISTED_QUERY_OPTIONS),
  });
}

/** The latest version of every plan in the project. */
export function buildPlansQuery(api: ApiClient, projectId: string) {
  return queryOptions({
    queryKey: [...getTopicKey(projectId, 'documents'), 'plans'],
    queryFn: async () => {
      const plans: DocumentListItem[] = [];
      let cursor: string | undefined;
      do {
        const page = await fetchDocumentPage(api, projectId, { type: 'plan', cursor });
        plans.push(...page.results);
        cursor = page.nextCursor ?? undefined;
      } while (cursor);
      return plans;
    },
    ...PERSISTED_QUERY_OPTIONS,
  });
}

export function buildPlanVersionsQuery(api: ApiClient, projectId: string, documentId: string) {
  return queryOptions({
    queryKey: [...getTopicKey(projectId, 'documents'), 'versions', documentId],
    queryFn: () =>
      readData(
        api.GET('/api/v1/documents/{documentId}/versions', { params: { path: { documentId } } }),
      ),
  });
}

export function buildMessageSearchQuery(api: ApiClient, query: string) {
  return infiniteQueryOptions({
    queryKey: [...SEARCH_QUERY_KEY, query],
    queryFn: ({ pageParam: cursor }) =>
      readData(api.GET('/api/v1/messages/search', { params: { query: { query, cursor } } })),
    ...CURSOR_PAGING,
  });
}

export function buildMeasurementConnectionQuery(api: ApiClient) {
  return queryOptions({
    queryKey: [...MEASUREMENT_QUERY_KEY, 'connection'],
    queryFn: () => readData(api.GET('/api/v1/measurement/connection')),
  });
}

export function buildMeasurementProjectsQuery(api: ApiClient, projectId: string, query: string) {
  return infiniteQueryOptions({
    queryKey: [...MEASUREMENT_QUERY_KEY, 'projects', projectId, query],
    queryFn: ({ pageParam: cursor }) =>
      readData(
        api.GET('/api/v1/projects/{projectId}/measurement-projects', {
          params: { path: { projectId }, query: { query: query || undefined, cursor } },
        }),
      ),
    ...CURSOR_PAGING,
  });
}

export function buildDeletionPreviewQuery(api: ApiClient) {
  return queryOptions({
    queryKey: ['deletionPreview'],
    queryFn: () => readData(api.GET('/api/v1/me/deletion-preview')),
    // An irreversible decision must not rest on an earlier answer.
    gcTime: 0,
  });
}
