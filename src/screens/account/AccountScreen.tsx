import { type ReactNode, useState } from 'react';

import { NotificationSettings } from '@/components/account/NotificationSettings';
import { ProfileCard } from '@/components/account/ProfileCard';
import { SignOutDialog } from '@/components/account/SignOutDialog';
import { MeasurementAccountRow } from '@/components/measurements/MeasurementAccountRow';
import { ActionRow } from '@/components/ui/ActionRow';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { TabHeader } from '@/components/ui/TabHeader';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function AccountScreen(): ReactNode {
  const navigation = useAppNavigation();
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <Screen>
      <TabHeader title="Account" />
      <OfflineBanner text="Offline. Changes here need a connection." />
      <ScrollContent>
        <ProfileCard />
        <NotificationSettings />
        <RowGroup title="Measurement account">
          <MeasurementAccountRow />
        </RowGroup>
        <RowGroup>
          <ActionRow
            icon="log-out-outline"
            label="Sign out"
            onPress={() => setIsSigningOut(true)}
          />
          <ActionRow
            icon="trash-outline"
            label="Delete account"
            isDestructive
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>
      </ScrollContent>
      {isSigningOut && <SignOutDialog onClose={() => setIsSigningOut(false)} />}
    </Screen>
  );
}
