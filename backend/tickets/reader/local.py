"""The production `TicketReader`: it runs on this server and uses no network."""

from collections.abc import Sequence
from datetime import date
from typing import IO

import pypdfium2
from django.conf import settings
from PIL.Image import Image

from files import inspection
from files.previews import flatten_image
from tickets.reader import pdf
from tickets.reader.barcode import BoardingPass, find_boarding_passes
from tickets.reader.boarding_passes import merge_boarding_passes
from tickets.reader.interface import CONFIDENCE_THRESHOLD, TicketReading
from tickets.reader.layout import Word
from tickets.reader.ocr_repair import repair_word
from tickets.reader.parser import parse_ticket

RENDER_EDGE_PIXELS = 2000
MAX_RENDERED_PAGE_COUNT = 4
MIN_TEXT_LAYER_WORD_COUNT = 10


def recognize_image(image: Image) -> tuple[list[Word], list[BoardingPass]]:
    # Imported here to keep the OCR runtime out of processes that read no photo.
    from tickets.reader import ocr

    page = ocr.recognize_page(image, settings.OCR_MODEL_DIRECTORY)
    return list(map(repair_word, page.words)), find_boarding_passes(image, page.rotation_degrees)


def is_complete(reading: TicketReading) -> bool:
    fields = [reading.booking_ref]
    for leg in reading.legs:
        fields += [leg.flight_no, leg.from_airport, leg.to_airport, leg.depart_local]
    return bool(reading.legs and reading.passenger_names) and all(
        field and field.confidence >= CONFIDENCE_THRESHOLD for field in fields
    )


def read_photo(photo: Image, reference_date: date) -> TicketReading:
    words, passes = recognize_image(flatten_image(photo))
    return merge_boarding_passes(parse_ticket([words], reference_date), passes, reference_date)


def read_pdf(pages: Sequence[pypdfium2.PdfPage], reference_date: date) -> TicketReading:
    """Use the text layer, and render pages for barcodes or OCR only if it leaves gaps."""
    page_words = [pdf.extract_words(page) for page in pages]
    reading = parse_ticket(page_words, reference_date)
    are_scanned = [len(words) < MIN_TEXT_LAYER_WORD_COUNT for words in page_words]
    has_scanned_page = any(
        is_scanned and pdf.has_large_image(page)
        for page, is_scanned in zip(pages, are_scanned, strict=True)
    )
    if is_complete(reading) and not has_scanned_page:
        return reading
    passes: list[BoardingPass] = []
    is_ocr_used = False
    for index, page in enumerate(pages[:MAX_RENDERED_PAGE_COUNT]):
        image = inspection.render_page(page, RENDER_EDGE_PIXELS).convert("RGB")
        if are_scanned[index] or (not reading.legs and pdf.has_large_image(page)):
            page_words[index], page_passes = recognize_image(image)
            passes += page_passes
            is_ocr_used = True
        else:
            passes += find_boarding_passes(image)
    if is_ocr_used:
        reading = parse_ticket(page_words, reference_date)
    return merge_boarding_passes(reading, passes, reference_date)


class LocalTicketReader:
    def read(self, file: IO[bytes], reference_date: date) -> TicketReading:
        content = file.read(inspection.MAX_FILE_BYTES + 1)
        inspection.validate_file_size(len(content))
        if inspection.detect_content_type(content) is not inspection.ContentType.PDF:
            return read_photo(inspection.inspect_file(content).first_page, reference_date)
        with inspection.open_pdf(content) as document:
            return read_pdf(list(document), reference_date)
