import { FlashList } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { buildChangeOrdersQuery } from '@/api/queries';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Text } from '@/components/ui/Text';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePermissions } from '@/hooks/usePermissions';
import { useProjectId } from '@/hooks/useProject';
import { useSession } from '@/hooks/useSession';
import { formatSignedAmount } from '@/lib/money';
import type { ColorToken } from '@/theme/tokens';

import { ChangeOrderRow } from './ChangeOrderRow';

interface TotalProps {
  label: string;
  amount: string;
  color: ColorToken;
}

function Total({ label, amount, color }: TotalProps): ReactNode {
  return (
    <View
      accessible
      role="summary"
      aria-label={`${label} total ${amount}`}
      className="min-w-[49%] grow bg-surface px-4 py-3.5"
    >
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <Text variant="title" color={color}>
        {amount}
      </Text>
    </View>
  );
}

export function ChangeOrdersTab(): ReactNode {
  const navigation = useAppNavigation();
  const projectId = useProjectId();
  const { canPostAsTeam } = usePermissions();
  const { bottom } = useSafeAreaInsets();
  const query = useQuery(buildChangeOrdersQuery(useSession().api, projectId));
  if (!query.data) return <QueryFallback query={query} errorTitle="Can't load change orders" />;

  const { results, approvedTotal, pendingTotal, currency } = query.data;
  const newOrderButton = canPostAsTeam && (
    <Button
      label="New change order"
      icon="add"
      variant="tonal"
      onPress={() => navigation.navigate('ChangeOrderForm', { projectId })}
    />
  );
  // A project has a currency from its first change order on.
  if (!currency) {
    return (
      <EmptyState
        icon="receipt"
        tone="warning"
        title="No change orders yet"
        message="Extra costs and credits are recorded here, with the client's answer."
      >
        {newOrderButton}
      </EmptyState>
    );
  }
  return (
    <FlashList
      data={results}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ChangeOrderRow changeOrder={item} />}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ padding: 16, paddingBottom: bottom + 16 }}
      ListHeaderComponent={
        <View className="flex-row flex-wrap gap-px overflow-hidden rounded-card border border-border bg-border">
          <Total
            label="Approved"
            amount={formatSignedAmount(approvedTotal, currency)}
            color="success"
          />
          <Total
            label="Pending"
            amount={formatSignedAmount(pendingTotal, currency)}
            color="warning"
          />
        </View>
      }
      ListFooterComponent={<View className="pt-3">{newOrderButton}</View>}
    />
  );
}
