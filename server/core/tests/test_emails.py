from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller

from core import tasks
from core.models import OutgoingEmail
from tests.support.clock import advance_clock
from tests.support.requests import create_invite
from tests.support.tasks import run_task


class SmtpHandler:
    def __init__(self):
        self.messages = []
        self.refusal = None

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if self.refusal:
            return self.refusal
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
def smtp_server(settings, unused_tcp_port):
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST = "127.0.0.1"
    settings.EMAIL_PORT = unused_tcp_port
    controller = Controller(SmtpHandler(), hostname=settings.EMAIL_HOST, port=settings.EMAIL_PORT)
    controller.start()
    yield controller.handler
    controller.stop()


@pytest.fixture
def send_invite(project, owner_api):
    return lambda: create_invite(owner_api, project, email="sam@example.com")


@pytest.mark.parametrize(
    ("project_name", "expected_name"),
    [("Küche 🏠", "Küche 🏠"), ("=?utf-8?q?Other?=", "= ?utf-8?q?Other?=")],
)
def test_subject_arrives_as_text(
    project, owner_api, smtp_server, send_invite, project_name, expected_name
):
    owner_api.patch(f"/projects/{project.id}", {"name": project_name})

    send_invite()

    assert smtp_server.messages[0]["Subject"] == f"Alex Rivera invited you to {expected_name}"


@pytest.mark.logs_errors
def test_email_is_sent_once_after_an_smtp_outage(smtp_server, send_invite):
    smtp_server.refusal = "421 Service not available"
    assert send_invite().status_code == 201
    assert smtp_server.messages == []

    smtp_server.refusal = None
    run_task(tasks.enqueue_pending_work)
    run_task(tasks.enqueue_pending_work)

    assert [message["To"] for message in smtp_server.messages] == ["sam@example.com"]


def test_permanently_refused_recipient_is_not_retried(smtp_server, send_invite):
    smtp_server.refusal = "550 No such user"

    send_invite()

    assert not OutgoingEmail.objects.exists()


@pytest.mark.logs_errors
@pytest.mark.usefixtures("stopped_worker")
@pytest.mark.parametrize(("days", "expected_count"), [(2, 1), (4, 0)])
def test_lost_task_is_repeated_for_3_days(smtp_server, send_invite, days, expected_count):
    send_invite()

    with advance_clock(days=days):
        run_task(tasks.enqueue_pending_work)

    assert len(smtp_server.messages) == expected_count
