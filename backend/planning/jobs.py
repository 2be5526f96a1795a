from celery import shared_task

from planning.gap_filling.lifecycle import MAX_TIME_LIMIT_SECONDS, RUN_TIMEOUT_MARGIN, GapFillRun


@shared_task(time_limit=MAX_TIME_LIMIT_SECONDS + RUN_TIMEOUT_MARGIN.seconds)
def solve_gaps(company_id: str, gap_fill_id: str) -> None:
    GapFillRun(company_id, gap_fill_id).execute()
