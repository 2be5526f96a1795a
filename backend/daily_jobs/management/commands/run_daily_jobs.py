from typing import Any
from uuid import UUID

from django.core.management.base import BaseCommand, CommandError, CommandParser

from daily_jobs.runner import list_companies, run_company_jobs


class Command(BaseCommand):
    help = "Run the daily jobs for every company now. A repeated run sends nothing twice."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--company-id", type=UUID, help="Run them for this company only.")

    def handle(self, *args: Any, company_id: UUID | None, **options: Any) -> None:
        companies = [company for company in list_companies() if company_id in (None, company.id)]
        if company_id and not companies:
            raise CommandError(f"No company has the id {company_id}.")
        failures = [
            f"{job_path} (company {company.id})"
            for company in companies
            for job_path in run_company_jobs(company)
        ]
        if failures:
            raise CommandError(f"Failed daily jobs: {', '.join(failures)}")
        self.stdout.write(f"Daily jobs completed. Company count: {len(companies)}.")
