"""Renders every failure as `{type, errors: [{code, detail, attr, meta?}]}`."""

from typing import Any

import psycopg
from django.apps import apps
from django.core import exceptions as django_exceptions
from django.db import DataError, IntegrityError, OperationalError
from django.http import HttpRequest, JsonResponse
from drf_standardized_errors.formatter import ExceptionFormatter
from drf_standardized_errors.handler import ExceptionHandler
from drf_standardized_errors.types import VALIDATION_ERROR, ErrorResponse
from rest_framework import exceptions, status
from rest_framework.fields import get_error_detail
from rest_framework.response import Response

from core.errors import (
    CodedError,
    ConflictError,
    InvalidInputError,
    TooLargeError,
    UnavailableError,
)
from core.naming import convert_to_camel_case

REQUEST_SIZE_ERRORS = (
    django_exceptions.RequestDataTooBig,
    django_exceptions.TooManyFieldsSent,
    django_exceptions.TooManyFilesSent,
)


class ApiExceptionHandler(ExceptionHandler):
    def convert_known_exceptions(self, exc: Exception) -> Exception:
        if isinstance(exc, REQUEST_SIZE_ERRORS):
            return TooLargeError("request_too_large", "The request body exceeds the size limit.")
        if isinstance(exc, RecursionError):
            return exceptions.ParseError("The request body is nested too deeply.")
        if isinstance(exc, django_exceptions.ValidationError):
            return exceptions.ValidationError(get_error_detail(exc))
        if isinstance(exc, DataError):
            return InvalidInputError("invalid", "A value is out of range or not valid text.")
        if isinstance(exc, IntegrityError):
            return _convert_integrity_error(exc)
        if isinstance(exc, OperationalError):
            return UnavailableError("database_unavailable", "The database failed; retry later.")
        return super().convert_known_exceptions(exc)

    def get_response(self, exc: exceptions.APIException, data: dict[str, Any]) -> Response:
        """An unknown or foreign id in the body is 404, like one in the path; `attr` names it."""
        response = super().get_response(exc, data)
        if any(error["code"] == "does_not_exist" for error in data["errors"]):
            response.status_code = status.HTTP_404_NOT_FOUND
        return response


class ApiExceptionFormatter(ExceptionFormatter):
    def format_error_response(self, error_response: ErrorResponse) -> Any:
        body = super().format_error_response(error_response)
        if isinstance(self.exc, InvalidInputError):
            body["type"] = VALIDATION_ERROR
        for error in body["errors"]:
            if isinstance(self.exc, CodedError):
                error["attr"] = self.exc.attr
                if self.exc.meta is not None:
                    error["meta"] = self.exc.meta
            if error["attr"]:
                error["attr"] = convert_to_camel_case(error["attr"])
        return body


def _convert_integrity_error(error: IntegrityError) -> Exception:
    """Map a violated constraint that declares a `violation_error_code` to a 409 with that code."""
    cause = error.__cause__
    if isinstance(cause, psycopg.errors.ForeignKeyViolation):
        return ConflictError("record_deleted", "A related record was deleted concurrently.")
    constraint_name = cause.diag.constraint_name if isinstance(cause, psycopg.Error) else None
    for model in apps.get_models():
        for constraint in model._meta.constraints:
            if constraint.name == constraint_name and constraint.violation_error_code:
                return ConflictError(
                    constraint.violation_error_code,
                    str(constraint.get_violation_error_message()),
                    attr=getattr(constraint, "fields", [None])[-1],
                )
    return error


def render_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return _render_error(400, "client_error", "bad_request", "The request is malformed.")


def render_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return _render_error(404, "client_error", "not_found", "Not found.")


def render_server_error(request: HttpRequest) -> JsonResponse:
    return _render_error(500, "server_error", "error", "Server Error (500)")


def _render_error(status: int, error_type: str, code: str, detail: str) -> JsonResponse:
    errors = [{"code": code, "detail": detail, "attr": None}]
    return JsonResponse({"type": error_type, "errors": errors}, status=status)
