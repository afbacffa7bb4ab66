import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { Action } from '@/components/ui/ActionRow';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePermissions } from '@/hooks/usePermissions';
import { useProjectId } from '@/hooks/useProject';

const TEAM_POSTS = [
  {
    screen: 'ChangeOrderForm',
    icon: 'receipt',
    tone: 'warning',
    title: 'Change order',
    subtitle: 'Ask the client to approve a cost',
  },
  {
    screen: 'PlanForm',
    icon: 'layers',
    tone: 'success',
    title: 'Plan update',
    subtitle: 'Post a plan or its next version',
  },
  {
    screen: 'MeasurementPicker',
    icon: 'resize',
    tone: 'info',
    title: 'Measurement project',
    subtitle: 'Share from your measurement account',
  },
] as const;

interface AttachMenuProps {
  pickerActions: Action[];
  onClose: () => void;
}

export function AttachMenu({ pickerActions, onClose }: AttachMenuProps): ReactNode {
  const navigation = useAppNavigation();
  const projectId = useProjectId();
  const { canPostAsTeam } = usePermissions();
  return (
    <Sheet onClose={onClose}>
      <View className="flex-row gap-2 px-3.5 pb-2 pt-1">
        {pickerActions.map(({ icon, label, onPress }) => (
          <Pressable
            key={label}
            role="button"
            onPress={() => {
              onClose();
              onPress();
            }}
            className="min-h-[88px] flex-1 items-center gap-2 rounded-card bg-surfaceMuted px-1 py-4 active:bg-border"
          >
            <Icon name={icon} size={28} color="link" />
            <Text variant="secondary" weight="semibold" className="text-center">
              {label}
            </Text>
          </Pressable>
        ))}
      </View>
      {canPostAsTeam &&
        TEAM_POSTS.map(({ screen, icon, tone, ...texts }) => (
          <ListRow
            key={screen}
            {...texts}
            leading={<IconTile icon={icon} tone={tone} />}
            trailing={<Icon name="chevron-forward" size={18} />}
            onPress={() => {
              onClose();
              navigation.navigate(screen, { projectId });
            }}
          />
        ))}
    </Sheet>
  );
}
