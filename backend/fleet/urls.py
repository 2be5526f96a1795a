from rest_framework.routers import SimpleRouter

from fleet.views import VesselViewSet

router = SimpleRouter(trailing_slash=False)
router.register("vessels", VesselViewSet)

urlpatterns = router.urls
