from django.http import FileResponse
from django.utils import translation
from django.utils.text import slugify
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.models import User
from accounts.serializers import UserSerializer
from core.downloads import build_download
from core.live import Audience, publish_event
from core.views import CompanyViewSet
from files.storage_errors import convert_storage_errors
from privacy.erasure import anonymize_user
from privacy.export import export_person


class PersonalDataViewSet(CompanyViewSet[User]):
    queryset = User.objects.none()
    serializer_class = UserSerializer

    @extend_schema(responses={(200, "application/zip"): OpenApiTypes.BINARY})
    @action(detail=True)
    def export(self, request: Request, pk: str) -> FileResponse:
        """Download the person's records and files."""
        user = self.get_object()
        filename = f"walboord-{slugify(user.name, allow_unicode=True)}.zip"
        with convert_storage_errors():
            return build_download(filename, lambda output: export_person(user, output))

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def anonymize(self, request: Request, pk: str) -> Response:
        """Irreversibly remove what identifies a deactivated person."""
        user = self.lock_object()
        with translation.override(self.user.language):
            anonymize_user(user)
        publish_event("users", user.id, Audience.for_office(user.company_id))
        return Response(self.serialize_record(user.id))
