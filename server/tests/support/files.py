from io import BytesIO

from PIL import ExifTags, Image
from reportlab.pdfgen.canvas import Canvas


def build_image(size=(80, 60), image_format="JPEG", *, orientation=None):
    exif = Image.Exif()
    if orientation:
        exif[ExifTags.Base.Orientation] = orientation
        exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}
    output = BytesIO()
    Image.new("RGB", size, "tan").save(output, image_format, exif=exif)
    return output.getvalue()


def build_pdf(text="Level 1", page_count=1):
    output = BytesIO()
    canvas = Canvas(output, pagesize=(144, 72))
    for _ in range(page_count):
        canvas.drawString(10, 30, text)
        canvas.showPage()
    canvas.save()
    return output.getvalue()


def list_stored_files(media_root):
    return sorted(path.name for path in media_root.rglob("*") if path.is_file())
