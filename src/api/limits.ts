// Generated from the server by `npm run generate:api`. Do not edit.

export const LIMITS = {
  AcceptInviteRequest: {
    code: { maxLength: 64, minLength: 1 },
    token: { maxLength: 64, minLength: 1 },
  },
  ConnectMeasurementRequest: {
    code: { maxLength: 4096, minLength: 1 },
    state: { maxLength: 128, minLength: 1 },
  },
  CreateInviteRequest: { email: { maxLength: 254, minLength: 1 } },
  CreateProjectRequest: {
    name: { maxLength: 80, minLength: 1 },
    siteAddress: { maxLength: 200 },
    description: { maxLength: 500 },
    clientTempId: { maxLength: 64, minLength: 1 },
  },
  DeviceTokenRequest: { token: { maxLength: 512, minLength: 1 } },
  PasswordResetRequest: { email: { maxLength: 254, minLength: 1 } },
  PatchedUpdateProfileRequest: {
    displayName: { maxLength: 80, minLength: 1 },
    companyName: { maxLength: 80 },
  },
  PatchedUpdateProjectRequest: {
    name: { maxLength: 80, minLength: 1 },
    siteAddress: { maxLength: 200 },
    description: { maxLength: 500 },
  },
  PlatformSignInRequest: {
    idToken: { maxLength: 8192, minLength: 1 },
    displayName: { maxLength: 80 },
  },
  PostChangeOrderRequest: {
    clientTempId: { maxLength: 64, minLength: 1 },
    title: { maxLength: 120, minLength: 1 },
    description: { maxLength: 2000 },
    currency: { maxLength: 3, minLength: 1 },
    fileName: { maxLength: 1024, minLength: 1 },
  },
  PreviewInviteRequest: { token: { maxLength: 64, minLength: 1 } },
  RefreshRequest: { refreshToken: { maxLength: 8192, minLength: 1 } },
  RejectChangeOrderRequest: { reason: { maxLength: 500 } },
  SendMessageRequest: { clientTempId: { maxLength: 64, minLength: 1 }, body: { maxLength: 4000 } },
  ShareMeasurementRequest: {
    clientTempId: { maxLength: 64, minLength: 1 },
    externalProjectId: { maxLength: 255, minLength: 1 },
    body: { maxLength: 4000 },
  },
  SignInRequest: {
    email: { maxLength: 254, minLength: 1 },
    password: { maxLength: 128, minLength: 1 },
  },
  SignUpRequest: {
    email: { maxLength: 254, minLength: 1 },
    password: { maxLength: 128, minLength: 8 },
    displayName: { maxLength: 80, minLength: 1 },
    companyName: { maxLength: 80 },
  },
  UploadDocumentRequest: {
    clientTempId: { maxLength: 64, minLength: 1 },
    fileName: { maxLength: 1024, minLength: 1 },
    body: { maxLength: 4000 },
    planName: { maxLength: 80 },
  },
} as const;
