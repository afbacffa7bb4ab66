from io import BytesIO

import pytest
from pypdfium2 import PdfDocument
from reportlab.lib import colors
from reportlab.lib.units import inch

from projects.previews.tests.pixels import assert_pixels, read_image
from projects.previews.tests.samples import (
    BLUE,
    RED,
    WHITE,
    build_image,
    create_blank_canvas,
    encode_image,
    encode_pdf,
)


@pytest.mark.parametrize(
    ("page_size", "expected_size"),
    [
        pytest.param((8.5 * inch, 11 * inch), (1700, 2200), id="200-dpi"),
        pytest.param((36 * inch, 18 * inch), (4096, 2048), id="limited-to-4096"),
    ],
)
def test_page_image_size(render_content, page_size, expected_size):
    previews = render_content(encode_pdf(page_size=page_size))

    assert read_image(previews.page_paths[0]).size == expected_size


def test_pages_keep_their_order_and_thumbnail_shows_first(render_content):
    canvas = create_blank_canvas()
    for color in (colors.blue, colors.red):
        canvas.setFillColor(color)
        canvas.rect(0, 0, 144, 72, fill=1)
        canvas.showPage()

    previews = render_content(canvas.getpdfdata())

    assert_pixels(previews.thumbnail_path, {(200, 100): BLUE})
    assert_pixels(previews.page_paths[0], {(200, 100): BLUE})
    assert_pixels(previews.page_paths[1], {(200, 100): RED})


def test_only_first_100_pages_are_rendered(render_content):
    previews = render_content(encode_pdf(page_count=101))

    assert (len(previews.page_paths), previews.total_page_count) == (100, 101)
    assert_pixels(previews.page_paths[-1], {(100, 100): RED})


def test_rotated_page_is_upright(render_content):
    document = PdfDocument(encode_pdf())
    document[0].set_rotation(90)
    buffer = BytesIO()
    document.save(buffer)

    previews = render_content(buffer.getvalue())

    assert_pixels(previews.page_paths[0], {(100, 100): RED, (100, 300): BLUE})


def test_cropped_page_shows_only_crop_box(render_content):
    previews = render_content(encode_pdf(cropBox=(72, 0, 144, 72)))

    assert (previews.width, previews.height) == (200, 200)
    assert_pixels(previews.page_paths[0], {(5, 100): BLUE, (195, 100): BLUE})


def test_scanned_page_shows_its_image(render_content):
    previews = render_content(encode_image(build_image(), "PDF", resolution=200))

    assert_pixels(previews.page_paths[0], {(100, 100): RED, (300, 100): BLUE})


def test_annotation_is_drawn(render_content):
    canvas = create_blank_canvas()
    canvas.highlightAnnotation("Check this wall", (0, 0, 72, 72), Color=[1, 0, 0])
    canvas.showPage()

    previews = render_content(canvas.getpdfdata())

    assert_pixels(previews.page_paths[0], {(100, 100): RED, (300, 100): WHITE})


def test_form_value_is_drawn(render_content):
    canvas = create_blank_canvas()
    canvas.acroForm.textfield(
        value="I", width=144, height=72, fontSize=60, textColor=colors.red, fillColor=colors.white
    )
    canvas.showPage()

    previews = render_content(canvas.getpdfdata())

    assert_pixels(previews.page_paths[0], {(34, 120): RED, (300, 120): WHITE})
