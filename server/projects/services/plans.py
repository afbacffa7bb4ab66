"""Version numbers of plans. Callers hold the project's lock."""

from projects.models import Message, Plan, Project
from projects.names import normalize_name
from projects.services.message_log import mark_messages_changed


def allocate_plan_version(project: Project, plan_name: str) -> tuple[Plan, int]:
    plan, _ = project.plans.get_or_create(normalized_name=normalize_name(plan_name))
    if plan.latest_version is None:
        plan.name = plan_name
    version = plan.next_version
    plan.next_version += 1
    plan.save()
    return plan, version


def update_latest_version(project: Project, plan: Plan) -> None:
    """Record the newest remaining version, and update the cards of all versions if it changed."""
    versions = plan.documents.order_by("-version").values_list("id", "version")
    document_id, version = versions.first() or (None, None)
    if document_id == plan.latest_document_id:
        return
    plan.latest_document_id = document_id
    plan.latest_version = version
    plan.save()
    mark_messages_changed(project, Message.objects.filter(document__plan=plan))
