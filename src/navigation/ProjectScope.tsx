import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { ProjectIdContext } from '@/hooks/useProject';
import { useSession } from '@/hooks/useSession';

import { getRouteProjectId } from './getRouteProjectId';

interface ProjectScopeProps {
  route: { params?: object };
  children: ReactNode;
}

/** Renders a project's screen only while the project exists, so that `useProject` always has one. */
export function ProjectScope({ route, children }: ProjectScopeProps): ReactNode {
  const routeProjectId = getRouteProjectId(route) ?? '';
  const projectId = useStore(
    useSession().stores.projects,
    (projects) => projects[routeProjectId]?.id,
  );
  return projectId ? <ProjectIdContext value={projectId}>{children}</ProjectIdContext> : null;
}
