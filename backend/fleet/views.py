from django.db.models import QuerySet
from django.utils import timezone

from core.errors import ConflictError
from core.roles import ALL_ROLES
from core.views import ColumnListMixin, CompanyModelViewSet
from fleet.models import Vessel
from fleet.serializers import VesselSerializer


class VesselViewSet(ColumnListMixin[Vessel], CompanyModelViewSet[Vessel]):
    queryset = Vessel.objects.none()
    resource = "vessels"
    serializer_class = VesselSerializer
    ordering = ("name", "id")
    roles_by_action = {"list": ALL_ROLES, "retrieve": ALL_ROLES}

    def get_queryset(self) -> QuerySet[Vessel]:
        vessels = super().get_queryset().filter(archived=False)
        if self.user.is_office:
            return vessels
        return vessels.filter(id__in=self.user.assignments.values("vessel_id"))

    def perform_destroy(self, instance: Vessel) -> None:
        assignment_count = instance.assignments.filter(end__gt=timezone.now()).count()
        if assignment_count:
            raise ConflictError(
                "vessel_has_assignments",
                "The vessel has current or future assignments.",
                meta={"count": assignment_count},
            )
        instance.archived = True
        instance.save()
