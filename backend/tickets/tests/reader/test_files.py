import json
import subprocess
import sys
from io import BytesIO

import pypdfium2
import pytest
from django.conf import settings
from django.core.management import CommandError, call_command
from PIL import Image

from dev.tickets.bookings import ONE_WAY, REFERENCE_DATE
from dev.tickets.generator import generate_pdf
from dev.tickets.photos import encode_image, render_first_page, simulate_photo
from files.inspection import MAX_FILE_BYTES, MAX_PAGE_COUNT, InvalidFileError
from tickets.reader.interface import TicketReading
from tickets.reader.local import LocalTicketReader
from tickets.tests.reader.support import describe_flights, describe_legs

TICKET_PDF = generate_pdf(ONE_WAY, "side_by_side", "nl")


def read_content(content):
    return LocalTicketReader().read(BytesIO(content), REFERENCE_DATE)


def build_rotated_pdf(page_count=1, rotation_degrees=0):
    """Return a PDF with the ticket drawn at `rotation_degrees` on each page."""
    document = pypdfium2.PdfDocument.new()
    ticket = pypdfium2.PdfDocument(TICKET_PDF).page_as_xobject(0, document)
    for _ in range(page_count):
        page, page_object = document.new_page(1800, 1800), ticket.as_pageobject()
        page_object.transform(pypdfium2.PdfMatrix().rotate(rotation_degrees).translate(900, 900))
        page.insert_obj(page_object)
        page.gen_content()
    output = BytesIO()
    document.save(output)
    return output.getvalue()


@pytest.mark.parametrize("rotation_degrees", [90, 180, 270])
def test_rotated_text_layer_is_read(rotation_degrees):
    reading = read_content(build_rotated_pdf(rotation_degrees=rotation_degrees))

    assert describe_legs(reading) == describe_flights(ONE_WAY)


@pytest.mark.parametrize(
    ("image_format", "rotation_degrees"), [("JPEG", 97), ("HEIF", 184), ("PDF", -88)]
)
def test_rotated_photo_or_scan_is_read(image_format, rotation_degrees):
    page = render_first_page(TICKET_PDF).crop((0, 0, 1200, 600))

    reading = read_content(encode_image(simulate_photo(page, rotation_degrees), image_format))

    assert describe_legs(reading) == describe_flights(ONE_WAY)
    assert reading.booking_ref.value == ONE_WAY.booking_ref


@pytest.mark.parametrize("size", [(300, 300), (1, 1), (2000, 2)])
def test_blank_image_gives_empty_reading(size):
    assert read_content(encode_image(Image.new("RGBA", size), "PNG")) == TicketReading()


@pytest.mark.parametrize(
    ("content", "code"),
    [
        (b"", "file_empty"),
        (b"plain text", "file_type_unsupported"),
        (TICKET_PDF[:200], "file_corrupt"),
        (encode_image(Image.new("RGB", (99, 99)))[:200], "file_corrupt"),
        (generate_pdf(ONE_WAY, password="secret"), "file_encrypted"),
        (TICKET_PDF + bytes(MAX_FILE_BYTES), "file_too_large"),
        (build_rotated_pdf(page_count=MAX_PAGE_COUNT + 1), "file_too_many_pages"),
    ],
    ids=lambda value: value if isinstance(value, str) else "",
)
def test_invalid_file_raises_typed_error(content, code):
    with pytest.raises(InvalidFileError) as error:
        read_content(content)

    assert error.value.code == code


def test_command_prints_json_without_environment_or_ocr_runtime(tmp_path):
    path = tmp_path / "ticket.pdf"
    path.write_bytes(TICKET_PDF)
    command = [sys.executable, "-X", "importtime", settings.BASE_DIR / "manage.py", "read_ticket"]

    process = subprocess.run(
        [*command, "--reference-date", "2027-01-18", path],
        env={},
        capture_output=True,
        text=True,
        check=True,
    )

    [leg] = json.loads(process.stdout)["legs"]
    assert leg["departLocal"] == {"value": "2027-01-18T06:00", "confidence": 0.97}
    assert "rapidocr" not in process.stderr


def test_command_names_an_unreadable_file(tmp_path):
    with pytest.raises(CommandError, match=r"Cannot read .*missing\.pdf"):
        call_command("read_ticket", tmp_path / "missing.pdf")
