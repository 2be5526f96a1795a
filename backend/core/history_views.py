from typing import Any

import django_filters
from django.db.models import QuerySet
from rest_framework import mixins, serializers

from core.models import ChangeRecord
from core.views import CompanyViewSet


class FieldChangeSerializer(serializers.Serializer[Any]):
    field = serializers.CharField()
    before = serializers.CharField(allow_null=True)
    after = serializers.CharField(allow_null=True)


class ChangeRecordSerializer(serializers.ModelSerializer[ChangeRecord]):
    actor_id = serializers.UUIDField()
    actor_name = serializers.CharField(source="actor.name")
    changes = FieldChangeSerializer(many=True)

    class Meta:
        model = ChangeRecord
        fields = [
            "id",
            "resource",
            "record_id",
            "actor_id",
            "actor_name",
            "action",
            "changes",
            "created_at",
        ]


class ChangeRecordFilter(django_filters.FilterSet):  # type: ignore[misc]
    record_id = django_filters.UUIDFilter(required=True)


class ChangeRecordViewSet(mixins.ListModelMixin, CompanyViewSet[ChangeRecord]):
    queryset = ChangeRecord.objects.none()
    serializer_class = ChangeRecordSerializer
    filterset_class = ChangeRecordFilter

    def get_queryset(self) -> QuerySet[ChangeRecord]:
        return super().get_queryset().select_related("actor")
