import logging
from collections.abc import Iterator
from contextlib import contextmanager

from core.errors import UnavailableError

logger = logging.getLogger(__name__)


@contextmanager
def convert_storage_errors() -> Iterator[None]:
    """Log an OSError of the block, and raise a 503 that tells the client to retry."""
    try:
        yield
    except OSError as error:
        logger.exception("Could not read or write file storage.")
        raise UnavailableError("storage_unavailable", "File storage is not accessible.") from error
