from argparse import ArgumentParser
from dataclasses import replace
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand

from dev.tickets.bookings import ONE_WAY, parse_flight
from dev.tickets.generator import LAYOUTS, generate_pdf
from dev.tickets.photos import encode_image, render_first_page, simulate_photo
from dev.tickets.values import LANGUAGES


class Command(BaseCommand):
    help = "Write a fictitious ticket: a PDF, or a simulated photo if the file ends in .jpg."
    requires_system_checks = []

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("file", type=Path)
        parser.add_argument("--layout", choices=LAYOUTS, default="side_by_side")
        parser.add_argument("--language", choices=LANGUAGES, default="en")
        parser.add_argument("--passenger", action="append", help="Repeatable.")
        parser.add_argument(
            "--flight",
            action="append",
            type=parse_flight,
            help="Repeatable: 'KL1372 OTP AMS 2027-01-18T06:00 2027-01-18T07:55'.",
        )

    def handle(self, *args: Any, file: Path, **options: Any) -> None:
        booking = replace(
            ONE_WAY,
            passenger_names=tuple(options["passenger"] or ONE_WAY.passenger_names),
            flights=tuple(options["flight"] or ONE_WAY.flights),
        )
        content = generate_pdf(booking, options["layout"], options["language"])
        if file.suffix == ".jpg":
            content = encode_image(simulate_photo(render_first_page(content)))
        file.write_bytes(content)
