from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from core.payload_schema import describe_payload
from core.views import CompanyView
from dashboard.overview import DashboardPayload, read_dashboard


class DashboardView(CompanyView):
    @extend_schema(responses=describe_payload(DashboardPayload))
    def get(self, request: Request) -> Response:
        """Everything on the office's home screen."""
        return Response(read_dashboard(self.user.company))
