from django.urls import path

from core.health import HealthView
from core.history_views import ChangeRecordViewSet

urlpatterns = [
    path("health", HealthView.as_view()),
    path("changes", ChangeRecordViewSet.as_view({"get": "list"})),
]
