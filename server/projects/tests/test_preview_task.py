import subprocess
from io import BytesIO

import pytest
from django.utils import timezone
from PIL import Image

from projects import tasks
from projects.models import Document
from projects.previews.rendering import render_previews
from projects.services import previews
from tests.support.api import get_json, read_download
from tests.support.clock import advance_clock
from tests.support.files import build_image, build_pdf, list_stored_files
from tests.support.requests import (
    download_document,
    list_messages,
    upload_file,
    upload_photo,
    upload_plan,
)
from tests.support.tasks import run_task


def get_document(api, project):
    return list_messages(api, project)[0]["document"]


def download_image(api, document, resource):
    return Image.open(BytesIO(read_download(download_document(api, document, resource))))


def test_finished_preview_is_published(project, owner_api, client_user, event_recorder):
    upload_plan(owner_api, project, build_pdf(page_count=3))

    [event] = event_recorder.list_events(client_user, "message.updated")
    document = event["message"]["document"]
    assert document["previewState"] == "ready"
    assert document["pageCount"] == 3
    assert document["totalPageCount"] == 3


def test_exactly_the_rendered_pages_can_be_fetched(project, owner_api):
    document = get_json(upload_plan(owner_api, project, build_pdf(page_count=2)))["document"]

    statuses = [
        download_document(owner_api, document, f"pages/{number}").status_code for number in range(4)
    ]

    assert statuses == [404, 200, 200, 404]


def test_photo_preview_is_upright_and_has_no_location(project, owner_api):
    content = build_image((80, 60), orientation=6)
    document = get_json(upload_photo(owner_api, project, content))["document"]

    image = download_image(owner_api, document, "pages/1")

    assert (image.size, dict(image.getexif())) == ((60, 80), {})


def test_heic_photo_gets_a_jpeg_thumbnail(project, owner_api):
    content = build_image(image_format="HEIF")
    document = get_json(upload_photo(owner_api, project, content))["document"]

    assert download_image(owner_api, document, "thumbnail").format == "JPEG"


def test_damaged_pdf_is_kept_without_a_preview(project, owner_api):
    upload_plan(owner_api, project, b"%PDF-1.7 cut off")

    document = get_document(owner_api, project)
    assert document["previewState"] == "unavailable"
    assert read_download(download_document(owner_api, document)) == b"%PDF-1.7 cut off"


def test_image_over_the_pixel_limit_is_kept_without_a_preview(project, owner_api):
    content = BytesIO()
    Image.new("1", (14000, 14000)).save(content, "PNG", compress_level=1)

    upload_plan(owner_api, project, content.getvalue(), fileName="scan.png")

    assert get_document(owner_api, project)["previewState"] == "unavailable"


def test_other_file_types_have_no_preview(project, owner_api):
    document = get_json(upload_file(owner_api, project))["document"]

    assert document["previewState"] == "unavailable"
    assert download_document(owner_api, document, "thumbnail").status_code == 404


@pytest.mark.usefixtures("stopped_worker")
def test_periodic_task_repeats_a_lost_task(project, owner_api):
    upload_photo(owner_api, project)

    run_task(tasks.enqueue_pending_work)

    assert get_document(owner_api, project)["previewState"] == "ready"


@pytest.mark.usefixtures("stopped_worker")
@pytest.mark.parametrize(("minutes", "expected_state"), [(9, "pending"), (11, "ready")])
def test_started_preview_is_taken_over_after_10_minutes(
    project, owner_api, minutes, expected_state
):
    upload_photo(owner_api, project)
    Document.objects.update(preview_started_at=timezone.now())

    with advance_clock(minutes=minutes):
        run_task(tasks.enqueue_pending_work)

    assert get_document(owner_api, project)["previewState"] == expected_state


def test_interrupted_rendering_is_retried(project, owner_api, monkeypatch):
    class InterruptedProcess(subprocess.Popen):
        def communicate(self, *args, **kwargs):
            self.terminate()
            return super().communicate(*args, **kwargs)

    with monkeypatch.context() as patch:
        patch.setattr(subprocess, "Popen", InterruptedProcess)
        upload_photo(owner_api, project)
    assert get_document(owner_api, project)["previewState"] == "pending"

    run_task(tasks.enqueue_pending_work)

    assert get_document(owner_api, project)["previewState"] == "ready"


@pytest.mark.usefixtures("stopped_worker")
def test_deletion_during_rendering_leaves_no_file(project, owner_api, media_root, monkeypatch):
    message = get_json(upload_photo(owner_api, project))

    def render_then_delete(**arguments):
        rendered = render_previews(**arguments)
        owner_api.delete(f"/messages/{message['id']}")
        return rendered

    monkeypatch.setattr(previews, "render_previews", render_then_delete)
    run_task(tasks.enqueue_pending_work)

    assert list_stored_files(media_root) == []
