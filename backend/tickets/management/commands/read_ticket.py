import json
from argparse import ArgumentParser
from dataclasses import asdict
from datetime import date
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError
from django.utils import timezone
from djangorestframework_camel_case.util import camelize

from files.inspection import InvalidFileError
from tickets.reader.local import LocalTicketReader


class Command(BaseCommand):
    help = "Print the fields read from a ticket (PDF, JPEG, PNG or HEIC) as JSON."
    requires_system_checks = []

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("file", type=Path)
        parser.add_argument(
            "--reference-date",
            type=date.fromisoformat,
            help="YYYY-MM-DD. A date without a year gets the nearest one. Default: today.",
        )

    def handle(self, *args: Any, file: Path, reference_date: date | None, **options: Any) -> None:
        try:
            with file.open("rb") as stream:
                reading = LocalTicketReader().read(stream, reference_date or timezone.localdate())
        except (OSError, InvalidFileError) as error:
            raise CommandError(f"Cannot read {file}: {error}") from error
        self.stdout.write(json.dumps(camelize(asdict(reading)), indent=2))
