import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { ChangeOrdersTab } from '@/components/changeOrders/ChangeOrdersTab';
import { DocumentsTab } from '@/components/documents/DocumentsTab';
import { MembersTab } from '@/components/projects/MembersTab';
import { ProjectSummary } from '@/components/projects/ProjectSummary';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import type { Option } from '@/components/ui/option';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextButton } from '@/components/ui/TextButton';
import { usePermissions } from '@/hooks/usePermissions';
import type { ProjectDetailsTab, ScreenProps } from '@/navigation/routes';

const TAB_OPTIONS: Option<ProjectDetailsTab>[] = [
  { value: 'members', label: 'Members' },
  { value: 'documents', label: 'Documents' },
  { value: 'changeOrders', label: 'Change orders' },
];

const TAB_COMPONENTS: Record<ProjectDetailsTab, ComponentType> = {
  members: MembersTab,
  documents: DocumentsTab,
  changeOrders: ChangeOrdersTab,
};

export function ProjectDetailsScreen({
  navigation,
  route,
}: ScreenProps<'ProjectDetails'>): ReactNode {
  const { projectId, tab = 'members' } = route.params;
  const { canManage } = usePermissions();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const TabComponent = TAB_COMPONENTS[tab];
  return (
    <Screen>
      <View className="border-b border-border bg-surface">
        <ScreenHeader
          title="Project details"
          action={
            canManage && (
              <TextButton
                label="Edit"
                onPress={() => navigation.navigate('EditProject', { projectId })}
              />
            )
          }
        />
        <View className="gap-3 px-4 pb-3">
          {!isKeyboardVisible && <ProjectSummary />}
          <SegmentedControl
            options={TAB_OPTIONS}
            value={tab}
            onChange={(nextTab) => navigation.setParams({ tab: nextTab })}
          />
        </View>
      </View>
      <OfflineBanner />
      <TabComponent />
    </Screen>
  );
}
