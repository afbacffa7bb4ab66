"""Rasterizes PDF pages as a PDF reader shows them."""

import math
from typing import BinaryIO

from PIL import Image
from pypdfium2 import PdfDocument, PdfPage

DOTS_PER_INCH = 200
POINTS_PER_INCH = 72


def open_pdf(file: BinaryIO) -> PdfDocument:
    document = PdfDocument(file)
    # Form values render blank unless this precedes the loading of any page.
    document.init_forms()
    return document


def render_pdf_page(page: PdfPage, *, max_side_pixels: int) -> Image.Image:
    """Render `page` at 200 dpi, or lower where a side would exceed `max_side_pixels`."""
    scale = min(DOTS_PER_INCH / POINTS_PER_INCH, max_side_pixels / max(page.get_size()))
    # `render` rounds sizes up, so a floating-point error in `scale` would add a pixel.
    image: Image.Image = page.render(scale=math.nextafter(scale, 0)).to_pil()
    return image
