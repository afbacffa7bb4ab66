import type { components } from './schema';

type Schemas = components['schemas'];

export type AuthResult = Schemas['AuthResult'];
export type ChangeOrder = Schemas['ChangeOrder'];
export type Document = Schemas['Document'];
export type DocumentListItem = Schemas['DocumentListItem'];
export type ErrorCode = Schemas['ErrorCode'];
export type ErrorResponse = Schemas['ErrorResponse'];
export type Invite = Schemas['Invite'];
export type MeasurementLink = Schemas['MeasurementLink'];
export type MeasurementProject = Schemas['MeasurementProject'];
export type Member = Schemas['Member'];
export type Message = Schemas['Message'];
export type MessagePreview = Schemas['MessagePreview'];
export type MessageQuote = Schemas['MessageQuote'];
export type Project = Schemas['Project'];
export type ServerFrame = Schemas['ServerEvent'];
export type SystemEvent = Schemas['SystemEvent'];
export type User = Schemas['User'];

export type DocumentKind = Document['kind'];
export type DocumentListType = DocumentListItem['type'];
export type InviteRole = Invite['role'];
export type Role = Member['role'];
export type ServerEvent = Exclude<ServerFrame, { type: 'pong' }>;
