import logging
import time
from collections.abc import Callable

from django.conf import settings
from django.http import HttpRequest, HttpResponseBase
from django.middleware.gzip import GZipMiddleware
from django.utils.cache import patch_vary_headers
from isal import igzip
from rest_framework.response import Response

from core.log_formatting import get_route

request_logger = logging.getLogger("walboord.request")

RequestHandler = Callable[[HttpRequest], HttpResponseBase]

COMPRESSIBLE_TYPES = ("text/", "image/svg+xml", "font/ttf")
MIN_COMPRESSED_BYTES = 1000


class TextCompressionMiddleware(GZipMiddleware):
    """Compresses the web app and text downloads. `compress_json` handles the API's responses."""

    def process_response(
        self, request: HttpRequest, response: HttpResponseBase
    ) -> HttpResponseBase:
        if response.get("Content-Type", "").startswith(COMPRESSIBLE_TYPES):
            return super().process_response(request, response)
        return response


def compress_json(get_response: RequestHandler) -> RequestHandler:
    """Compress with ISA-L, which takes a tenth of the time of Django's zlib for 6% more bytes.

    BREACH padding is not needed: without cookies, no other site can make an authenticated request.
    """

    def handle_request(request: HttpRequest) -> HttpResponseBase:
        response = get_response(request)
        if isinstance(response, Response) and len(response.content) >= MIN_COMPRESSED_BYTES:
            patch_vary_headers(response, ["Accept-Encoding"])
            if "gzip" in request.headers.get("Accept-Encoding", ""):
                response.content = igzip.compress(response.content, compresslevel=1)
                response["Content-Encoding"] = "gzip"
                response["Content-Length"] = len(response.content)
        return response

    return handle_request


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
