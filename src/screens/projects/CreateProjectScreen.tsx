import { type ReactNode, useState } from 'react';

import { readData } from '@/api/client';
import { ProjectForm } from '@/components/projects/ProjectForm';
import { useSession } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/routes';

export function CreateProjectScreen({ navigation }: ScreenProps<'CreateProject'>): ReactNode {
  const { api, services, sync } = useSession();
  // One id for the life of the form, so that a retry after a lost response creates no duplicate.
  const [clientTempId] = useState(() => services.createUuid());
  return (
    <ProjectForm
      title="New project"
      submitLabel="Create project"
      defaultValues={{ name: '', siteAddress: '', description: '' }}
      onSubmit={async (values) => {
        const project = await readData(
          api.POST('/api/v1/projects', { body: { ...values, clientTempId } }),
        );
        sync.projects.saveProject(project);
        if (!navigation.isFocused()) return;
        navigation.replace('Chat', { projectId: project.id });
        navigation.navigate('Invite', { projectId: project.id });
      }}
    />
  );
}
