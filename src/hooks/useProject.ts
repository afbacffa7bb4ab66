import { createContext } from 'react';
import { useStore } from 'zustand';

import type { Project } from '@/api/types';

import { useRequiredContext } from './useRequiredContext';
import { useSession } from './useSession';

/** Provided around each of a project's screens, for as long as the project exists. */
export const ProjectIdContext = createContext<string | null>(null);

export function useProjectId(): string {
  return useRequiredContext(ProjectIdContext, 'ProjectIdContext');
}

/** Subscribes to a part of the screen's project, so that other changes cause no render. */
export function useProjectValue<Value>(selectValue: (project: Project) => Value): Value {
  const projectId = useProjectId();
  return useStore(useSession().stores.projects, (projects) => {
    const project = projects[projectId];
    if (!project) throw new Error(`project '${projectId}' is not in the projects store`);
    return selectValue(project);
  });
}

export function useProject(): Project {
  return useProjectValue((project) => project);
}
