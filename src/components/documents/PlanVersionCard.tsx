import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useCurrentDocument } from '@/hooks/useCurrentDocument';
import { useIsAvailableOffline } from '@/hooks/useDocumentFiles';
import { useOpenDocument } from '@/hooks/useOpenDocument';
import { usePeople } from '@/hooks/usePeople';
import { formatDayAndTime } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import { isOutdated, type PlanVersion } from '@/store/plans';

import { describeDocumentSize } from './fileTypes';
import { PlanThumbnail } from './PlanThumbnail';

/** The large card at the top of a plan's history. */
export function PlanVersionCard({ document: listedDocument, note }: PlanVersion): ReactNode {
  const document = useCurrentDocument(listedDocument);
  const getPerson = usePeople(document.projectId);
  const isAvailableOffline = useIsAvailableOffline(document);
  const openDocument = useOpenDocument();
  return (
    <Card>
      <Pressable role="button" onPress={() => openDocument(document)} className="active:opacity-70">
        <PlanThumbnail document={document} />
        <View className="gap-1 border-t border-border p-3.5">
          <View className="flex-row items-center justify-between gap-2">
            <Text variant="title" className="shrink">{`Version ${document.version}`}</Text>
            {isOutdated(document) ? (
              <Pill label="Outdated" tone="warning" />
            ) : (
              <Pill label="Latest" tone="info" />
            )}
          </View>
          {note !== '' && <Text>{note}</Text>}
          <Text variant="secondary" color="textSecondary">
            {joinDetails(
              getPerson(document.uploaderId).name,
              formatDayAndTime(document.createdAt),
              describeDocumentSize(document),
            )}
          </Text>
          {isAvailableOffline && (
            <View className="flex-row items-center gap-1.5">
              <Icon name="cloud-done-outline" size={18} color="success" />
              <Text variant="secondary" color="success">
                Available offline
              </Text>
            </View>
          )}
        </View>
      </Pressable>
    </Card>
  );
}
