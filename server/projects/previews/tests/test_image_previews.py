import pytest
from PIL import ExifTags, Image, ImageCms

from projects.previews.tests.pixels import assert_pixels, read_image
from projects.previews.tests.samples import (
    BLUE,
    RED,
    WHITE,
    build_image,
    encode_image,
    encode_rotated_image,
)


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [
        ("JPEG", "RGB"),
        ("JPEG", "CMYK"),
        ("HEIF", "RGB"),
        ("AVIF", "RGB"),
        ("WEBP", "RGB"),
        ("GIF", "P"),
    ],
)
def test_image_keeps_its_colors(render_content, image_format, mode):
    previews = render_content(encode_image(build_image().convert(mode), image_format))

    assert_pixels(previews.page_paths[0], {(100, 100): RED, (300, 100): BLUE})


def test_small_image_is_one_page_of_its_own_size(render_content):
    previews = render_content(encode_image(build_image(), "PNG"))

    assert [read_image(path).size for path in previews.page_paths] == [(400, 200)]
    assert previews.total_page_count == 1


def test_each_page_of_a_scanned_tiff_is_rendered(render_content):
    second_page = Image.new("1", (200, 400), 1)

    previews = render_content(
        encode_image(build_image(), "TIFF", compression="tiff_lzw", append_images=[second_page])
    )

    assert [read_image(path).size for path in previews.page_paths] == [(400, 200), (200, 400)]


@pytest.mark.parametrize("image_format", ["GIF", "MPO"])
def test_further_frames_of_other_formats_are_not_pages(render_content, image_format):
    second_frame = Image.new("RGB", (400, 200))

    previews = render_content(
        encode_image(build_image(), image_format, append_images=[second_frame])
    )

    assert previews.total_page_count == 1


def test_large_image_is_reduced(render_content):
    previews = render_content(encode_image(build_image((5000, 1250)), "JPEG"))

    assert (previews.width, previews.height) == (4096, 1024)
    assert read_image(previews.thumbnail_path).size == (720, 180)
    assert_pixels(previews.thumbnail_path, {(180, 90): RED, (540, 90): BLUE})


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF", "TIFF"])
def test_rotated_image_is_upright(render_content, image_format):
    previews = render_content(encode_rotated_image(image_format))

    assert_pixels(previews.page_paths[0], {(100, 100): RED, (100, 300): BLUE})


@pytest.mark.parametrize("mode", ["RGBA", "P"])
def test_transparent_png_has_white_background(render_content, mode):
    image = build_image().convert("RGBA")
    image.paste((0, 0, 0, 0), (200, 0, 400, 200))

    previews = render_content(encode_image(image.convert(mode), "PNG"))

    assert_pixels(previews.page_paths[0], {(100, 100): RED, (300, 100): WHITE})


def test_16_bit_samples_are_scaled(render_content):
    previews = render_content(encode_image(Image.new("I;16", (40, 40), 0x8000), "PNG"))

    assert_pixels(previews.page_paths[0], {(20, 20): (128, 128, 128)})


def test_reduced_bilevel_scan_keeps_thin_lines(render_content):
    image = Image.new("1", (8192, 64), 1)
    image.paste(0, (4000, 0, 4001, 64))

    previews = render_content(encode_image(image, "TIFF"))

    assert_pixels(previews.page_paths[0], {(2000, 16): (140, 140, 140)})


def test_color_profile_is_applied(render_content):
    srgb_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    red_blue_swapped_profile = (
        srgb_profile.replace(b"rXYZ", b"_XYZ").replace(b"bXYZ", b"rXYZ").replace(b"_XYZ", b"bXYZ")
    )
    content = encode_image(build_image(), "JPEG", icc_profile=red_blue_swapped_profile)

    previews = render_content(content)

    assert_pixels(previews.page_paths[0], {(100, 100): BLUE, (300, 100): RED})


def test_damaged_color_profile_is_ignored(render_content):
    previews = render_content(encode_image(build_image(), "JPEG", icc_profile=b"damaged"))

    assert_pixels(previews.page_paths[0], {(100, 100): RED, (300, 100): BLUE})


def test_previews_are_jpeg_without_metadata(render_content):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (45.0, 31.0, 0.0)}
    content = encode_image(build_image(), "JPEG", exif=exif, comment="private", xmp=b"<private/>")

    previews = render_content(content)

    for image in map(read_image, [previews.thumbnail_path, *previews.page_paths]):
        assert image.format == "JPEG"
        assert image.info.keys().isdisjoint({"exif", "comment", "xmp", "icc_profile"})
