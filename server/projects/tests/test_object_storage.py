from uuid import uuid4

import httpx2
import pytest
from django.core.files.storage import default_storage
from moto.server import ThreadedMotoServer

from config.settings.environment import read_storage
from tests.support.api import get_json
from tests.support.files import build_pdf
from tests.support.requests import download_document, set_avatar, upload_file, upload_plan

JPEG_SIGNATURE = b"\xff\xd8"


@pytest.fixture(scope="module")
def endpoint_url():
    server = ThreadedMotoServer("127.0.0.1", port=0, verbose=False)
    server.start()
    host, port = server.get_host_and_port()
    yield f"http://{host}:{port}"
    server.stop()


@pytest.fixture(autouse=True)
def bucket(endpoint_url, settings, monkeypatch):
    monkeypatch.setenv("S3_BUCKET", str(uuid4()))
    monkeypatch.setenv("S3_ENDPOINT_URL", endpoint_url)
    monkeypatch.setenv("S3_REGION", "us-east-1")
    monkeypatch.setenv("AWS_ACCESS_KEY_ID", "test")
    monkeypatch.setenv("AWS_SECRET_ACCESS_KEY", "test")
    settings.STORAGES = {"default": read_storage()}
    default_storage.bucket.create()
    return default_storage.bucket


def follow_redirect(response):
    assert response.status_code == 302
    return httpx2.get(response["Location"]).raise_for_status()


def test_download_redirects_to_a_short_lived_signed_url(project, owner_api):
    document = get_json(upload_file(owner_api, project, b"Delivery notes"))["document"]

    response = download_document(owner_api, document)

    assert "X-Amz-Expires=300" in response["Location"]
    assert follow_redirect(response).content == b"Delivery notes"


def test_markup_cannot_run_as_a_page(project, owner_api):
    response = upload_file(owner_api, project, b"<script>", fileName="page.html")
    document = get_json(response)["document"]

    headers = follow_redirect(download_document(owner_api, document)).headers

    assert headers["Content-Type"] == "application/octet-stream"
    assert headers["Content-Disposition"] == 'attachment; filename="page.html"'


def test_plan_pages_are_rendered_from_and_to_the_bucket(project, owner_api):
    document = get_json(upload_plan(owner_api, project, build_pdf(page_count=2)))["document"]

    page = follow_redirect(download_document(owner_api, document, "pages/2"))

    assert page.content.startswith(JPEG_SIGNATURE)


def test_avatar_is_stored_whole(owner, owner_api):
    set_avatar(owner_api)

    response = follow_redirect(owner_api.get(f"/users/{owner.id}/avatar"))

    assert response.content.startswith(JPEG_SIGNATURE)


def test_deleting_the_message_empties_the_bucket(project, owner_api, bucket):
    message = get_json(upload_plan(owner_api, project))
    assert len(list(bucket.objects.all())) == 3

    owner_api.delete(f"/messages/{message['id']}")

    assert list(bucket.objects.all()) == []
