"""Production settings."""

from urllib.parse import urlsplit

from config.base_settings import *  # noqa: F403
from config.base_settings import DATABASE_POOL_SIZE, env
from config.service_settings import build_channel_layers, build_databases, build_email_settings

SECRET_KEY = env.str("SECRET_KEY")
DATABASES = build_databases(env.str("DATABASE_URL"), DATABASE_POOL_SIZE)
REDIS_URL = CELERY_BROKER_URL = env.str("REDIS_URL")
CHANNEL_LAYERS = build_channel_layers(REDIS_URL)
globals().update(build_email_settings(env.str("EMAIL_URL")))

MEDIA_ROOT = env.str("MEDIA_ROOT", default="/var/lib/walboord/media")
PUBLIC_URL = env.str("PUBLIC_URL", default="http://localhost:8000").rstrip("/")
ALLOWED_HOSTS = [urlsplit(PUBLIC_URL).hostname]
