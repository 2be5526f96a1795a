import logging
from typing import TYPE_CHECKING, Any

from django.db import transaction
from kombu.exceptions import OperationalError

if TYPE_CHECKING:
    from celery import Task

logger = logging.getLogger(__name__)


def enqueue_after_commit(job: "Task[Any, Any]", *arguments: Any, **options: Any) -> None:
    """Queue `job` once the transaction commits. An unreachable broker is logged, never raised.

    `options` go to `apply_async`. The job has no company scope: pass it the company id.
    """

    def enqueue_job() -> None:
        try:
            job.apply_async(arguments, **options)
        except OperationalError:
            logger.warning("Dropped job %s: the broker is unreachable.", job.name)

    transaction.on_commit(enqueue_job, robust=True)
