import logging
import time
from collections.abc import Callable

from django.conf import settings
from django.http import HttpRequest, HttpResponseBase
from django.middleware.gzip import GZipMiddleware

from core.log_formatting import get_route

request_logger = logging.getLogger("walboord.request")

RequestHandler = Callable[[HttpRequest], HttpResponseBase]

COMPRESSIBLE_TYPES = ("text/", "application/json", "image/svg+xml", "font/ttf")


class TextCompressionMiddleware(GZipMiddleware):
    """Skips photos, PDFs and archives, which are compressed already."""

    def process_response(
        self, request: HttpRequest, response: HttpResponseBase
    ) -> HttpResponseBase:
        if response.get("Content-Type", "").startswith(COMPRESSIBLE_TYPES):
            return super().process_response(request, response)
        return response


def add_default_headers(get_response: RequestHandler) -> RequestHandler:
    policy = " ".join(
        f"{directive} {' '.join(sources)};"
        for directive, sources in settings.CONTENT_SECURITY_POLICY.items()
    )

    def handle_request(request: HttpRequest) -> HttpResponseBase:
        response = get_response(request)
        response.setdefault("Content-Security-Policy", policy)
        response.setdefault("Cache-Control", "no-store")
        return response

    return handle_request


def log_requests(get_response: RequestHandler) -> RequestHandler:
    def handle_request(request: HttpRequest) -> HttpResponseBase:
        start_time = time.perf_counter()
        response = get_response(request)
        fields = {
            "method": request.method,
            "route": get_route(request),
            "status": response.status_code,
            "duration_ms": round((time.perf_counter() - start_time) * 1000, 1),
            "company_id": getattr(getattr(request, "user", None), "company_id", None),
        }
        request_logger.info("request", extra={"fields": fields})
        return response

    return handle_request
