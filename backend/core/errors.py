"""API errors with a stable `code` that the app translates."""

from typing import Any

from rest_framework import status
from rest_framework.exceptions import APIException


class CodedError(APIException):
    """`attr` names the field at fault; `meta` holds the values for the app's message."""

    def __init__(
        self,
        code: str,
        detail: str,
        *,
        attr: str | None = None,
        meta: dict[str, Any] | None = None,
    ) -> None:
        super().__init__(detail, code)
        self.attr = attr
        self.meta = meta


class InvalidInputError(CodedError):
    status_code = status.HTTP_400_BAD_REQUEST


class ForbiddenError(CodedError):
    status_code = status.HTTP_403_FORBIDDEN


class ConflictError(CodedError):
    status_code = status.HTTP_409_CONFLICT


class TooLargeError(CodedError):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE


class UnavailableError(CodedError):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
