"""The e-mail outbox: an e-mail commits with its cause and is delivered at least once."""

import logging
from collections.abc import Mapping
from datetime import timedelta
from smtplib import SMTPRecipientsRefused
from uuid import UUID

from django.core.mail import send_mail
from django.db import transaction
from django.template.loader import render_to_string
from django.utils import timezone

from core import tasks
from core.models import OutgoingEmail
from core.public_urls import build_public_url
from core.services.after_commit import enqueue_task

logger = logging.getLogger(__name__)

# Outlasts an SMTP outage over a weekend.
MAX_EMAIL_AGE = timedelta(days=3)
FIRST_PERMANENT_SMTP_CODE = 500


def queue_email(
    *, recipient: str, subject: str, template_name: str, context: Mapping[str, object]
) -> None:
    """Render `template_name` with the extensions .txt and .html, and send it after commit."""
    context = {**context, "subject": subject, "logo_url": build_public_url("asset", "logo.png")}
    email = OutgoingEmail.objects.create(
        recipient=recipient,
        # Mail programs decode "=?…?=" in a header, which must not happen to a user's text.
        subject=subject.replace("=?", "= ?"),
        text_body=render_to_string(f"{template_name}.txt", context),
        html_body=render_to_string(f"{template_name}.html", context),
    )
    enqueue_task(tasks.send_email, email.id)


@transaction.atomic
def send_email(*, email_id: UUID) -> None:
    email = OutgoingEmail.objects.select_for_update(skip_locked=True).filter(id=email_id).first()
    if email is None:
        return
    try:
        send_mail(
            subject=email.subject,
            message=email.text_body,
            html_message=email.html_body,
            from_email=None,
            recipient_list=[email.recipient],
        )
    except SMTPRecipientsRefused as error:
        [(smtp_code, _)] = error.recipients.values()
        if smtp_code < FIRST_PERMANENT_SMTP_CODE:
            raise
        logger.warning("Dropped e-mail %s: recipient refused with code %d", email_id, smtp_code)
    email.delete()


def enqueue_unsent_emails() -> None:
    expired_emails = OutgoingEmail.objects.filter(created_at__lt=timezone.now() - MAX_EMAIL_AGE)
    expired_count, _ = expired_emails.delete()
    if expired_count:
        logger.error("Dropped %d e-mails that were unsent after %s", expired_count, MAX_EMAIL_AGE)
    for email_id in OutgoingEmail.objects.order_by("created_at").values_list("id", flat=True):
        enqueue_task(tasks.send_email, email_id)
