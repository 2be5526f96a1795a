"""Validates the body or the query of a request with a serializer, or raises a 400."""

from typing import Any, TypeVar

from rest_framework.request import Request
from rest_framework.serializers import Serializer

SerializerT = TypeVar("SerializerT", bound=Serializer[Any])


def parse_body(serializer_class: type[Serializer[Any]], request: Request) -> dict[str, Any]:
    return dict(_validate_data(serializer_class, request.data, request).validated_data)


def parse_query(serializer_class: type[SerializerT], request: Request) -> SerializerT:
    """Return the serializer itself, since a query serializer may derive further values."""
    return _validate_data(serializer_class, request.query_params, request)


def _validate_data(serializer_class: type[SerializerT], data: Any, request: Request) -> SerializerT:
    serializer = serializer_class(data=data, context={"request": request})
    serializer.is_valid(raise_exception=True)
    return serializer
