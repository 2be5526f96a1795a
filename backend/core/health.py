from typing import Any

from django.conf import settings
from django.db import DatabaseError, connection
from drf_spectacular.utils import extend_schema
from redis import Redis, RedisError
from rest_framework import serializers, status
from rest_framework.request import Request
from rest_framework.response import Response

from core.views import PublicView

REDIS_TIMEOUT_SECONDS = 1


class HealthSerializer(serializers.Serializer[Any]):
    database = serializers.BooleanField()
    redis = serializers.BooleanField()


class HealthView(PublicView):
    @extend_schema(responses={200: HealthSerializer, 503: HealthSerializer})
    def get(self, request: Request) -> Response:
        results = {"database": _is_database_reachable(), "redis": _is_redis_reachable()}
        is_healthy = all(results.values())
        return Response(
            results, status.HTTP_200_OK if is_healthy else status.HTTP_503_SERVICE_UNAVAILABLE
        )


def _is_database_reachable() -> bool:
    try:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
    except DatabaseError:
        return False
    return True


def _is_redis_reachable() -> bool:
    try:
        with Redis.from_url(
            settings.REDIS_URL,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
        ) as client:
            return bool(client.ping())
    except RedisError:
        return False
