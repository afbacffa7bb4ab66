import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PendingInviteNotice } from '@/components/auth/PendingInviteNotice';
import { WelcomeHero } from '@/components/auth/WelcomeHero';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useAuthState } from '@/hooks/useSessionManager';
import type { ScreenProps } from '@/navigation/routes';

const LARGE_HEADLINE_MIN_WIDTH = 350;

function WelcomeMessage(): ReactNode {
  const { hasSessionExpired, pendingInvite } = useAuthState();
  if (pendingInvite) return <PendingInviteNotice />;
  if (hasSessionExpired) {
    return (
      <Notice tone="warning" icon="lock-closed">
        You were signed out. Sign in again, and any unsent messages will go out.
      </Notice>
    );
  }
  return (
    <Text color="textSecondary">
      Messages, plans and change orders for your crew and your clients.
    </Text>
  );
}

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isNarrow = useWindowDimensions().width < LARGE_HEADLINE_MIN_WIDTH;
  return (
    <Screen>
      {isFocused && <StatusBar style="light" />}
      <ScrollView bounces={false} contentContainerClassName="grow">
        <WelcomeHero />
        <View className="gap-2 px-6 pt-6" style={{ paddingBottom: bottom + 4 }}>
          <Text role="heading" variant={isNarrow ? 'title' : 'display'}>
            {'The whole job,\nin one conversation.'}
          </Text>
          <WelcomeMessage />
          <View className="mt-4 gap-2">
            <Button label="Create account" onPress={() => navigation.navigate('SignUp')} />
            <Button
              label="Sign in"
              variant="secondary"
              onPress={() => navigation.navigate('SignIn')}
            />
            <TextButton
              label="Have an invite code?"
              onPress={() => navigation.navigate('SignedOutInviteCode')}
            />
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
}
