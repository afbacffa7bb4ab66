import type { ReactNode } from 'react';

import { FillImage } from '@/components/ui/FillImage';
import { InitialsTile } from '@/components/ui/InitialsTile';
import { useCachedFile } from '@/hooks/useCachedFile';
import { useSession } from '@/hooks/useSession';
import { getAvatarFile } from '@/sync/files/filePaths';

interface AvatarProps {
  id: string;
  name: string;
  avatarUrl: string | null;
  size: number;
}

export function Avatar({ id, name, avatarUrl, size }: AvatarProps): ReactNode {
  const { userId } = useSession();
  const { uri } = useCachedFile(avatarUrl ? getAvatarFile(userId, avatarUrl) : undefined);
  return (
    <InitialsTile id={id} name={name} size={size} shape="circle">
      {uri && <FillImage uri={uri} />}
    </InitialsTile>
  );
}
