import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { MeasurementLink } from '@/api/types';
import { BlueprintGrid } from '@/components/art/BlueprintGrid';
import { Bubble, useCardWidth } from '@/components/messages/Bubble';
import { BubbleButton } from '@/components/messages/BubbleButton';
import { CardFooter } from '@/components/messages/CardFooter';
import { LinkedText } from '@/components/messages/LinkedText';
import { SenderName } from '@/components/messages/SenderName';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useProjectId } from '@/hooks/useProject';
import { formatFullDate } from '@/lib/dates';

import { MeasurementStatusPill } from './MeasurementStatusPill';

interface MeasurementCardProps {
  /** A queued share has only a name and a date. */
  measurement: Pick<MeasurementLink, 'name' | 'modifiedAt'> & Partial<MeasurementLink>;
  note: string;
}

export function MeasurementCard({ measurement, note }: MeasurementCardProps): ReactNode {
  const navigation = useAppNavigation();
  const projectId = useProjectId();
  const { name, modifiedAt, viewerUrl, isDeleted } = measurement;
  const openViewer =
    viewerUrl && !isDeleted
      ? () => navigation.navigate('MeasurementViewer', { projectId, name, viewerUrl })
      : undefined;

  return (
    <Bubble width={useCardWidth()}>
      <SenderName className="px-3 pb-1.5 pt-2" />
      <BubbleButton onPress={openViewer} className="flex-row items-center gap-3 p-3">
        <BlueprintGrid />
        <View className="size-touch items-center justify-center rounded-field bg-onPrimary">
          <Icon name="resize" color="blueprint" />
        </View>
        <View className="flex-1">
          <Text variant="caption" color="onPrimaryMuted">
            Measurement project
          </Text>
          <Text variant="heading" color="onPrimary">
            {name}
          </Text>
          <View className="min-h-6 flex-row flex-wrap items-center gap-x-1.5">
            <Text variant="caption" color="onPrimaryMuted">
              {`Modified ${formatFullDate(modifiedAt)}`}
            </Text>
            <MeasurementStatusPill {...measurement} />
          </View>
        </View>
      </BubbleButton>
      {note !== '' && <LinkedText text={note} className="px-3 py-2.5" />}
      <CardFooter label={isDeleted ? 'No longer available' : 'Open viewer'} onPress={openViewer} />
    </Bubble>
  );
}
