from projects.models.change_order import ChangeOrder, ChangeOrderState
from projects.models.document import Document, DocumentKind, Plan, PreviewState
from projects.models.invite import Invite, InviteState, IssuedInviteCode
from projects.models.measurement_link import MeasurementLink
from projects.models.message import AttachmentType, Message, MessageType, SystemEventKind
from projects.models.project import Membership, Project, ProjectStatus, Role

__all__ = [
    "AttachmentType",
    "ChangeOrder",
    "ChangeOrderState",
    "Document",
    "DocumentKind",
    "Invite",
    "InviteState",
    "IssuedInviteCode",
    "MeasurementLink",
    "Membership",
    "Message",
    "MessageType",
    "Plan",
    "PreviewState",
    "Project",
    "ProjectStatus",
    "Role",
    "SystemEventKind",
]
