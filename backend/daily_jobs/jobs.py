from celery import shared_task

from accounts.models import Company
from core.tenancy import company_scope
from daily_jobs.runner import list_due_companies, run_company_jobs


@shared_task
def dispatch_daily_jobs() -> None:
    """Queue a run for each due company. Beat calls this hourly, so a missed run is retried."""
    for company in list_due_companies():
        run_daily_jobs_for_company.delay(str(company.id))


@shared_task
def run_daily_jobs_for_company(company_id: str) -> None:
    with company_scope(company_id):
        company = Company.objects.get()
    run_company_jobs(company)
