import pytest
from PIL import Image

JPEG_TOLERANCE = 12


def read_image(path):
    with Image.open(path) as image:
        image.load()
        return image


def assert_pixels(path, expected_colors):
    """Assert the color at each `(x, y)` key of `expected_colors`."""
    image = read_image(path)
    for position, expected_color in expected_colors.items():
        assert image.getpixel(position) == pytest.approx(expected_color, abs=JPEG_TOLERANCE), (
            f"pixel {position} is {image.getpixel(position)}, expected {expected_color}"
        )
