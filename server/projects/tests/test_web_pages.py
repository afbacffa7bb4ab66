import pytest

from tests.support.api import get_json
from tests.support.clock import advance_clock
from tests.support.requests import create_invite, get_invite_token


@pytest.fixture
def invite(project, owner_api):
    return get_json(create_invite(owner_api, project))


def test_invite_page_has_the_code_and_the_app_link(client, invite):
    page = client.get(invite["url"])

    assert invite["code"] in page.text
    assert f'href="chalkline://invite/{get_invite_token(invite)}">Open in Chalkline' in page.text


def test_invite_page_shows_only_configured_stores(client, invite, settings):
    settings.APP_STORE_URL = "https://store.example.com/chalkline"

    page = client.get(invite["url"])

    assert 'href="https://store.example.com/chalkline">App Store' in page.text
    assert "Google Play" not in page.text


def test_invite_page_escapes_the_project_name(client, project, owner_api, invite):
    owner_api.patch(f"/projects/{project.id}", {"name": "</title><script>"})

    assert "<script>" not in client.get(invite["url"]).text


def test_expired_invite_page_reveals_nothing_of_the_project(client, invite):
    with advance_clock(days=7):
        page = client.get(invite["url"])

    assert "This invite has expired" in page.text
    assert "Smith Kitchen" not in page.text


def test_unknown_invite_page_is_404(client, db):
    page = client.get("/invite/unknown")

    assert page.status_code == 404
    assert "We can't find this invite" in page.text


def test_project_page_links_to_the_app_without_naming_the_project(client, project):
    page = client.get(f"/projects/{project.id}")

    assert f'href="chalkline://projects/{project.id}"' in page.text
    assert project.name not in page.text
