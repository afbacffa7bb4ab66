import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { buildMeasurementConnectionQuery, MEASUREMENT_QUERY_KEY } from '@/api/queries';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { TextButton } from '@/components/ui/TextButton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSession } from '@/hooks/useSession';
import { formatFullDate } from '@/lib/dates';

interface StatusRowProps {
  title: string;
  subtitle: string;
  action?: { label: string; onPress: () => void };
}

function StatusRow({ action, ...texts }: StatusRowProps): ReactNode {
  return (
    <ListRow
      leading={<IconTile icon="resize" tone="info" size={40} />}
      {...texts}
      control={
        action && (
          <View className="pl-2 pr-3.5">
            <TextButton variant="label" {...action} />
          </View>
        )
      }
    />
  );
}

export function MeasurementAccountRow(): ReactNode {
  const navigation = useAppNavigation();
  const { api, queryClient } = useSession();
  const { data: connection, isError, refetch } = useQuery(buildMeasurementConnectionQuery(api));
  const [isConfirming, setIsConfirming] = useState(false);

  async function disconnectAccount(): Promise<void> {
    await api.DELETE('/api/v1/measurement/connection');
    await queryClient.resetQueries({ queryKey: MEASUREMENT_QUERY_KEY });
  }

  if (!connection) {
    return isError ? (
      <StatusRow
        title="Can't check right now"
        subtitle="This needs a connection"
        action={{ label: 'Retry', onPress: refetch }}
      />
    ) : (
      <StatusRow title="Checking…" subtitle="One moment" />
    );
  }
  if (!connection.isConfigured) {
    return <StatusRow title="Not set up" subtitle="This server has no measurement provider" />;
  }
  if (!connection.connectedAt) {
    return (
      <StatusRow
        title="Not connected"
        subtitle="Share measurements in chat"
        action={{ label: 'Connect', onPress: () => navigation.navigate('MeasurementSignIn') }}
      />
    );
  }
  return (
    <>
      <StatusRow
        title="Connected"
        subtitle={`Since ${formatFullDate(connection.connectedAt)}`}
        action={{ label: 'Disconnect', onPress: () => setIsConfirming(true) }}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Disconnect this account?"
          message="Projects you already shared stay in the chat, but stop updating."
          confirmLabel="Disconnect account"
          onConfirm={disconnectAccount}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
