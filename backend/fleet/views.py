from django.db.models import QuerySet

from core.views import CompanyModelViewSet
from fleet.models import Vessel
from fleet.serializers import VesselSerializer


class VesselViewSet(CompanyModelViewSet[Vessel]):
    queryset = Vessel.objects.none()
    resource = "vessels"
    serializer_class = VesselSerializer
    ordering = ("name", "id")

    def get_queryset(self) -> QuerySet[Vessel]:
        return super().get_queryset().filter(archived=False)

    def perform_destroy(self, instance: Vessel) -> None:
        instance.archived = True
        instance.save()
