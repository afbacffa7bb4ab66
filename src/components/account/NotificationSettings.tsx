import type { ReactNode } from 'react';

import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useCurrentUser, useSession } from '@/hooks/useSession';

const TOGGLES = [
  { field: 'notifyMessages', label: 'Messages', icon: 'chatbubble-outline' },
  { field: 'notifyChangeOrders', label: 'Change orders', icon: 'receipt-outline' },
  { field: 'notifyPlanUpdates', label: 'Plan updates', icon: 'layers-outline' },
] as const;

export function NotificationSettings(): ReactNode {
  const { api, stores } = useSession();
  const user = useCurrentUser();
  return (
    <RowGroup title="Notifications">
      {TOGGLES.map(({ field, label, icon }) => (
        <SwitchRow
          key={field}
          icon={icon}
          label={label}
          isOn={user[field]}
          onSave={async (isOn) => {
            await api.PATCH('/api/v1/me', { body: { [field]: isOn } });
            stores.user.setState({ [field]: isOn });
          }}
        />
      ))}
    </RowGroup>
  );
}
