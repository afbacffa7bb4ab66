import type { ReactNode } from 'react';

import { DeleteAccountScreen } from '@/screens/account/DeleteAccountScreen';
import { EditProfileScreen } from '@/screens/account/EditProfileScreen';
import { ChangeOrderFormScreen } from '@/screens/changeOrders/ChangeOrderFormScreen';
import { ChangeOrderScreen } from '@/screens/changeOrders/ChangeOrderScreen';
import { ChatScreen } from '@/screens/chat/ChatScreen';
import { AttachmentPreviewScreen } from '@/screens/documents/AttachmentPreviewScreen';
import { DocumentViewerScreen } from '@/screens/documents/DocumentViewerScreen';
import { PlanFormScreen } from '@/screens/documents/PlanFormScreen';
import { PlanHistoryScreen } from '@/screens/documents/PlanHistoryScreen';
import { MeasurementPickerScreen } from '@/screens/measurements/MeasurementPickerScreen';
import { MeasurementSignInScreen } from '@/screens/measurements/MeasurementSignInScreen';
import { MeasurementViewerScreen } from '@/screens/measurements/MeasurementViewerScreen';
import { AcceptInviteScreen } from '@/screens/projects/AcceptInviteScreen';
import { CreateProjectScreen } from '@/screens/projects/CreateProjectScreen';
import { EditProjectScreen } from '@/screens/projects/EditProjectScreen';
import { InviteScreen } from '@/screens/projects/InviteScreen';
import { JoinProjectScreen } from '@/screens/projects/JoinProjectScreen';
import { ProjectDetailsScreen } from '@/screens/projects/ProjectDetailsScreen';

import { MainTabs } from './MainTabs';
import { ProjectScope } from './ProjectScope';
import { SessionOverlay } from './SessionOverlay';
import { SLIDE_UP_OPTIONS, Stack } from './stack';

export function SignedInStack(): ReactNode {
  return (
    <Stack.Navigator
      // Going back only from the screen's edge leaves other swipes to replies and viewers.
      screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
      layout={({ children, navigation, state }) => (
        <>
          {children}
          <SessionOverlay navigation={navigation} routes={state.routes} />
        </>
      )}
    >
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="JoinProject" component={JoinProjectScreen} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Group screenOptions={SLIDE_UP_OPTIONS}>
        <Stack.Screen name="CreateProject" component={CreateProjectScreen} />
        <Stack.Screen name="AcceptInvite" component={AcceptInviteScreen} />
        <Stack.Screen name="MeasurementSignIn" component={MeasurementSignInScreen} />
      </Stack.Group>

      <Stack.Group screenLayout={(props) => <ProjectScope {...props} />}>
        <Stack.Screen name="Chat" component={ChatScreen} getId={({ params }) => params.projectId} />
        <Stack.Screen name="ProjectDetails" component={ProjectDetailsScreen} />
        <Stack.Screen name="Invite" component={InviteScreen} />
        <Stack.Screen name="PlanHistory" component={PlanHistoryScreen} />
        <Stack.Screen name="ChangeOrder" component={ChangeOrderScreen} />
        <Stack.Group screenOptions={SLIDE_UP_OPTIONS}>
          <Stack.Screen name="EditProject" component={EditProjectScreen} />
          <Stack.Screen name="AttachmentPreview" component={AttachmentPreviewScreen} />
          <Stack.Screen name="PlanForm" component={PlanFormScreen} />
          <Stack.Screen
            name="DocumentViewer"
            component={DocumentViewerScreen}
            options={{ gestureEnabled: false }}
          />
          <Stack.Screen name="ChangeOrderForm" component={ChangeOrderFormScreen} />
          <Stack.Screen name="MeasurementPicker" component={MeasurementPickerScreen} />
          <Stack.Screen name="MeasurementViewer" component={MeasurementViewerScreen} />
        </Stack.Group>
      </Stack.Group>
    </Stack.Navigator>
  );
}
