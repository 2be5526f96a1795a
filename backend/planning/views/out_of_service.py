from core.views import CompanyModelViewSet
from planning.filters import OutOfServicePeriodFilter
from planning.models import OutOfServicePeriod
from planning.serializers.out_of_service import OutOfServicePeriodSerializer


class OutOfServicePeriodViewSet(CompanyModelViewSet[OutOfServicePeriod]):
    queryset = OutOfServicePeriod.objects.none()
    resource = "out-of-service-periods"
    serializer_class = OutOfServicePeriodSerializer
    filterset_class = OutOfServicePeriodFilter
    ordering = ("start_date", "id")
