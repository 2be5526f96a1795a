from django.urls import path
from rest_framework.routers import SimpleRouter

from tickets.views import AirportSearchView, TicketViewSet

router = SimpleRouter(trailing_slash=False)
router.register("tickets", TicketViewSet, basename="ticket")

urlpatterns = [path("airports", AirportSearchView.as_view()), *router.urls]
