from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from django.shortcuts import get_object_or_404

from accounts.models import User
from projects.models import ChangeOrder, ChangeOrderState
from projects.selectors.memberships import get_membership, select_project_ids


@dataclass(frozen=True)
class ChangeOrderList:
    results: list[ChangeOrder]
    approved_total: Decimal
    pending_total: Decimal
    currency: str | None


def get_change_order(*, change_order_id: UUID, user: User) -> ChangeOrder:
    return get_object_or_404(
        ChangeOrder, id=change_order_id, project__in=select_project_ids(user=user)
    )


def list_change_orders(*, project_id: UUID, user: User) -> ChangeOrderList:
    get_membership(project_id=project_id, user=user)
    change_orders = list(
        ChangeOrder.objects.filter(project_id=project_id)
        .select_related("document")
        .order_by("-number")
    )
    return ChangeOrderList(
        results=change_orders,
        approved_total=_sum_amounts(change_orders, ChangeOrderState.APPROVED),
        pending_total=_sum_amounts(change_orders, ChangeOrderState.PENDING),
        currency=change_orders[0].currency if change_orders else None,
    )


def _sum_amounts(change_orders: list[ChangeOrder], state: ChangeOrderState) -> Decimal:
    return sum((order.amount for order in change_orders if order.state == state), Decimal(0))
