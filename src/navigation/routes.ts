import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Document } from '@/api/types';
import type { PickedFile } from '@/services/types';

export type ProjectDetailsTab = 'members' | 'documents' | 'changeOrders';

/** The screens of one project. Each also takes `projectId`. */
interface ProjectScreenParams {
  Chat: { anchorSequence?: number };
  ProjectDetails: { tab?: ProjectDetailsTab };
  EditProject: object;
  Invite: object;
  AttachmentPreview: { kind: 'photo' | 'file'; files: PickedFile[] };
  PlanForm: { planName?: string };
  PlanHistory: { document: Document };
  DocumentViewer: { document: Document };
  ChangeOrderForm: object;
  ChangeOrder: { changeOrderId: string };
  MeasurementPicker: object;
  MeasurementViewer: { name: string; viewerUrl: string };
}

export type RootStackParams = {
  Welcome: undefined;
  SignUp: undefined;
  SignIn: undefined;
  ForgotPassword: { email: string };
  SignedOutInviteCode: undefined;

  Tabs: undefined;
  CreateProject: undefined;
  JoinProject: undefined;
  AcceptInvite: undefined;
  EditProfile: undefined;
  DeleteAccount: undefined;
  MeasurementSignIn: undefined;
} & { [Name in keyof ProjectScreenParams]: ProjectScreenParams[Name] & { projectId: string } };

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;
