"""Generated files for upload tests."""

import io

import pillow_heif
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import ExifTags, Image
from reportlab.pdfgen.canvas import Canvas

pillow_heif.register_heif_opener()


def build_image(image_format="JPEG", size=(60, 40), mode="RGB", color="white", **save_options):
    output = io.BytesIO()
    Image.new(mode, size, color).save(output, image_format, **save_options)
    return output.getvalue()


def build_camera_photo(image_format="JPEG"):
    """A portrait photo as a phone stores it: landscape pixels, an orientation and a location."""
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (51.0, 50.0, 0.0)}
    return build_image(image_format, size=(120, 80), exif=exif.tobytes())


def build_pdf(page_count=1, password=None):
    output = io.BytesIO()
    canvas = Canvas(output, encrypt=password)
    for _ in range(page_count):
        canvas.drawString(72, 720, "Receipt")
        canvas.showPage()
    canvas.save()
    return output.getvalue()


def build_upload(content=None, name="photo.jpg"):
    return SimpleUploadedFile(name, build_image() if content is None else content)
