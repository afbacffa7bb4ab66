"""Short forms of the server's services, so that a job reads like its chat."""

from decimal import Decimal
from io import BytesIO
from uuid import uuid4

from accounts.models import User
from demo.clock import Clock
from demo.documents.plan_set import PlanSet, render_plan_set
from projects.models import ChangeOrderState, DocumentKind, Message, ProjectStatus, Role
from projects.services.change_orders import decide_change_order, post_change_order
from projects.services.documents import upload_document
from projects.services.invite_acceptance import accept_invite_token
from projects.services.invites import create_invite
from projects.services.measurement_links import share_measurement_project
from projects.services.members import update_membership
from projects.services.messages import send_message
from projects.services.posts import PostKey, PostResult
from projects.services.projects import create_project, set_project_status

MINUTES_PER_ACTION = 2


class Conversation:
    """Creates a project with its members. Each action then advances the clock."""

    def __init__(
        self,
        clock: Clock,
        *,
        name: str,
        site_address: str,
        description: str,
        owner: User,
        members: list[User],
        client: User,
    ) -> None:
        self._clock = clock
        self._owner = owner
        self._project, _ = create_project(
            user=owner,
            client_temp_id=str(uuid4()),
            name=name,
            site_address=site_address,
            description=description,
        )
        for member in members:
            self._add_member(member, Role.MEMBER)
        self._add_member(client, Role.CLIENT)

    def post_text(self, sender: User, body: str, *, reply_to: Message | None = None) -> Message:
        key = self._create_post_key(sender)
        result = send_message(key=key, body=body, reply_to_id=reply_to.id if reply_to else None)
        return self._finish_post(sender, result)

    def post_photo(self, sender: User, content: bytes, caption: str) -> Message:
        file_name = f"IMG_{2041 + self._project.documents.count()}.jpg"
        return self._post_document(sender, DocumentKind.PHOTO, file_name, content, caption)

    def post_file(self, sender: User, file_name: str, content: bytes, caption: str) -> Message:
        return self._post_document(sender, DocumentKind.FILE, file_name, content, caption)

    def post_plan(self, sender: User, plan_name: str, plan_set: PlanSet, note: str) -> Message:
        file_name = f"{plan_name} rev {plan_set.revision}.pdf"
        content = render_plan_set(plan_set)
        return self._post_document(sender, DocumentKind.PLAN, file_name, content, note, plan_name)

    def post_change_order(
        self, sender: User, *, title: str, description: str, amount: str
    ) -> Message:
        result = post_change_order(
            key=self._create_post_key(sender),
            title=title,
            description=description,
            amount=Decimal(amount),
            currency="USD",
        )
        return self._finish_post(sender, result)

    def approve_change_order(self, client: User, message: Message) -> None:
        self._decide_change_order(client, message, ChangeOrderState.APPROVED, reason="")

    def reject_change_order(self, client: User, message: Message, reason: str) -> None:
        self._decide_change_order(client, message, ChangeOrderState.REJECTED, reason=reason)

    def share_measurement_project(self, sender: User, external_project_id: str) -> Message:
        key = self._create_post_key(sender)
        result = share_measurement_project(key=key, external_project_id=external_project_id)
        return self._finish_post(sender, result)

    def invite_member(self, email: str) -> None:
        create_invite(project_id=self._project.id, user=self._owner, role=Role.MEMBER, email=email)

    def mark_read(self, message: Message, *readers: User) -> None:
        for reader in readers:
            update_membership(
                project_id=self._project.id, user=reader, last_read_sequence=message.sequence
            )

    def mute_project(self, user: User) -> None:
        update_membership(project_id=self._project.id, user=user, muted=True)

    def archive_project(self) -> None:
        set_project_status(
            project_id=self._project.id, user=self._owner, status=ProjectStatus.ARCHIVED
        )
        members = [membership.user for membership in self._project.memberships.all()]
        self.mark_read(self._project.messages.latest("sequence"), *members)

    def _add_member(self, user: User, role: Role) -> None:
        invite, _ = create_invite(
            project_id=self._project.id, user=self._owner, role=role, email=user.email
        )
        accept_invite_token(user=user, token=invite.token)
        self._clock.advance_minutes(MINUTES_PER_ACTION)

    def _post_document(
        self,
        sender: User,
        kind: DocumentKind,
        file_name: str,
        content: bytes,
        body: str,
        plan_name: str = "",
    ) -> Message:
        result = upload_document(
            key=self._create_post_key(sender),
            kind=kind,
            file=BytesIO(content),
            file_name=file_name,
            body=body,
            plan_name=plan_name,
        )
        return self._finish_post(sender, result)

    def _decide_change_order(
        self, client: User, message: Message, state: ChangeOrderState, *, reason: str
    ) -> None:
        change_order = self._project.change_orders.get(messages=message)
        decide_change_order(
            change_order_id=change_order.id, user=client, state=state, reason=reason
        )
        self._clock.advance_minutes(MINUTES_PER_ACTION)

    def _create_post_key(self, sender: User) -> PostKey:
        return PostKey(project_id=self._project.id, sender=sender, client_temp_id=str(uuid4()))

    def _finish_post(self, sender: User, result: PostResult) -> Message:
        self.mark_read(result.message, sender)
        self._clock.advance_minutes(MINUTES_PER_ACTION)
        return result.message
