from typing import Any

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework import mixins, status
from rest_framework.decorators import action
from rest_framework.generics import RetrieveUpdateAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer

from accounts import services
from accounts.models import Company, DeviceToken, User
from accounts.serializers import (
    CompanySerializer,
    DeviceSerializer,
    ProfileSerializer,
    UserSerializer,
)
from core.errors import ConflictError
from core.live import Audience, publish_event
from core.roles import ALL_ROLES
from core.views import (
    ColumnListMixin,
    CompanyView,
    CompanyViewSet,
    CreateMixin,
    DestroyMixin,
    UpdateMixin,
)


class ProfileView(CompanyView, RetrieveUpdateAPIView[User]):
    roles = ALL_ROLES
    serializer_class = ProfileSerializer

    def get_object(self) -> User:
        if self.request.method == "PATCH":
            return User.objects.select_for_update(no_key=True).get(pk=self.user.pk)
        return self.user

    def perform_update(self, serializer: BaseSerializer[User]) -> None:
        user = serializer.save()
        audience = Audience.for_office_and_users(user.company_id, [user.id])
        publish_event("users", user.id, audience)


class OwnCompanyView(CompanyView, RetrieveUpdateAPIView[Company]):
    roles_by_action = {"get": ALL_ROLES}
    serializer_class = CompanySerializer

    def get_object(self) -> Company:
        if self.request.method == "PATCH":
            return Company.objects.select_for_update(no_key=True).get()
        return self.user.company

    def perform_update(self, serializer: BaseSerializer[Company]) -> None:
        company = serializer.save()
        publish_event("company", company.id, Audience.for_company(company.id))


class UserViewSet(ColumnListMixin[User], CreateMixin[User], UpdateMixin[User]):
    queryset = User.objects.none()
    resource = "users"
    serializer_class = UserSerializer
    ordering = ("name", "id")
    filterset_fields = ["active", "role"]

    def get_audience(self, record: User) -> Audience:
        return super().get_audience(record) | Audience.for_users([record.id])

    def perform_create(self, serializer: BaseSerializer[User]) -> None:
        services.invite_user(serializer.save())

    def perform_update(self, serializer: Any) -> None:
        if serializer.instance.anonymized_at:
            raise ConflictError("user_anonymized", "An anonymised person cannot be changed.")
        services.update_user(serializer.instance, serializer.validated_data)

    @extend_schema(request=None, responses={204: None})
    @action(detail=True, methods=["post"])
    def invite(self, request: Request, pk: str) -> Response:
        """Send the invitation again."""
        user = self.get_object()
        if not (user.active and user.email):
            raise ConflictError("user_cannot_sign_in", "The person is inactive or has no address.")
        services.invite_user(user)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(request=None, responses={204: None})
    @action(detail=True, methods=["post"], url_path="sign-out")
    def sign_out(self, request: Request, pk: str) -> Response:
        """Sign the person out on every device."""
        services.sign_out_everywhere(self.lock_object())
        return Response(status=status.HTTP_204_NO_CONTENT)


class DeviceViewSet(mixins.ListModelMixin, DestroyMixin[DeviceToken], CompanyViewSet[DeviceToken]):
    queryset = DeviceToken.objects.none()
    resource = "devices"
    serializer_class = DeviceSerializer
    roles = ALL_ROLES

    def get_queryset(self) -> QuerySet[DeviceToken]:
        return super().get_queryset().filter(user=self.user)

    def get_audience(self, record: DeviceToken) -> Audience:
        return Audience.for_users([record.user_id])

    def perform_destroy(self, instance: DeviceToken) -> None:
        services.sign_out_device(instance)
