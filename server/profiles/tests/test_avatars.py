from io import BytesIO

import pytest
from PIL import Image

from projects.previews.tests.samples import encode_image, encode_jpeg_with_damaged_exif
from tests.support.api import get_field_errors, get_json, read_download
from tests.support.files import build_image, list_stored_files
from tests.support.requests import get_members_by_name, set_avatar


def test_avatar_is_a_square_jpeg_without_metadata(project, owner_api, client_api):
    set_avatar(owner_api, build_image((1200, 900), orientation=6))

    avatar_url = get_members_by_name(client_api, project)["Alex Rivera"]["avatarUrl"]
    image = Image.open(BytesIO(read_download(client_api.get(avatar_url.removeprefix("/api/v1")))))
    assert (image.format, image.size, dict(image.getexif())) == ("JPEG", (512, 512), {})


@pytest.mark.parametrize(
    ("mode", "color", "expected_color"),
    [("RGBA", (0, 0, 0, 0), (255, 255, 255)), ("I;16", 0x8000, (128, 128, 128))],
    ids=["transparent", "16-bit"],
)
def test_avatar_is_converted_to_opaque_rgb(owner, owner_api, mode, color, expected_color):
    set_avatar(owner_api, encode_image(Image.new(mode, (40, 40), color), "PNG"))

    image = Image.open(BytesIO(read_download(owner_api.get(f"/users/{owner.id}/avatar"))))

    assert image.getpixel((20, 20)) == expected_color


def test_new_avatar_has_a_new_url(owner_api):
    first = get_json(set_avatar(owner_api))
    second = get_json(set_avatar(owner_api))

    assert second["avatarUrl"] != first["avatarUrl"]


def test_new_avatar_replaces_the_stored_file(owner_api, media_root):
    set_avatar(owner_api)
    set_avatar(owner_api)

    assert list_stored_files(media_root) == ["avatar.jpg"]


def test_deleting_the_avatar_erases_the_file(owner_api, media_root):
    set_avatar(owner_api)

    assert get_json(owner_api.delete("/me/avatar"))["avatarUrl"] is None
    assert list_stored_files(media_root) == []


def test_user_without_projects_can_fetch_their_own_avatar(non_member, non_member_api):
    set_avatar(non_member_api)

    assert non_member_api.get(f"/users/{non_member.id}/avatar").status_code == 200


def test_removal_ends_access_to_avatars_in_both_directions(
    project, owner, owner_api, member, member_api
):
    set_avatar(owner_api)
    set_avatar(member_api)

    owner_api.delete(f"/projects/{project.id}/members/{member.id}")

    assert member_api.get(f"/users/{owner.id}/avatar").status_code == 404
    assert owner_api.get(f"/users/{member.id}/avatar").status_code == 404


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"<svg/>", id="svg"),
        pytest.param(build_image((400, 400))[:900], id="truncated"),
        pytest.param(build_image((4100, 4100)), id="too-many-pixels"),
        pytest.param(encode_jpeg_with_damaged_exif(), id="damaged-exif"),
    ],
)
@pytest.mark.filterwarnings("ignore:.*tag 274")
def test_unusable_image_is_refused(owner_api, content):
    assert get_field_errors(set_avatar(owner_api, content)) == {"file": "photo_invalid"}
