from functools import partial

import pytest

from core import uploads
from tests.support.api import get_error, get_field_errors, get_json, read_download
from tests.support.files import build_image, build_pdf, list_stored_files
from tests.support.rate_limits import set_rate_limit
from tests.support.requests import download_document, send_message, upload_file, upload_photo
from tests.support.threads import run_concurrently

pytestmark = pytest.mark.usefixtures("stopped_worker")


def test_file_is_stored_byte_for_byte(project, owner_api, client_api):
    content = build_image(orientation=6)

    document = get_json(upload_file(owner_api, project, content))["document"]

    assert document["sizeBytes"] == len(content)
    assert read_download(download_document(client_api, document)) == content


@pytest.mark.parametrize(
    "file_name", ["Küche 50% #2 план.pdf", '12" tile.pdf', "a%20b.pdf", "PLAN.PDF", "data:a;b.pdf"]
)
def test_file_name_is_kept(project, owner_api, file_name):
    document = get_json(upload_file(owner_api, project, b"Notes", fileName=file_name))["document"]

    assert (document["fileName"], document["mimeType"]) == (file_name, "application/pdf")
    assert read_download(download_document(owner_api, document)) == b"Notes"


@pytest.mark.parametrize(
    ("file_name", "expected"),
    [
        ("a" * 296 + ".pdf", "a" * 251 + ".pdf"),
        ("../..\\plan.pdf", ".._.._plan.pdf"),
        ("plan\r\nSet-Cookie: a.pdf", "plan__Set-Cookie: a.pdf"),
        ("plan\u202efdp.exe", "plan_fdp.exe"),
    ],
    ids=["long", "path", "line break", "direction override"],
)
def test_unsafe_file_name_is_adjusted(project, owner_api, file_name, expected):
    response = upload_file(owner_api, project, fileName=file_name)

    assert get_json(response)["document"]["fileName"] == expected


def test_content_decides_the_mime_type(project, owner_api):
    message = get_json(upload_file(owner_api, project, build_pdf(), fileName="scan.jpg"))

    assert message["document"]["mimeType"] == "application/pdf"


def test_photo_has_its_upright_size_before_the_preview(project, owner_api):
    content = build_image((80, 60), orientation=6)

    document = get_json(upload_photo(owner_api, project, content))["document"]

    assert (document["width"], document["height"], document["previewState"]) == (60, 80, "pending")


def test_caption_line_breaks_count_once(project, owner_api):
    message = get_json(upload_file(owner_api, project, body="a\r\n" * 1999 + "ab"))

    assert message["body"] == "a\n" * 1999 + "ab"


def test_empty_file_is_refused(project, owner_api):
    assert get_field_errors(upload_file(owner_api, project, b"")) == {"file": "file_empty"}


def test_photo_must_be_an_image(project, owner_api):
    response = upload_photo(owner_api, project, b"<svg/>")

    assert get_field_errors(response) == {"file": "photo_invalid"}


def test_size_limit_is_exact(project, owner_api, monkeypatch):
    monkeypatch.setattr(uploads, "MAX_FILE_BYTES", 1000)

    assert upload_file(owner_api, project, bytes(1000)).status_code == 201
    assert get_error(upload_file(owner_api, project, bytes(1001))) == (413, "file_too_large")


def test_refusal_after_storing_leaves_no_file(project, owner_api, settings, media_root):
    set_rate_limit(settings, "posts_per_account", 1)
    send_message(owner_api, project)

    assert upload_file(owner_api, project).status_code == 429
    assert list_stored_files(media_root) == []


@pytest.mark.django_db(transaction=True)
def test_concurrent_repeats_store_one_file(project, owner_api, media_root):
    responses = run_concurrently(
        [partial(upload_file, owner_api, project, clientTempId="temp-1")] * 4
    )

    assert len({get_json(response)["id"] for response in responses}) == 1
    assert list_stored_files(media_root) == ["content"]
