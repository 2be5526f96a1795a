from argparse import ArgumentParser
from typing import Any

from accounts.management.company_command import CompanyCommand
from core.live import Audience, close_sockets
from core.tenancy import company_scope


class Command(CompanyCommand):
    help = "Start or end a company's subscription. Ending it ends all access at once."

    def add_arguments(self, parser: ArgumentParser) -> None:
        super().add_arguments(parser)
        parser.add_argument("state", choices=["active", "inactive"])

    def handle(self, *args: Any, **options: Any) -> None:
        company = self.get_company(options)
        company.subscription_active = options["state"] == "active"
        with company_scope(company.id):
            company.save(update_fields=["subscription_active"])
            if not company.subscription_active:
                close_sockets(Audience.for_company(company.id))
        self.stdout.write(f"The subscription of {company.name} is {options['state']}.")
