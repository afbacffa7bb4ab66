import posixpath
from io import BytesIO
from typing import BinaryIO
from uuid import UUID, uuid4

from django.db import transaction
from django.http import Http404
from PIL import Image, ImageOps

from accounts.models import User
from accounts.services.users import lock_user
from core.errors import ErrorCode, InvalidField
from core.services.files import keep_staged_file, schedule_file_deletion, stage_file
from profiles.services.profiles import publish_profile_changed
from projects.models import Membership
from projects.previews.images import render_image, save_jpeg
from projects.selectors.memberships import select_project_ids

MAX_AVATAR_SIDE_PIXELS = 512
# A phone camera's resolution. A small file can declare far more, and is decoded in this process.
MAX_SOURCE_PIXELS = 16_000_000
SOURCE_FORMATS = ["JPEG", "PNG", "WEBP"]


def get_avatar_key(*, user_id: UUID, viewer: User) -> str:
    """Return the storage key of an avatar, if its user is `viewer` or shares a project."""
    shared_memberships = Membership.objects.current().filter(
        user_id=user_id, project__in=select_project_ids(user=viewer)
    )
    if user_id != viewer.id and not shared_memberships.exists():
        raise Http404
    version = User.objects.filter(id=user_id).values_list("avatar_version", flat=True).first()
    if version is None:
        raise Http404
    return _build_storage_key(version)


def set_avatar(*, user: User, file: BinaryIO) -> User:
    version = uuid4()
    storage_key = _build_storage_key(version)
    with stage_file(storage_key=storage_key, content=_encode_avatar(file)), transaction.atomic():
        user = _replace_avatar(user, version)
        keep_staged_file(storage_key=storage_key)
    return user


@transaction.atomic
def delete_avatar(*, user: User) -> User:
    return _replace_avatar(user, version=None)


def schedule_avatar_deletion(user: User) -> None:
    if user.avatar_version:
        directory = posixpath.dirname(_build_storage_key(user.avatar_version))
        schedule_file_deletion(directories=[directory])


def _replace_avatar(user: User, version: UUID | None) -> User:
    user = lock_user(user_id=user.id)
    schedule_avatar_deletion(user)
    user.avatar_version = version
    user.save(update_fields=["avatar_version"])
    publish_profile_changed(user)
    return user


def _build_storage_key(version: UUID) -> str:
    return f"avatars/{version}/avatar.jpg"


def _encode_avatar(file: BinaryIO) -> BytesIO:
    """Return an upright, square JPEG without the metadata of `file`."""
    try:
        width, height = Image.open(file, formats=SOURCE_FORMATS).size
        if width * height > MAX_SOURCE_PIXELS:
            raise Image.DecompressionBombError
        image = render_image(file, max_side_pixels=max(width, height))
    except Exception:
        # Pillow's parsers raise arbitrary types on a malformed file.
        detail = f"file must be a JPEG, PNG or WebP image of at most {MAX_SOURCE_PIXELS} pixels"
        raise InvalidField("file", detail, ErrorCode.PHOTO_INVALID) from None

    side_pixels = min(MAX_AVATAR_SIDE_PIXELS, width, height)
    output = BytesIO()
    save_jpeg(ImageOps.fit(image, (side_pixels, side_pixels)), output)
    return output
