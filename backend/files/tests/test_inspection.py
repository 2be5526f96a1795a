import pytest

from files.inspection import (
    MAX_FILE_BYTES,
    PREVIEW_EDGE_PIXELS,
    ContentType,
    InvalidFileError,
    inspect_file,
)
from files.tests.samples import build_camera_photo, build_image, build_pdf


@pytest.mark.parametrize(
    ("content", "expected_type"),
    [
        (build_image("JPEG"), ContentType.JPEG),
        (build_image("PNG"), ContentType.PNG),
        (build_image("HEIF"), ContentType.HEIC),
        (build_pdf(page_count=30), ContentType.PDF),
    ],
    ids=["jpeg", "png", "heic", "pdf"],
)
def test_type_comes_from_content(content, expected_type):
    assert inspect_file(content).content_type == expected_type


def build_photo_with_malformed_exif():
    content = bytearray(build_camera_photo())
    orientation_count_offset = 47
    content[orientation_count_offset] = 213
    return bytes(content)


INVALID_FILES = {
    "empty": (b"", "file_empty"),
    "text": (b"Dinner, 42.50", "file_type_unsupported"),
    "one byte": (b"x", "file_type_unsupported"),
    "gif": (build_image("GIF"), "file_type_unsupported"),
    "truncated jpeg": (build_image("JPEG", size=(600, 400))[:900], "file_corrupt"),
    "truncated png": (build_image("PNG", size=(600, 400))[:200], "file_corrupt"),
    "truncated heic": (build_image("HEIF")[:-20], "file_corrupt"),
    "malformed exif": (build_photo_with_malformed_exif(), "file_corrupt"),
    "truncated pdf": (build_pdf()[:200], "file_corrupt"),
    "encrypted pdf": (build_pdf(password="secret"), "file_encrypted"),
    "31 pages": (build_pdf(page_count=31), "file_too_many_pages"),
    "over 10 MB": (build_image().ljust(MAX_FILE_BYTES + 1), "file_too_large"),
}


@pytest.mark.parametrize(("content", "expected_code"), INVALID_FILES.values(), ids=INVALID_FILES)
def test_invalid_file_is_refused_with_its_cause(content, expected_code):
    with pytest.raises(InvalidFileError) as raised:
        inspect_file(content)

    assert raised.value.code == expected_code


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("height", [10_001, 20_001])
def test_image_over_100_megapixels_is_refused(height):
    with pytest.raises(InvalidFileError) as raised:
        inspect_file(build_image("PNG", size=(10_000, height), mode="1"))

    assert raised.value.code == "file_too_many_pixels"


def test_file_of_exactly_10_megabytes_is_accepted():
    assert inspect_file(build_image().ljust(MAX_FILE_BYTES)).content_type == ContentType.JPEG


def test_large_photo_is_scaled_to_preview_size():
    first_page = inspect_file(build_image(size=(6000, 3000))).first_page

    assert first_page.size == (PREVIEW_EDGE_PIXELS, PREVIEW_EDGE_PIXELS // 2)
