"""Production settings. docs/operations.md describes each environment variable."""

from urllib.parse import urlsplit

from config.base_settings import *  # noqa: F403
from config.base_settings import CONTENT_SECURITY_POLICY, DATABASE_POOL_SIZE, REST_FRAMEWORK, env
from config.crash_reports import start_crash_reports
from config.service_settings import build_channel_layers, build_databases, build_email_settings

SECRET_KEY = env.str("SECRET_KEY")
DATABASES = build_databases(env.str("DATABASE_URL"), DATABASE_POOL_SIZE)
REDIS_URL = CELERY_BROKER_URL = env.str("REDIS_URL")
CHANNEL_LAYERS = build_channel_layers(REDIS_URL)
globals().update(build_email_settings(env.str("EMAIL_URL")))

MEDIA_ROOT = env.str("MEDIA_ROOT", default="/var/lib/walboord/media")
FILE_UPLOAD_PERMISSIONS = 0o640
FILE_UPLOAD_DIRECTORY_PERMISSIONS = 0o750

PUBLIC_URL = env.str("PUBLIC_URL", default="http://localhost:8000").rstrip("/")
public_address = urlsplit(PUBLIC_URL)
# The loopback names admit a health probe that bypasses the proxy.
ALLOWED_HOSTS = [public_address.hostname, "localhost", "127.0.0.1"]
DEFAULT_FROM_EMAIL = env.str("EMAIL_FROM", default=f"Walboord <no-reply@{public_address.hostname}>")

# HTTPS ends at a reverse proxy, which must set X-Forwarded-Proto and X-Forwarded-For.
is_behind_proxy = public_address.scheme == "https"
if is_behind_proxy:
    SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
    SECURE_SSL_REDIRECT = True
    SECURE_REDIRECT_EXEMPT = [r"^api/health$"]
    SECURE_HSTS_SECONDS = 365 * 24 * 3600
    SECURE_HSTS_INCLUDE_SUBDOMAINS = True
REST_FRAMEWORK = REST_FRAMEWORK | {
    "NUM_PROXIES": env.int("PROXY_COUNT", default=int(is_behind_proxy))
}

SILENCED_SYSTEM_CHECKS = [
    "security.W003",  # No cookie authenticates a request, so there is no CSRF to prevent.
    "security.W021",  # HSTS preloading binds the operator's whole domain, so it is their choice.
]

CONTENT_SECURITY_POLICY = CONTENT_SECURITY_POLICY | {
    "connect-src": [
        *CONTENT_SECURITY_POLICY["connect-src"],
        *env.list("APP_SENTRY_ORIGIN", default=[]),
    ]
}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"json": {"()": "core.log_formatting.JsonFormatter"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "json"}},
    "root": {"handlers": ["console"], "level": env.str("LOG_LEVEL", default="INFO")},
    # The request log already has every 4xx.
    "loggers": {"django": {"handlers": []}, "django.request": {"level": "ERROR"}},
}

if sentry_dsn := env.str("SENTRY_DSN", default=""):
    start_crash_reports(sentry_dsn)
