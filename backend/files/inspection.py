"""Identifies an upload by its content, enforces the limits and decodes its first page."""

import io
import struct
import threading
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from enum import StrEnum

import pillow_heif
import pypdfium2
from PIL import Image, ImageOps

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_PIXEL_COUNT = 100_000_000
MAX_PAGE_COUNT = 30
PREVIEW_EDGE_PIXELS = 2400
# Pillow and libheif have no common error class for malformed pixels or metadata.
DECODING_ERRORS = (
    OSError,
    EOFError,
    LookupError,
    RuntimeError,
    SyntaxError,
    TypeError,
    ValueError,
    struct.error,
)

# PDFium is not thread-safe, and daphne runs views in several threads.
pdfium_lock = threading.Lock()
# An image at the pixel limit takes 400 MB to decode.
_decoder_slots = threading.BoundedSemaphore(2)

pillow_heif.register_heif_opener()
Image.MAX_IMAGE_PIXELS = MAX_PIXEL_COUNT


class ContentType(StrEnum):
    PDF = "application/pdf"
    JPEG = "image/jpeg"
    PNG = "image/png"
    HEIC = "image/heic"


class InvalidFileError(Exception):
    """An upload that cannot be stored. `code` is the API error code."""

    def __init__(self, code: str, detail: str) -> None:
        super().__init__(detail)
        self.code = code


@dataclass(frozen=True)
class InspectedFile:
    content_type: ContentType
    first_page: Image.Image
    """Upright, and at most PREVIEW_EDGE_PIXELS on its longer edge."""


def inspect_file(content: bytes) -> InspectedFile:
    """Raises InvalidFileError unless `content` is a readable PDF or image within the limits."""
    validate_file_size(len(content))
    content_type = detect_content_type(content)
    decode = _render_first_pdf_page if content_type is ContentType.PDF else _decode_image
    with _decoder_slots:
        return InspectedFile(content_type, decode(content))


def validate_file_size(byte_count: int) -> None:
    if byte_count == 0:
        raise InvalidFileError("file_empty", "The file is empty.")
    if byte_count > MAX_FILE_BYTES:
        raise InvalidFileError("file_too_large", f"The file exceeds {MAX_FILE_BYTES} bytes.")


def detect_content_type(content: bytes) -> ContentType:
    if content.startswith(b"\xff\xd8\xff"):
        return ContentType.JPEG
    if content.startswith(b"\x89PNG\r\n\x1a\n"):
        return ContentType.PNG
    if pillow_heif.get_file_mimetype(content).startswith(("image/heic", "image/heif")):
        return ContentType.HEIC
    # PDF readers accept the header anywhere in the first kilobyte.
    if b"%PDF-" in content[:1024]:
        return ContentType.PDF
    raise InvalidFileError("file_type_unsupported", "The file is not a PDF, JPEG, PNG or HEIC.")


def _decode_image(content: bytes) -> Image.Image:
    too_many_pixels = InvalidFileError(
        "file_too_many_pixels", f"The image exceeds {MAX_PIXEL_COUNT} pixels."
    )
    try:
        image: Image.Image = Image.open(io.BytesIO(content), formats=["JPEG", "PNG", "HEIF"])
        # Pillow only warns until the image has twice MAX_IMAGE_PIXELS.
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise too_many_pixels
        image = _convert_for_resampling(image)
        image.thumbnail((PREVIEW_EDGE_PIXELS, PREVIEW_EDGE_PIXELS), reducing_gap=1.0)
        return ImageOps.exif_transpose(image)
    except Image.DecompressionBombError as error:
        raise too_many_pixels from error
    except DECODING_ERRORS as error:
        raise InvalidFileError("file_corrupt", "The image cannot be decoded.") from error


def _convert_for_resampling(image: Image.Image) -> Image.Image:
    """Pillow resizes these modes, which scanners write, without smoothing or not at all."""
    if image.mode == "I;16":
        # convert() clips 16-bit samples instead of scaling them.
        return image.point(lambda sample: sample / 256).convert("L")
    target_mode = {"1": "L", "P": "RGBA"}.get(image.mode)
    return image.convert(target_mode) if target_mode else image


def _render_first_pdf_page(content: bytes) -> Image.Image:
    with open_pdf(content) as document:
        return render_page(document[0], PREVIEW_EDGE_PIXELS)


def render_page(page: pypdfium2.PdfPage, edge_pixels: int) -> Image.Image:
    bitmap = page.render(scale=(edge_pixels - 1) / max(page.get_size()))
    image: Image.Image = bitmap.to_pil().copy()
    bitmap.close()
    return image


@contextmanager
def open_pdf(content: bytes) -> Iterator[pypdfium2.PdfDocument]:
    """Holds pdfium_lock, and turns a PDFium error inside the block into InvalidFileError."""
    try:
        with pdfium_lock, pypdfium2.PdfDocument(content) as document:
            if len(document) > MAX_PAGE_COUNT:
                raise InvalidFileError(
                    "file_too_many_pages", f"The PDF exceeds {MAX_PAGE_COUNT} pages."
                )
            yield document
    except pypdfium2.PdfiumError as error:
        if error.err_code in {pypdfium2.raw.FPDF_ERR_PASSWORD, pypdfium2.raw.FPDF_ERR_SECURITY}:
            raise InvalidFileError("file_encrypted", "The PDF requires a password.") from error
        raise InvalidFileError("file_corrupt", "The PDF cannot be opened.") from error
