from typing import Any, TypeVar

from django.db import models
from rest_framework import serializers

from core.fields import AmountField, CalendarDateField, TimestampField

ModelT = TypeVar("ModelT", bound=models.Model)

RECORD_FIELDS = ("id", "company_id", "client_id", "created_at", "updated_at")


class ClientIdSerializer(serializers.Serializer[Any]):
    client_id = serializers.CharField(max_length=100, required=False, write_only=True)


class RecordSerializer(ClientIdSerializer, serializers.ModelSerializer[ModelT]):
    """Base of a resource's serializer. List `*RECORD_FIELDS` in `Meta.fields`.

    The viewset consumes `client_id` and `updated_at`; neither reaches `create` or `update`.
    """

    serializer_field_mapping = {
        **serializers.ModelSerializer.serializer_field_mapping,
        models.DateTimeField: TimestampField,
        models.DateField: CalendarDateField,
        models.DecimalField: AmountField,
    }

    company_id = serializers.UUIDField(read_only=True)
    updated_at = TimestampField(required=False)
