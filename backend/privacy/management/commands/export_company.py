from argparse import ArgumentParser
from pathlib import Path
from typing import Any

from django.core.management import CommandError

from accounts.management.company_command import CompanyCommand
from core.tenancy import company_scope
from privacy.export import export_company


class Command(CompanyCommand):
    help = "Write a company's records and files to a new ZIP archive."

    def add_arguments(self, parser: ArgumentParser) -> None:
        super().add_arguments(parser)
        parser.add_argument("output", type=Path, help="The archive's path, which must not exist.")

    def handle(self, *args: Any, **options: Any) -> None:
        company = self.get_company(options)
        try:
            with options["output"].open("xb") as output, company_scope(company.id):
                export_company(output)
        except OSError as error:
            raise CommandError(f"The export failed: {error}") from error
        self.stdout.write(f"Exported {company.name} to {options['output']}.")
