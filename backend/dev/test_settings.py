"""Settings for pytest: real PostgreSQL, with jobs and live events kept in the process."""

from dev.settings import *  # noqa: F403

CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True
PUSH_SENDER = "dev.push.LogPushSender"
TICKET_READER = "dev.tickets.readers.FixedTicketReader"
