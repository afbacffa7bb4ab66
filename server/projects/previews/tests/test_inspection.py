from io import BytesIO
from zipfile import ZipFile

import pytest

from projects.previews.inspection import FileInfo, inspect_file
from projects.previews.tests.samples import (
    build_image,
    encode_image,
    encode_jpeg_with_damaged_exif,
    encode_oversized_png,
    encode_pdf,
    encode_rotated_image,
)


@pytest.mark.parametrize(
    ("image_format", "mime_type"),
    [
        ("JPEG", "image/jpeg"),
        ("PNG", "image/png"),
        ("HEIF", "image/heic"),
        ("AVIF", "image/avif"),
        ("WEBP", "image/webp"),
        ("GIF", "image/gif"),
        ("TIFF", "image/tiff"),
        ("BMP", "image/bmp"),
    ],
)
def test_identifies_image_and_its_size(image_format, mime_type):
    file_info = inspect_file(BytesIO(encode_image(build_image(), image_format)))

    assert file_info == FileInfo(mime_type=mime_type, is_image=True, width=400, height=200)


def test_multi_picture_camera_file_is_jpeg():
    content = encode_image(build_image(), "MPO", save_all=True, append_images=[build_image()])

    assert inspect_file(BytesIO(content)).mime_type == "image/jpeg"


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "HEIF", "AVIF", "WEBP", "TIFF"])
def test_reports_upright_size(image_format):
    file_info = inspect_file(BytesIO(encode_rotated_image(image_format)))

    assert (file_info.width, file_info.height) == (200, 400)


def test_reads_size_without_decoding_pixels():
    truncated_content = encode_image(build_image(), "PNG")[:60]

    assert inspect_file(BytesIO(truncated_content)).width == 400


def test_image_over_pixel_limit_is_image():
    assert inspect_file(BytesIO(encode_oversized_png())).is_image


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(encode_pdf(), id="valid"),
        pytest.param(b"\xef\xbb\xbf\r\n" + encode_pdf(), id="leading-whitespace"),
        pytest.param(b"@PJL ENTER LANGUAGE=PDF\r\n" + encode_pdf(), id="leading-text"),
        pytest.param(encode_pdf()[:100], id="damaged"),
        pytest.param(encode_pdf(encrypt="secret"), id="password-protected"),
    ],
)
def test_identifies_pdf(content):
    assert inspect_file(BytesIO(content)) == FileInfo(mime_type="application/pdf", is_pdf=True)


def test_archive_that_contains_pdf_is_not_pdf():
    file = BytesIO()
    with ZipFile(file, "w") as archive:
        archive.writestr("plan.pdf", encode_pdf())

    assert inspect_file(file) == FileInfo()


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"<!doctype html><script>alert(1)</script>", id="html"),
        pytest.param(b'<svg xmlns="http://www.w3.org/2000/svg"/>', id="svg"),
        pytest.param(encode_image(build_image(), "EPS"), id="eps"),
        pytest.param(encode_image(build_image(), "JPEG")[:30], id="truncated-header"),
    ],
)
def test_other_content_is_neither_pdf_nor_image(content):
    assert inspect_file(BytesIO(content)) == FileInfo()


@pytest.mark.filterwarnings("ignore:.*tag 274")
def test_damaged_orientation_tag_raises_no_error():
    assert inspect_file(BytesIO(encode_jpeg_with_damaged_exif())) == FileInfo()


def test_leaves_file_readable_from_start():
    content = encode_image(build_image(), "JPEG")
    file = BytesIO(content)

    inspect_file(file)

    assert file.read() == content
