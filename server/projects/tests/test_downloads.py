import pytest

from core.downloads import CHUNK_BYTES
from tests.support.api import get_error, get_json, read_download
from tests.support.requests import download_document, upload_file


@pytest.fixture
def document(project, owner_api):
    response = upload_file(owner_api, project, b"0123456789", fileName="Küche 50%.txt")
    return get_json(response)["document"]


def test_download_carries_the_file_name_and_length(owner_api, document):
    response = download_document(owner_api, document)

    assert response["Content-Disposition"] == "attachment; filename*=utf-8''K%C3%BCche%2050%25.txt"
    assert response["Content-Length"] == "10"


@pytest.mark.parametrize(
    ("header", "expected_content", "expected_range"),
    [
        ("bytes=2-4", b"234", "bytes 2-4/10"),
        ("bytes=0-0", b"0", "bytes 0-0/10"),
        ("bytes=7-", b"789", "bytes 7-9/10"),
        ("bytes=8-99", b"89", "bytes 8-9/10"),
        ("bytes=-2", b"89", "bytes 8-9/10"),
        ("bytes=-99", b"0123456789", "bytes 0-9/10"),
    ],
)
def test_range_selects_a_part(owner_api, document, header, expected_content, expected_range):
    response = download_document(owner_api, document, HTTP_RANGE=header)

    assert (response.status_code, response["Content-Range"]) == (206, expected_range)
    assert read_download(response) == expected_content


def test_range_beyond_the_end_gets_416(owner_api, document):
    response = download_document(owner_api, document, HTTP_RANGE="bytes=10-")

    assert get_error(response) == (416, "range_not_satisfiable")


def test_unsupported_range_gets_the_whole_file(owner_api, document):
    response = download_document(owner_api, document, HTTP_RANGE="bytes=0-1,4-5")

    assert (response.status_code, read_download(response)) == (200, b"0123456789")


def test_large_file_is_streamed_asynchronously(project, owner_api):
    content = bytes(range(251)) * (3 * CHUNK_BYTES // 251)
    document = get_json(upload_file(owner_api, project, content))["document"]

    response = download_document(owner_api, document)

    assert response.is_async
    assert read_download(response) == content


def test_accept_header_of_an_image_loader_is_served(owner_api, document):
    assert download_document(owner_api, document, HTTP_ACCEPT="image/*").status_code == 200


@pytest.mark.parametrize("file_name", ["page.html", "drawing.svg"])
def test_markup_cannot_run_as_a_page(project, owner_api, file_name):
    message = get_json(upload_file(owner_api, project, b"<script>1</script>", fileName=file_name))

    response = download_document(owner_api, message["document"])

    assert response["Content-Type"] == "application/octet-stream"
    assert response["Content-Disposition"].startswith("attachment;")
    assert response["X-Content-Type-Options"] == "nosniff"
