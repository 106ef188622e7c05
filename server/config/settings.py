"""Settings come from the environment. Every default is safe in production."""

import re
from datetime import timedelta
from pathlib import Path

import environ
import sentry_sdk
from django.core.exceptions import ImproperlyConfigured

from core.error_reporting import build_sentry_options

env = environ.Env()

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
DATA_DIRECTORY: Path = (SERVER_DIRECTORY / env.str("DATA_DIRECTORY")).resolve()

SECRET_KEY = env.str("SECRET_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")

INSTALLED_APPS = ["rest_framework", "drf_spectacular", "collection", "email_delivery"]
MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]
APPEND_SLASH = False
ROOT_URLCONF = "config.urls"
WSGI_APPLICATION = "config.wsgi.application"
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]
TIME_ZONE = "UTC"
USE_I18N = False

# HTTPS and the reverse proxy

TRUSTED_PROXY_COUNT: int = env.int("TRUSTED_PROXY_COUNT", default=0)
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https") if TRUSTED_PROXY_COUNT else None
SECURE_SSL_REDIRECT = env.bool("REQUIRE_HTTPS", default=True)
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True

# Database and files

DATABASES = {"default": {**env.db("DATABASE_URL"), "CONN_MAX_AGE": 60, "CONN_HEALTH_CHECKS": True}}
DATABASES["default"].setdefault("OPTIONS", {}).setdefault("connect_timeout", 5)

MEDIA_URL = "/media/"
MEDIA_ROOT = DATA_DIRECTORY / "media"
STORAGES = {
    "default": {"BACKEND": "django.core.files.storage.FileSystemStorage"},
    # Outside MEDIA_ROOT, because everything in MEDIA_ROOT is public.
    "attachments": {
        "BACKEND": "django.core.files.storage.FileSystemStorage",
        "OPTIONS": {"location": DATA_DIRECTORY / "attachments", "file_permissions_mode": 0o600},
    },
}
DATA_UPLOAD_MAX_NUMBER_FIELDS = 50
DATA_UPLOAD_MAX_NUMBER_FILES = 1

# API

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": [],
    "DEFAULT_PERMISSION_CLASSES": [],
    "UNAUTHENTICATED_USER": None,
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "core.negotiation.JsonOnlyNegotiation",
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "core.errors.handle_api_exception",
    "NUM_PROXIES": TRUSTED_PROXY_COUNT,
}
SPECTACULAR_SETTINGS = {
    "TITLE": "Vanitone API",
    "DESCRIPTION": "Serves the stone collection and emails drawings and quotes.",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
}

# Email

_smtp = env.email("EMAIL_URL")
EMAIL_BACKEND = _smtp["EMAIL_BACKEND"]
EMAIL_HOST = _smtp["EMAIL_HOST"]
EMAIL_PORT = _smtp["EMAIL_PORT"]
EMAIL_HOST_USER = _smtp["EMAIL_HOST_USER"]
EMAIL_HOST_PASSWORD = _smtp["EMAIL_HOST_PASSWORD"]
EMAIL_USE_TLS = _smtp.get("EMAIL_USE_TLS", False)
EMAIL_USE_SSL = _smtp.get("EMAIL_USE_SSL", False)
EMAIL_TIMEOUT = env.int("EMAIL_TIMEOUT_SECONDS", default=30)
DEFAULT_FROM_EMAIL = env.str("EMAIL_FROM_ADDRESS")
# The From and Message-ID headers are built around it.
if not re.fullmatch(r"[^\s<>@]+@[^\s<>@]+", DEFAULT_FROM_EMAIL):
    raise ImproperlyConfigured(
        f"EMAIL_FROM_ADDRESS must be one address without a name, got {DEFAULT_FROM_EMAIL!r}"
    )

SEND_LIMIT_PER_CLIENT: int = env.int("SEND_LIMIT_PER_CLIENT", default=30)
SEND_LIMIT_PER_RECIPIENT: int = env.int("SEND_LIMIT_PER_RECIPIENT", default=20)
SEND_LIMIT_TOTAL: int = env.int("SEND_LIMIT_TOTAL", default=500)
SEND_RETRY_BACKOFF_SECONDS: int = env.int("SEND_RETRY_BACKOFF_SECONDS", default=60)
SEND_CLAIM_TIMEOUT = timedelta(seconds=env.int("SEND_CLAIM_TIMEOUT_SECONDS", default=300))
SEND_RECOVERY_INTERVAL = timedelta(seconds=env.int("SEND_RECOVERY_INTERVAL_SECONDS", default=30))

# Celery

CELERY_BROKER_URL = env.str("REDIS_URL")
CELERY_BROKER_TRANSPORT_OPTIONS = {
    # With no timeouts or with retries, a frozen Redis blocks the request that publishes a task.
    "socket_timeout": 2,
    "socket_connect_timeout": 2,
    "max_retries": 0,
    # With emulation, a worker that holds prefetched tasks can exit when Redis goes away. It is
    # not needed, because `recover_sends_task` enqueues a lost task again from the database.
    "ack_emulation": False,
}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_PUBLISH_RETRY = False
CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_BEAT_SCHEDULE = {
    "recover-sends": {
        "task": "email_delivery.tasks.recover_sends_task",
        "schedule": SEND_RECOVERY_INTERVAL,
        "options": {"expires": SEND_RECOVERY_INTERVAL.total_seconds()},
    },
    "purge-sends": {
        "task": "email_delivery.tasks.purge_sends_task",
        "schedule": timedelta(hours=1),
    },
}

# Logs and error reports

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "class": "core.log_formatting.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        },
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["console"], "level": env.str("LOG_LEVEL", default="INFO")},
}

if sentry_dsn := env.str("SENTRY_DSN", default=""):
    sentry_sdk.init(sentry_dsn, **build_sentry_options())
