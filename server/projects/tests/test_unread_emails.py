import pytest
from django.core import mail

from projects import tasks
from tests.support.api import get_json
from tests.support.clock import advance_clock
from tests.support.factories import MembershipFactory
from tests.support.requests import post_change_order, send_message, update_membership, upload_plan
from tests.support.tasks import run_task

pytestmark = pytest.mark.usefixtures("member", "stopped_worker")


def list_subjects_after(minutes):
    """Run the periodic task after `minutes`, and return the subjects that it sends."""
    mail.outbox.clear()
    with advance_clock(minutes=minutes):
        run_task(tasks.queue_unread_emails)
    return [email.subject for email in mail.outbox]


def test_email_has_the_count_but_no_message_text(project, owner_api, member):
    for _ in range(3):
        send_message(owner_api, project, "Lockbox is under the porch")

    assert list_subjects_after(15) == ["3 new messages in Smith Kitchen Floor"]
    assert mail.outbox[0].to == [member.email]
    assert "porch" not in mail.outbox[0].message().as_string()


def test_no_email_before_15_minutes(project, owner_api):
    send_message(owner_api, project)

    assert list_subjects_after(14) == []


def test_no_email_for_read_messages(project, owner_api, member_api):
    send_message(owner_api, project)
    update_membership(member_api, project, lastReadSequence=1)

    assert list_subjects_after(15) == []


@pytest.mark.parametrize(
    ("read_sequence", "expected_subjects"),
    [(0, []), (1, []), (2, ["1 new message in Smith Kitchen Floor"])],
)
def test_next_email_waits_until_the_reported_messages_are_read(
    project, owner_api, member_api, read_sequence, expected_subjects
):
    send_message(owner_api, project)
    send_message(owner_api, project)
    list_subjects_after(15)

    update_membership(member_api, project, lastReadSequence=read_sequence)
    send_message(owner_api, project)

    assert list_subjects_after(30) == expected_subjects


@pytest.mark.parametrize(
    ("toggle", "expected_count"),
    [("notifyMessages", 3), ("notifyChangeOrders", 5), ("notifyPlanUpdates", 6)],
)
def test_toggle_excludes_its_message_types(project, owner_api, member_api, toggle, expected_count):
    member_api.patch("/me", {toggle: False})
    for send_request in [send_message] * 4 + [post_change_order] * 2 + [upload_plan]:
        send_request(owner_api, project)

    assert list_subjects_after(15) == [f"{expected_count} new messages in Smith Kitchen Floor"]


def test_no_email_for_a_muted_project(project, owner_api, member_api):
    update_membership(member_api, project, muted=True)
    send_message(owner_api, project)

    assert list_subjects_after(15) == []


def test_no_email_for_deleted_messages(project, owner_api):
    owner_api.delete(f"/messages/{get_json(send_message(owner_api, project))['id']}")

    assert list_subjects_after(15) == []


def test_no_email_for_notices(project, owner_api, member):
    owner_api.patch(f"/projects/{project.id}/members/{member.id}", {"role": "client"})

    assert list_subjects_after(15) == []


def test_no_email_to_a_removed_member(project, owner_api, member):
    send_message(owner_api, project)
    owner_api.delete(f"/projects/{project.id}/members/{member.id}")

    assert list_subjects_after(15) == []


def test_no_email_about_messages_from_before_joining(project, owner_api, member):
    send_message(owner_api, project)
    MembershipFactory.create(project=project)

    list_subjects_after(15)

    assert [email.to for email in mail.outbox] == [[member.email]]
