from collections.abc import Callable
from typing import TYPE_CHECKING
from uuid import UUID

from rest_framework import status
from rest_framework.request import Request

from core.models import IdempotencyKey
from core.parsing import parse_body
from core.serializers import ClientIdSerializer

if TYPE_CHECKING:
    from accounts.models import User


def create_once(
    request: Request, user: "User", resource: str, create_record: Callable[[], UUID]
) -> tuple[UUID, int]:
    """Call `create_record` unless the request's `clientId` already did.

    Returns the record's id and the response's status: 201, or 200 for a repeat. A concurrent repeat
    waits on the key's unique index until the first request ends; a failed request rolls its key
    back.
    """
    client_id = parse_body(ClientIdSerializer, request).get("client_id")
    if client_id is None:
        return create_record(), status.HTTP_201_CREATED

    key, _ = IdempotencyKey.objects.get_or_create(user=user, resource=resource, client_id=client_id)
    if key.record_id:
        return key.record_id, status.HTTP_200_OK
    key.record_id = create_record()
    key.save(update_fields=["record_id"])
    return key.record_id, status.HTTP_201_CREATED
