import type { ReactNode } from 'react';

import type { MeasurementLink } from '@/api/types';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatDateInSentence } from '@/lib/dates';

import { MeasurementStatusPill } from './MeasurementStatusPill';

interface MeasurementLinkRowProps {
  link: MeasurementLink;
  control: ReactNode;
}

/** A shared measurement project in the Documents tab. */
export function MeasurementLinkRow({ link, control }: MeasurementLinkRowProps): ReactNode {
  const navigation = useAppNavigation();
  const { projectId, name, viewerUrl, modifiedAt, isDeleted } = link;
  return (
    <ListRow
      leading={<IconTile icon="resize" tone={isDeleted ? 'neutral' : 'info'} />}
      title={name}
      titleAccessory={<MeasurementStatusPill {...link} />}
      subtitle={`Measurement · modified ${formatDateInSentence(modifiedAt)}`}
      control={control}
      onPress={
        isDeleted
          ? undefined
          : () => navigation.navigate('MeasurementViewer', { projectId, name, viewerUrl })
      }
    />
  );
}
