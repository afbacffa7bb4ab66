import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/people/Avatar';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCurrentUser } from '@/hooks/useSession';

export function ProfileCard(): ReactNode {
  const navigation = useAppNavigation();
  const { id, displayName, companyName, email, avatarUrl } = useCurrentUser();
  return (
    <Card className="flex-row items-center gap-3 py-4 pl-4 pr-2.5">
      <Avatar id={id} name={displayName} avatarUrl={avatarUrl} size={58} />
      <View className="flex-1">
        <Text variant="heading" numberOfLines={2}>
          {displayName}
        </Text>
        {companyName !== '' && (
          <Text variant="secondary" color="textSecondary" numberOfLines={1}>
            {companyName}
          </Text>
        )}
        <Text variant="secondary" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
          {email}
        </Text>
      </View>
      <TextButton
        label="Edit"
        accessibilityLabel="Edit profile"
        onPress={() => navigation.navigate('EditProfile')}
      />
    </Card>
  );
}
