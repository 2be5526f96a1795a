from typing import Any

from rest_framework.permissions import BasePermission
from rest_framework.request import Request


class HasAllowedRole(BasePermission):
    """Admits a signed-in user whose role is in the view's `get_allowed_roles()`."""

    def has_permission(self, request: Request, view: Any) -> bool:
        return request.auth is not None and view.user.role in view.get_allowed_roles()
