import pytest

from core.views.pages import ASSET_CONTENT_TYPES
from tests.support.api import get_error
from tests.support.requests import upload_file


@pytest.mark.parametrize("body", [b"{", b"\xff", b"[" * 100_000], ids=["cut", "binary", "nested"])
def test_malformed_json_gets_400(owner_api, body):
    response = owner_api.post("/projects", body, content_type="application/json")

    assert get_error(response) == (400, "parse_error")


def test_error_may_quote_a_lone_surrogate(owner_api):
    body = rb'{"token": "phone", "platform": "\ud83c"}'

    response = owner_api.put("/me/device-token", body, content_type="application/json")

    assert get_error(response) == (400, "invalid_choice")


def test_too_many_multipart_fields_get_400(project, owner_api):
    fields = {f"field{index}": "" for index in range(1100)}

    assert get_error(upload_file(owner_api, project, **fields)) == (400, "parse_error")


@pytest.mark.parametrize("path", ["/unknown", "/projects/not-a-uuid", "/projects/"])
def test_unknown_api_path_gets_a_json_404(signed_out_api, path):
    assert get_error(signed_out_api.get(path)) == (404, "not_found")


@pytest.mark.parametrize("path", ["/unknown", "/assets/..", "/assets/unknown.css"])
def test_unknown_page_gets_the_branded_404(client, path):
    page = client.get(path)

    assert page.status_code == 404
    assert "Page not found · Chalkline" in page.text


@pytest.mark.parametrize("name", ASSET_CONTENT_TYPES)
def test_listed_asset_exists(client, name):
    assert client.get(f"/assets/{name}").status_code == 200
