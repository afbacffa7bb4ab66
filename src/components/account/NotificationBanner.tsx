import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMessagePreview } from '@/components/messages/useMessagePreview';
import { IconButton } from '@/components/ui/IconButton';
import { InitialsTile } from '@/components/ui/InitialsTile';
import { ListRow } from '@/components/ui/ListRow';
import { useEntry } from '@/hooks/useEntry';
import { useSession } from '@/hooks/useSession';
import type { AppNotification } from '@/sync/NotificationFeed';
import { SHADOWS } from '@/theme/tokens';

// Long enough to read two lines and take off a glove.
const BANNER_DURATION_MS = 5_000;

interface BannerCardProps {
  notification: AppNotification;
  onOpen: () => void;
  onDismiss: () => void;
}

function BannerCard({ notification, onOpen, onDismiss }: BannerCardProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const project = useEntry(useSession().stores.projects, notification.projectId);
  const describeMessage = useMessagePreview(notification.projectId);
  if (!project) return null;

  const { title, body } =
    notification.source === 'push'
      ? notification
      : { title: project.name, body: describeMessage(notification.message) };
  return (
    <Animated.View
      entering={FadeInUp}
      style={{ position: 'absolute', top: top + 4, left: 12, right: 12 }}
    >
      <View
        role="status"
        aria-label="New message"
        aria-live="polite"
        className="overflow-hidden rounded-bubble border border-inputBorder bg-surfaceRaised"
        style={{ boxShadow: SHADOWS.floating }}
      >
        <ListRow
          leading={<InitialsTile id={project.id} name={project.name} size={40} shape="square" />}
          title={title}
          subtitle={body}
          onPress={onOpen}
          control={<IconButton icon="close" label="Dismiss" variant="muted" onPress={onDismiss} />}
        />
      </View>
    </Animated.View>
  );
}

interface NotificationBannerProps {
  /** The project on screen, whose messages need no banner. */
  openProjectId: string | undefined;
  onOpenChat: (projectId: string) => void;
}

/** Shows the latest push or live message of another project for a few seconds. */
export function NotificationBanner({
  openProjectId,
  onOpenChat,
}: NotificationBannerProps): ReactNode {
  const { sync } = useSession();
  const [notification, setNotification] = useState<AppNotification | null>(null);

  useEffect(
    () =>
      sync.notifications.notificationReceived.subscribe((received) => {
        if (received.projectId !== openProjectId) setNotification(received);
      }),
    [sync, openProjectId],
  );

  useEffect(() => {
    if (!notification) return;
    const timer = setTimeout(() => setNotification(null), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notification]);

  if (!notification || notification.projectId === openProjectId) return null;
  return (
    <BannerCard
      notification={notification}
      onDismiss={() => setNotification(null)}
      onOpen={() => {
        setNotification(null);
        onOpenChat(notification.projectId);
      }}
    />
  );
}
