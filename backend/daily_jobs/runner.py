"""Runs the jobs in `settings.DAILY_JOBS` and `settings.DAILY_PURGE_JOBS` for each company."""

import logging
from collections.abc import Callable

from django.conf import settings
from django.utils import timezone
from django.utils.module_loading import import_string
from django_scopes import scopes_disabled

from accounts.models import Company
from core.tenancy import company_scope
from daily_jobs.models import DailyRun

logger = logging.getLogger(__name__)

LOCAL_START_HOUR = 7


def list_companies() -> list[Company]:
    with scopes_disabled():
        return list(Company.objects.order_by("created_at"))


def list_due_companies() -> list[Company]:
    """Return the companies past LOCAL_START_HOUR that have no complete run on their local date."""
    with scopes_disabled():
        completion_dates = dict(DailyRun.objects.values_list("company_id", "completed_on"))
    return [
        company
        for company in list_companies()
        if timezone.localtime(timezone=company.zone_info).hour >= LOCAL_START_HOUR
        and completion_dates.get(company.id) != company.get_today()
    ]


def run_company_jobs(company: Company) -> list[str]:
    """Run each job in its own transaction, and return the dotted paths of those that failed."""
    today = company.get_today()
    job_paths = [
        *(settings.DAILY_JOBS if company.subscription_active else []),
        *settings.DAILY_PURGE_JOBS,
    ]
    failed_paths = []
    for job_path in job_paths:
        job: Callable[[Company], None] = import_string(job_path)
        try:
            with company_scope(company.id), timezone.override(company.zone_info):
                job(company)
        except Exception:  # Isolation boundary: no failure may stop another job or company.
            logger.exception("Daily job %s failed for company %s.", job_path, company.id)
            failed_paths.append(job_path)

    if not failed_paths:
        with company_scope(company.id):
            DailyRun.objects.update_or_create(company=company, defaults={"completed_on": today})
    return failed_paths
