"""Describes a response of TypedDicts and `RowPayload`s in OpenAPI.

Large reads return these directly, which is several times faster than running a serializer.
Deriving their schema from the type that mypy checks keeps the two in step.
"""

from datetime import date, datetime
from enum import Enum
from functools import cache
from types import NoneType
from typing import Any, get_args, get_origin, get_type_hints, is_typeddict
from uuid import UUID

from django.db.models import Choices
from rest_framework import serializers

from core.rendering import RowPayload

SerializerClass = type[serializers.Serializer[Any]]
AnyField = serializers.Field[Any, Any, Any, Any]

SCALAR_FIELDS: dict[type, type[AnyField]] = {
    bool: serializers.BooleanField,
    date: serializers.DateField,
    datetime: serializers.DateTimeField,
    float: serializers.FloatField,
    int: serializers.IntegerField,
    str: serializers.CharField,
    UUID: serializers.UUIDField,
}


@cache
def describe_payload(payload_type: type, extends: SerializerClass | None = None) -> SerializerClass:
    """Return a serializer for `extend_schema`, named after `payload_type` less "Payload".

    With `extends`, it describes that serializer's output merged with the payload.
    """
    fields = extends().get_fields() if extends else {}
    fields |= {name: _build_field(hint) for name, hint in get_type_hints(payload_type).items()}
    name = f"{payload_type.__name__.removesuffix('Payload')}Serializer"
    return type(name, (serializers.Serializer,), fields)


def _build_field(hint: Any, **options: Any) -> AnyField:
    arguments = get_args(hint)
    if NoneType in arguments:
        return _build_field(arguments[0], allow_null=True)
    if get_origin(hint) is list:
        return serializers.ListField(child=_build_field(arguments[0]), **options)
    if is_typeddict(hint) or issubclass(hint, RowPayload):
        return describe_payload(hint)(**options)
    if issubclass(hint, Choices):
        return serializers.ChoiceField(hint.choices, **options)
    if issubclass(hint, Enum):
        return serializers.ChoiceField([(item.value, item.name) for item in hint], **options)
    return SCALAR_FIELDS[hint](**options)
