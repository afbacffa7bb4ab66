"""Converts raster images to upright, opaque sRGB JPEGs."""

from contextlib import suppress
from io import BytesIO
from pathlib import Path
from typing import BinaryIO

from PIL import Image, ImageCms, ImageFile, ImageOps
from PIL.TiffImagePlugin import TiffImageFile
from pillow_heif.as_plugin import register_heif_opener

# Pillow also reads rarely audited formats, and EPS by starting Ghostscript.
IMAGE_FORMATS = ("JPEG", "PNG", "AVIF", "HEIF", "WEBP", "GIF", "TIFF", "BMP")
JPEG_QUALITY = 85

register_heif_opener()


def open_image(file: BinaryIO) -> ImageFile.ImageFile:
    return Image.open(file, formats=IMAGE_FORMATS)


def count_image_pages(file: BinaryIO) -> int:
    """Count the pages of a scanned TIFF. Further frames of any other format are not pages."""
    source = open_image(file)
    return source.n_frames if isinstance(source, TiffImageFile) else 1


def render_image(file: BinaryIO, *, page_index: int = 0, max_side_pixels: int) -> Image.Image:
    """Decode one page of `file`, reduced to at most `max_side_pixels` on each side."""
    source = open_image(file)
    # A HEIF file opens at its primary frame, whose index need not be 0.
    if page_index > 0:
        source.seek(page_index)
    ImageOps.exif_transpose(source, in_place=True)
    image = _convert_to_opaque_8_bit(source)
    image.thumbnail((max_side_pixels, max_side_pixels), Image.Resampling.LANCZOS)
    return _convert_to_srgb(image, icc_profile=source.info.get("icc_profile"))


def save_jpeg(image: Image.Image, output: Path | BinaryIO) -> None:
    # Pillow copies some metadata, such as the comment, from `info` to the output.
    image.info.clear()
    image.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True)


def _convert_to_opaque_8_bit(image: Image.Image) -> Image.Image:
    if image.mode.startswith("I;16"):
        # `convert` alone clips 16-bit samples at 255 instead of scaling them.
        return image.convert("I").point(lambda sample: sample / 256).convert("L")
    if image.has_transparency_data:
        foreground = image.convert("RGBA")
        background = Image.new("RGB", image.size, "white")
        background.paste(foreground, mask=foreground)
        return background
    if image.mode in {"1", "P"}:
        # Pillow resizes these modes by dropping pixels, which erases the thin lines of a plan.
        return image.convert("RGB")
    return image


def _convert_to_srgb(image: Image.Image, *, icc_profile: bytes | None) -> Image.Image:
    if icc_profile:
        # A profile that is damaged or does not match `image.mode` is ignored, as in browsers.
        with suppress(ImageCms.PyCMSError):
            transform = ImageCms.buildTransform(
                BytesIO(icc_profile), ImageCms.createProfile("sRGB"), image.mode, "RGB"
            )
            return transform.apply(image)
    return image.convert("RGB")
