"""Development settings: every service defaults to this machine, and the environment overrides."""

from config.base_settings import *  # noqa: F403
from config.base_settings import (
    BASE_DIR,
    DATABASE_POOL_SIZE,
    HOURLY_RATE_LIMITS,
    INSTALLED_APPS,
    MIDDLEWARE,
    TICKET_READER,
    WEB_ROOT,
    env,
)
from config.service_settings import build_channel_layers, build_databases, build_email_settings

PORT_OFFSET = env.int("PORT_OFFSET", default=0)

SECRET_KEY = env.str("SECRET_KEY", default="development-only")
DATABASES = build_databases(
    env.str("DATABASE_URL", default="postgres:///walboord_dev"), DATABASE_POOL_SIZE
)
REDIS_URL = CELERY_BROKER_URL = env.str("REDIS_URL", default="redis://127.0.0.1:6379/0")
CHANNEL_LAYERS = build_channel_layers(REDIS_URL)
EMAIL_URL = env.str("EMAIL_URL", default=f"smtp://127.0.0.1:{1025 + PORT_OFFSET}")
globals().update(build_email_settings(EMAIL_URL))
DEFAULT_FROM_EMAIL = "Walboord <walboord@example.com>"

MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR.parent / ".data" / "media"))
PUBLIC_URL = env.str("PUBLIC_URL", default=f"http://localhost:{8081 + PORT_OFFSET}").rstrip("/")
ALLOWED_HOSTS = ["*"]

INSTALLED_APPS = [*INSTALLED_APPS, "dev"]

# Expo's development server has another origin than the API.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOW_ALL_ORIGINS = True
CORS_EXPOSE_HEADERS = ["Content-Disposition", "Retry-After"]

WHITENOISE_ROOT = WEB_ROOT
WHITENOISE_AUTOREFRESH = True

TICKET_READER = env.str("TICKET_READER", default=TICKET_READER)

HOURLY_RATE_LIMITS = dict.fromkeys(HOURLY_RATE_LIMITS, 10000)

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "handlers": {"console": {"class": "logging.StreamHandler"}},
    "root": {"handlers": ["console"], "level": env.str("LOG_LEVEL", default="WARNING")},
    "loggers": {"django": {"level": "ERROR"}, "dev": {"level": "INFO"}},
}
