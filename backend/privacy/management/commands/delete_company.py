from argparse import ArgumentParser
from typing import Any

from django.core.management import CommandError

from accounts.management.company_command import CompanyCommand
from privacy.erasure import delete_company


class Command(CompanyCommand):
    help = "Irreversibly delete a company whose subscription has ended, with its records and files."

    def add_arguments(self, parser: ArgumentParser) -> None:
        super().add_arguments(parser)
        parser.add_argument("--yes", action="store_true", help="Confirm the deletion.")

    def handle(self, *args: Any, **options: Any) -> None:
        company = self.get_company(options)
        if company.subscription_active:
            raise CommandError(f"End the subscription of {company.name} with set_subscription.")
        if not options["yes"]:
            raise CommandError(f"Pass --yes to delete {company.name} ({company.id}).")
        delete_company(company)
        self.stdout.write(f"Deleted {company.name}.")
