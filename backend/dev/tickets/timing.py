"""Times the ticket reader against the bare OCR call. Run it in a fresh process."""

import resource
from collections.abc import Callable
from io import BytesIO
from statistics import median
from timeit import timeit

from django.conf import settings

from dev.tickets.bookings import MULTI_LEG_RETURN, REFERENCE_DATE
from dev.tickets.generator import generate_pdf
from dev.tickets.photos import encode_image, render_first_page, simulate_photo
from tickets.reader.local import LocalTicketReader

REPEAT_COUNT = 3
KIBIBYTES_PER_GIGABYTE = 1e9 / 1024


def measure_reader() -> dict[str, str]:
    # Imported here so that only the measured process loads the OCR runtime.
    from tickets.reader.ocr import get_engine

    pdf = generate_pdf(MULTI_LEG_RETURN, "agency_with_repeats")
    photo = encode_image(simulate_photo(render_first_page(pdf)))
    engine, reader = get_engine(settings.OCR_MODEL_DIRECTORY), LocalTicketReader()
    calls: list[Callable[[], object]] = [
        lambda: reader.read(BytesIO(pdf), REFERENCE_DATE),
        lambda: reader.read(BytesIO(photo), REFERENCE_DATE),
        lambda: engine(photo, return_word_box=False),
    ]
    for call in calls:
        call()
    rounds = [[timeit(call, number=1) for call in calls] for _ in range(REPEAT_COUNT)]
    pdf_seconds, photo_seconds, ocr_seconds = map(median, zip(*rounds, strict=True))
    peak_kibibytes = resource.getrusage(resource.RUSAGE_SELF).ru_maxrss
    return {
        "Bare OCR call, one page": f"{ocr_seconds:.2f} s",
        "Text PDF, 4 legs": f"{pdf_seconds:.3f} s ({pdf_seconds / ocr_seconds:.3f}x bare OCR)",
        "Photo, 4 legs": f"{photo_seconds:.2f} s ({photo_seconds / ocr_seconds:.2f}x bare OCR)",
        "Reader peak memory": f"{peak_kibibytes / KIBIBYTES_PER_GIGABYTE:.2f} GB",
    }
