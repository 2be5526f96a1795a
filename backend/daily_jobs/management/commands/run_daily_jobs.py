from typing import Any

from django.core.management.base import BaseCommand, CommandError

from daily_jobs.runner import list_companies, run_company_jobs


class Command(BaseCommand):
    help = "Run the daily jobs for every company now. A repeated run sends nothing twice."

    def handle(self, *args: Any, **options: Any) -> None:
        companies = list_companies()
        failures = [
            f"{job_path} (company {company.id})"
            for company in companies
            for job_path in run_company_jobs(company)
        ]
        if failures:
            raise CommandError(f"Failed daily jobs: {', '.join(failures)}")
        self.stdout.write(f"Daily jobs completed. Company count: {len(companies)}.")
