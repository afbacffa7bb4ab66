import type { ReactNode } from 'react';

import { readData } from '@/api/client';
import { getProjectParams } from '@/api/queries';
import { ProjectForm } from '@/components/projects/ProjectForm';
import { useProject } from '@/hooks/useProject';
import { useSession } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/routes';

export function EditProjectScreen({ navigation }: ScreenProps<'EditProject'>): ReactNode {
  const { api, sync } = useSession();
  const { id: projectId, name, siteAddress, description } = useProject();
  return (
    <ProjectForm
      title="Edit project"
      submitLabel="Save"
      defaultValues={{ name, siteAddress, description }}
      onSubmit={async (body) => {
        const request = api.PATCH('/api/v1/projects/{projectId}', {
          ...getProjectParams(projectId),
          body,
        });
        sync.projects.saveProject(await readData(request));
        if (navigation.isFocused()) {
          navigation.popTo('ProjectDetails', { projectId }, { merge: true });
        }
      }}
    />
  );
}
