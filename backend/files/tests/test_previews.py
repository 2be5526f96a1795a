import io

import pytest
from PIL import Image

from files.inspection import inspect_file
from files.previews import THUMBNAIL_EDGE_PIXELS, encode_preview, encode_thumbnail
from files.tests.samples import build_camera_photo, build_image, build_pdf


def open_preview(content, encode=encode_preview):
    return Image.open(io.BytesIO(encode(inspect_file(content).first_page)))


@pytest.mark.parametrize("encode", [encode_preview, encode_thumbnail])
@pytest.mark.parametrize("image_format", ["JPEG", "HEIF", "PNG"])
def test_preview_is_an_upright_jpeg_without_location(image_format, encode):
    preview = open_preview(build_camera_photo(image_format), encode)

    assert (preview.format, preview.size, dict(preview.getexif())) == ("JPEG", (80, 120), {})


def test_pdf_thumbnail_shows_its_portrait_page():
    thumbnail = open_preview(build_pdf(), encode_thumbnail)

    assert thumbnail.width < thumbnail.height == THUMBNAIL_EDGE_PIXELS


def test_transparent_pixels_become_white():
    preview = open_preview(build_image("PNG", mode="RGBA", color=(0, 0, 0, 0)))

    assert preview.getpixel((0, 0)) == (255, 255, 255)


def test_16_bit_scan_keeps_its_grey_level():
    preview = open_preview(build_image("PNG", (5000, 20), mode="I;16", color=32768))

    assert preview.getpixel((0, 0)) == (128, 128, 128)


@pytest.mark.parametrize(
    ("image_format", "mode"), [("PNG", "1"), ("PNG", "P"), ("PNG", "LA"), ("JPEG", "CMYK")]
)
def test_scanner_colour_modes_have_a_preview(image_format, mode):
    preview = open_preview(build_image(image_format, (5000, 50), mode=mode))

    assert (preview.mode, preview.size) == ("RGB", (2400, 24))


def test_one_pixel_high_image_has_a_thumbnail():
    thumbnail = open_preview(build_image(size=(2000, 1)), encode_thumbnail)

    assert thumbnail.size == (THUMBNAIL_EDGE_PIXELS, 1)
