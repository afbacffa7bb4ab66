/** The project that `route` belongs to, if it is one of a project's screens. */
export function getRouteProjectId(route: { params?: object } | undefined): string | undefined {
  const params: { projectId?: string } | undefined = route?.params;
  return params?.projectId;
}
