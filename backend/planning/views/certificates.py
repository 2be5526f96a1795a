from django.db.models import QuerySet
from django.http import HttpResponse
from rest_framework.decorators import action
from rest_framework.request import Request

from core.roles import ALL_ROLES
from core.views import CompanyModelViewSet
from files.views import StoredFileMixin, file_response_schema, serve_file
from planning.filters import CertificateFilter
from planning.models import Certificate
from planning.reads.rows import select_related_fields
from planning.serializers.certificates import CertificateSerializer


class CertificateViewSet(StoredFileMixin, CompanyModelViewSet[Certificate]):
    queryset = Certificate.objects.none()
    resource = "certificates"
    serializer_class = CertificateSerializer
    filterset_class = CertificateFilter
    ordering = ("expires_on", "id")
    roles_by_action = dict.fromkeys(["list", "retrieve", "get_scan"], ALL_ROLES)

    def get_queryset(self) -> QuerySet[Certificate]:
        certificates = select_related_fields(
            super().get_queryset(), "user__name", "scan__content_type"
        )
        return certificates if self.user.is_office else certificates.filter(user=self.user)

    @file_response_schema
    @action(detail=True, url_path="scan")
    def get_scan(self, request: Request, pk: str) -> HttpResponse:
        return serve_file(request, self.get_object().scan)
