import pytest
from django.utils import timezone

from demo.loading import load_demo
from fake_measurement_provider.credentials import CLIENT_ID, CLIENT_SECRET
from projects.models import Message, MessageType, Project


@pytest.fixture(autouse=True)
def loaded_demo(db, settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path
    settings.MEASUREMENT_PROVIDER = {
        "client_id": CLIENT_ID,
        "client_secret": CLIENT_SECRET,
        "authorization_url": "http://127.0.0.1:8100/oauth/authorize",
        "scope": "",
    }
    load_demo()


def test_main_job_has_every_message_type():
    messages = Message.objects.filter(project__name="Smith Kitchen Floor")

    assert {message.type for message in messages} == set(MessageType)


def test_message_times_ascend_and_precede_now():
    for project in Project.objects.all():
        times = [message.created_at for message in project.messages.order_by("sequence")]

        assert times == sorted(times)
        assert times[-1] < timezone.now()


def test_second_load_adds_nothing():
    message_count = Message.objects.count()

    load_demo()

    assert Message.objects.count() == message_count
