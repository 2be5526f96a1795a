from celery import shared_task

from tickets.extraction import EXTRACTION_TIMEOUT, run_extraction


@shared_task(time_limit=EXTRACTION_TIMEOUT.seconds)
def extract_ticket(company_id: str, ticket_id: str) -> None:
    run_extraction(company_id, ticket_id)
