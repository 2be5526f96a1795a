"""Settings shared by every entry point. None of them needs an environment variable."""

from pathlib import Path

import environ
from celery.schedules import crontab

env = environ.Env()

BASE_DIR = Path(__file__).resolve().parent.parent

INSTALLED_APPS = [
    "rest_framework",
    "drf_spectacular",
    "core",
    "accounts",
    "daily_jobs",
    "files",
    "notifications",
    "fleet",
    "planning",
    "expenses",
    "bunker",
    "tasks",
    "tickets",
    "privacy",
    "dashboard",
    "spreadsheets",
]

MIDDLEWARE = [
    "core.middleware.log_requests",
    "core.middleware.add_default_headers",
    "core.middleware.compress_json",
    "core.middleware.TextCompressionMiddleware",
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "whitenoise.middleware.WhiteNoiseMiddleware",
    "django.middleware.common.CommonMiddleware",
    "djangorestframework_camel_case.middleware.CamelCaseMiddleWare",
]

ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]

TIME_ZONE = "UTC"
LANGUAGE_CODE = "en"
LANGUAGES = [("nl", "Nederlands"), ("en", "English"), ("de", "Deutsch")]

# The web export of the app, served at the same origin as the API.
WEB_ROOT = Path(env.str("WEB_ROOT", default=str(BASE_DIR.parent / "mobile" / "dist")))
WHITENOISE_ROOT = WEB_ROOT if WEB_ROOT.is_dir() else None
WHITENOISE_IMMUTABLE_FILE_TEST = r"[.-][0-9a-f]{32}(@\dx)?\.\w+$"
WHITENOISE_MAX_AGE = 0

# react-native-web writes inline styles. Downloaded and picked files are shown from blob: URLs.
CONTENT_SECURITY_POLICY = {
    "default-src": ["'self'"],
    "script-src": ["'self'"],
    "style-src": ["'self'", "'unsafe-inline'"],
    "img-src": ["'self'", "blob:", "data:"],
    "connect-src": ["'self'", "blob:", "data:"],
    "object-src": ["blob:"],
    "frame-src": ["blob:"],
    "base-uri": ["'none'"],
    "form-action": ["'none'"],
    "frame-ancestors": ["'none'"],
}

MAX_ACTIVE_REQUESTS = env.int("MAX_ACTIVE_REQUESTS", default=8)
# One connection for each active request, and two for the access checks of websockets.
DATABASE_POOL_SIZE = MAX_ACTIVE_REQUESTS + 2
EMAIL_TIMEOUT = 10

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.DeviceTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["core.permissions.HasAllowedRole"],
    "DEFAULT_RENDERER_CLASSES": ["core.rendering.CamelCaseRenderer"],
    "DEFAULT_PARSER_CLASSES": ["djangorestframework_camel_case.parser.CamelCaseJSONParser"],
    "DEFAULT_FILTER_BACKENDS": ["django_filters.rest_framework.DjangoFilterBackend"],
    "DEFAULT_PAGINATION_CLASS": "core.pagination.ResultsPagination",
    "DEFAULT_SCHEMA_CLASS": "core.schema.ResponseSchema",
    "DEFAULT_METADATA_CLASS": None,
    # Leaves timestamps to the renderer, which formats them several times faster.
    "DATETIME_FORMAT": None,
    "EXCEPTION_HANDLER": "drf_standardized_errors.handler.exception_handler",
    "NUM_PROXIES": 0,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
    "UNAUTHENTICATED_USER": None,
    "URL_FORMAT_OVERRIDE": None,
}

HOURLY_RATE_LIMITS = {
    "request_code_address": 10,
    "request_code_ip": 120,
    "verify_address": 30,
    "verify_ip": 300,
}

