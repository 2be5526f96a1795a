from argparse import ArgumentParser
from typing import Any
from uuid import UUID

from django.core.management import BaseCommand, CommandError
from django.db.models import Q
from django_scopes import scopes_disabled

from accounts.models import Company


class CompanyCommand(BaseCommand):
    """An operator command whose first argument names one company."""

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("company", help="The company's id or exact name.")

    def get_company(self, options: dict[str, Any]) -> Company:
        identifier = options["company"]
        try:
            condition = Q(id=UUID(identifier))
        except ValueError:
            condition = Q(name=identifier)
        with scopes_disabled():
            companies = list(Company.objects.filter(condition))
        if not companies:
            raise CommandError(f"No company has the id or name {identifier!r}.")
        if len(companies) > 1:
            company_ids = ", ".join(str(company.id) for company in companies)
            raise CommandError(f"Several companies are named {identifier!r}: {company_ids}.")
        return companies[0]
