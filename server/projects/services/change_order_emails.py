from django.db.models import Q

from core.public_urls import build_public_url
from core.services.emails import queue_email
from projects.models import ChangeOrder, ChangeOrderState, Role


def queue_request_emails(change_order: ChangeOrder) -> None:
    _queue_emails(change_order, recipients=Q(role=Role.CLIENT), predicate="needs your answer")


def queue_decision_emails(change_order: ChangeOrder) -> None:
    user_ids = [change_order.created_by_id, change_order.decided_by_id]
    recipients = Q(role=Role.OWNER) | Q(user_id__in=user_ids)
    if change_order.state == ChangeOrderState.WITHDRAWN:
        # The clients hold an e-mail that still asks for their answer.
        recipients |= Q(role=Role.CLIENT)
    _queue_emails(change_order, recipients=recipients, predicate=f"was {change_order.state}")


def _queue_emails(change_order: ChangeOrder, *, recipients: Q, predicate: str) -> None:
    project = change_order.project
    heading = f"Change order #{change_order.number} {predicate}"
    memberships = project.memberships.current().filter(
        recipients, muted=False, user__notify_change_orders=True
    )
    for email in memberships.values_list("user__email", flat=True):
        queue_email(
            recipient=email,
            subject=f"{heading}: {project.name}",
            template_name="projects/emails/change_order",
            context={
                "heading": heading,
                "project": project,
                "change_order": change_order,
                "amount": _format_amount(change_order),
                "action_url": build_public_url("project", project.id),
            },
        )


def _format_amount(change_order: ChangeOrder) -> str:
    amount = f"{abs(change_order.amount):,.2f} {change_order.currency}"
    return f"{amount} credit" if change_order.amount < 0 else amount
