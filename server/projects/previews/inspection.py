"""Identifies a file from its header, without decoding it or trusting its name."""

from dataclasses import dataclass
from typing import BinaryIO

from PIL import ExifTags, Image

from projects.previews.images import open_image

PDF_SIGNATURE = b"%PDF-"
# PDF readers look for the signature in this many leading bytes.
PDF_HEADER_BYTES = 1024
# The EXIF orientations that swap width and height.
TRANSPOSED_ORIENTATIONS = {5, 6, 7, 8}


@dataclass(frozen=True, kw_only=True)
class FileInfo:
    """`width` and `height` are an image's upright size in pixels."""

    mime_type: str | None = None
    is_pdf: bool = False
    is_image: bool = False
    width: int | None = None
    height: int | None = None


def inspect_file(file: BinaryIO) -> FileInfo:
    """Identify `file` as a PDF, an image or neither, and leave it open at position 0."""
    if _has_pdf_signature(file):
        file_info = FileInfo(mime_type="application/pdf", is_pdf=True)
    else:
        file_info = _inspect_image(file)
    file.seek(0)
    return file_info


def _has_pdf_signature(file: BinaryIO) -> bool:
    file.seek(0)
    prefix, signature, _ = file.read(PDF_HEADER_BYTES).partition(PDF_SIGNATURE)
    # Printer drivers and web scripts can prepend text. A binary prefix is an archive's header.
    return bool(signature) and b"\0" not in prefix


def _inspect_image(file: BinaryIO) -> FileInfo:
    try:
        with open_image(file) as image:
            width, height = _get_upright_size(image)
            # Phone cameras write MPO: an ordinary JPEG followed by depth or gain maps.
            mime_type = "image/jpeg" if image.format == "MPO" else image.get_format_mimetype()
    except Image.DecompressionBombError:
        return FileInfo(is_image=True)
    except Exception:
        # Pillow's parsers raise arbitrary types on a malformed header, IndexError among them.
        return FileInfo()
    return FileInfo(mime_type=mime_type, is_image=True, width=width, height=height)


def _get_upright_size(image: Image.Image) -> tuple[int, int]:
    # The base method reads only the header; the PNG override decodes the whole image.
    orientation = Image.Image.getexif(image).get(ExifTags.Base.Orientation)
    # The TIFF plugin has already applied the orientation to `size`.
    if orientation in TRANSPOSED_ORIENTATIONS and image.format != "TIFF":
        return image.height, image.width
    return image.size