DRF_STANDARDIZED_ERRORS = {
    "EXCEPTION_HANDLER_CLASS": "core.error_handling.ApiExceptionHandler",
    "EXCEPTION_FORMATTER_CLASS": "core.error_handling.ApiExceptionFormatter",
    "ENABLE_IN_DEBUG_FOR_UNHANDLED_EXCEPTIONS": True,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Walboord API",
    "VERSION": "1.1.1",
    "SCHEMA_PATH_PREFIX": "/api",
    "COMPONENT_SPLIT_REQUEST": True,
    "DEFAULT_GENERATOR_CLASS": "core.schema.UnscopedSchemaGenerator",
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_NAME_OVERRIDES": {
        "RoleEnum": "core.roles.Role",
        "RankEnum": "accounts.models.Rank",
        "ExpenseStatusEnum": "expenses.models.ExpenseStatus",
        "ExpenseCategoryEnum": "expenses.models.ExpenseCategory",
        "NotificationTypeEnum": "notifications.messages.NotificationType",
        "NotificationTargetEnum": "notifications.messages.NotificationTarget",
        "TaskStatusEnum": "tasks.models.TaskStatus",
        "RoleOnBoardEnum": "planning.models.RoleOnBoard",
        "AbsenceKindEnum": "planning.models.AbsenceKind",
        "AbsenceStatusEnum": "planning.models.AbsenceStatus",
        "CertificateKindEnum": "planning.models.CertificateKind",
        "CertificateStatusEnum": "planning.serializers.certificates.CertificateStatus",
        "ConflictCodeEnum": "planning.reads.conflicts.ConflictCode",
        "CoverageKindEnum": "planning.rules.coverage.CoverageKind",
        "ReasonCodeEnum": "planning.rules.eligibility.ReasonCode",
        "ImportKindEnum": "spreadsheets.imports.services.ImportKind",
        "RowActionEnum": "spreadsheets.imports.importer.RowAction",
        "GapFillStatusEnum": "planning.models.GapFillStatus",
        "TicketStatusEnum": "tickets.models.TicketStatus",
        "FlightWarningEnum": "planning.rules.flights.FlightWarning",
    },
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.contrib.djangorestframework_camel_case.camelize_serializer_fields",
        "drf_spectacular.hooks.postprocess_schema_enums",
        "core.schema.add_shared_responses",
    ],
}

CELERY_TASK_DEFAULT_QUEUE = "default"
CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
# A request must not wait for an unreachable broker; a worker reconnects without limit.
CELERY_TASK_PUBLISH_RETRY = False
CELERY_BROKER_TRANSPORT_OPTIONS: dict[str, object] = {
    "max_retries": 0,
    "socket_connect_timeout": 1,
    "socket_timeout": 3,
}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_BROKER_CONNECTION_RETRY_ON_STARTUP = True
CELERY_BEAT_SCHEDULE = {
    "purge-rate-limit-windows": {
        "task": "accounts.jobs.purge_rate_limit_windows",
        "schedule": crontab(minute="30"),
    },
    "deliver-pending-invitations": {
        "task": "accounts.jobs.deliver_pending_invitations",
        "schedule": crontab(),
        "options": {"expires": 60},
    },
    "dispatch-daily-jobs": {
        "task": "daily_jobs.jobs.dispatch_daily_jobs",
        "schedule": crontab(minute="0"),
    },
    "send-overdue-notifications": {
        "task": "notifications.jobs.send_overdue_notifications",
        "schedule": crontab(),
        "options": {"expires": 60},
    },
}

PUSH_SENDER = "notifications.push.WebsocketPushSender"

TICKET_READER = "tickets.reader.local.LocalTicketReader"
# None selects the models bundled with rapidocr.
OCR_MODEL_DIRECTORY = env.str("OCR_MODEL_DIRECTORY", default=None)

# Dotted paths of idempotent `(company: Company) -> None` functions. Each runs every morning in the
# company's scope and time zone. Purge jobs also run for a company without a subscription.
DAILY_JOBS = [
    "bunker.reminders.send_bunker_reminders",
    "tasks.reminders.send_task_reminders",
    "planning.services.certificate_reminders.send_certificate_reminders",
]
DAILY_PURGE_JOBS = [
    "planning.gap_filling.lifecycle.purge_gap_fills",
    "tickets.services.purge_drafts",
    "privacy.retention.purge_expired_records",
    "privacy.retention.purge_orphaned_files",
]
