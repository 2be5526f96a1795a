# The PushSender interface names a parameter `type`.
# ruff: noqa: A002

import logging
from uuid import UUID

logger = logging.getLogger(__name__)


class LogPushSender:
    """A PushSender that only writes to the log."""

    def send(self, user_id: UUID, type: str, ref_id: UUID, language: str) -> None:
        logger.info("Push %s about %s to user %s in %s", type, ref_id, user_id, language)
