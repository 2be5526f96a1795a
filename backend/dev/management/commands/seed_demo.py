from typing import Any
from uuid import UUID

from django.core.management import BaseCommand
from django.utils.module_loading import import_string

from accounts.models import Company, User
from core.tenancy import company_scope
from dev.demo import SEEDERS
from dev.demo.people import DEMO_LOGINS

DEMO_COMPANY_ID = UUID("de000000-0000-4000-8000-000000000001")


class Command(BaseCommand):
    help = "Create the demo company unless it exists, and print its logins."

    def handle(self, *args: Any, **options: Any) -> None:
        with company_scope(DEMO_COMPANY_ID):
            company, is_new = Company.objects.get_or_create(
                id=DEMO_COMPANY_ID, defaults={"name": "Waal Shipping", "phone": "+31 24 555 0100"}
            )
            if is_new:
                for seeder_path in SEEDERS:
                    import_string(seeder_path)(company)

            self.stdout.write(f"Demo logins for {company.name} (the code is printed here):")
            for user in User.objects.filter(email__in=DEMO_LOGINS.values()).order_by("-role"):
                self.stdout.write(f"  {user.role:<8} {user.email:<20} {user.name}")
