from django.urls import path
from rest_framework.routers import SimpleRouter

from bunker.views import BunkerReadingViewSet, BunkerStatusView, BunkerSummaryView

router = SimpleRouter(trailing_slash=False)
router.register("bunker-readings", BunkerReadingViewSet, basename="bunker-reading")

urlpatterns = [
    *router.urls,
    path("bunker-status", BunkerStatusView.as_view(), name="bunker-status"),
    path("vessels/<uuid:pk>/bunker-summary", BunkerSummaryView.as_view(), name="bunker-summary"),
]
