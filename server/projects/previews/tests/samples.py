"""Sample files. Unless stated otherwise, each is red on its left half and blue on its right."""

import struct
import zlib
from io import BytesIO

from PIL import ExifTags, Image
from reportlab.pdfgen.canvas import Canvas

RED = (255, 0, 0)
BLUE = (0, 0, 255)
WHITE = (255, 255, 255)


def build_image(size=(400, 200)):
    width, height = size
    image = Image.new("RGB", size, BLUE)
    image.paste(RED, (0, 0, width // 2, height))
    return image


def encode_image(image, image_format, **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def encode_rotated_image(image_format):
    """Encode 400 x 200 pixels with the EXIF orientation that rotates them 90 degrees clockwise."""
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    return encode_image(build_image(), image_format, exif=exif.tobytes())


def encode_jpeg_with_damaged_exif():
    short_tag, rational_tag = b"\x01\x12\x00\x03", b"\x01\x12\x00\x05"
    return encode_rotated_image("JPEG").replace(short_tag, rational_tag)


def encode_oversized_png():
    """Encode a PNG whose header declares 400 megapixels."""
    content = encode_image(Image.new("1", (1, 1)), "PNG")
    header_chunk = b"IHDR" + struct.pack(">II", 20_000, 20_000) + content[24:29]
    return content[:12] + header_chunk + struct.pack(">I", zlib.crc32(header_chunk)) + content[33:]


def create_blank_canvas(page_size=(144, 72), **options):
    """The default `page_size` renders to 400 x 200 pixels."""
    return Canvas(BytesIO(), pagesize=page_size, **options)


def encode_pdf(*, page_size=(144, 72), page_count=1, **options):
    width, height = page_size
    canvas = create_blank_canvas(page_size, **options)
    for _ in range(page_count):
        for color, left in (("red", 0), ("blue", width / 2)):
            canvas.setFillColor(color)
            canvas.rect(left, 0, width / 2, height, stroke=0, fill=1)
        canvas.showPage()
    return canvas.getpdfdata()
