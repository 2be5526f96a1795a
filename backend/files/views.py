"""What a resource needs to accept and serve its own files. Files have no route of their own."""

from typing import Any

from django.http import Http404, HttpRequest, HttpResponse, HttpResponseBase
from django.utils.http import content_disposition_header
from djangorestframework_camel_case.parser import CamelCaseJSONParser, CamelCaseMultiPartParser
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from core.negotiation import AnyMediaTypeNegotiation
from core.parsing import parse_query
from core.views import CompanyView
from files.cleanup import discard_uncommitted_files
from files.inspection import ContentType
from files.models import StoredFile
from files.serializers import FileVariant, FileVariantSerializer
from files.storage_errors import convert_storage_errors

file_response_schema = extend_schema(
    parameters=[FileVariantSerializer],
    responses={(200, content_type.value): OpenApiTypes.BINARY for content_type in ContentType},
)


class StoredFileMixin(CompanyView):
    """Accepts multipart bodies, and leaves no content in storage when a request rolls back."""

    parser_classes = [CamelCaseJSONParser, CamelCaseMultiPartParser]
    content_negotiation_class = AnyMediaTypeNegotiation

    def dispatch(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
        with discard_uncommitted_files():
            return super().dispatch(request, *args, **kwargs)


def serve_file(request: Request, stored_file: StoredFile | None) -> HttpResponse:
    """Respond with the `variant` in the query. The caller has checked the owner's permission."""
    if stored_file is None:
        raise Http404
    variant = parse_query(FileVariantSerializer, request).validated_data["variant"]
    # Files are at most 10 MB, and Django buffers a synchronous stream under ASGI anyway.
    with convert_storage_errors(), getattr(stored_file, variant).open("rb") as file:
        content = file.read()

    is_original = variant == FileVariant.ORIGINAL
    filename = stored_file.name + (stored_file.extension if is_original else ".jpg")
    return HttpResponse(
        content,
        content_type=stored_file.content_type if is_original else ContentType.JPEG,
        headers={
            "Content-Disposition": content_disposition_header(False, filename),
            # The app keeps its own copies, which it clears at sign-out.
            "Cache-Control": "private, no-store",
        },
    )
