from rest_framework.routers import SimpleRouter

from spreadsheets.views import ExportViewSet, ImportViewSet

router = SimpleRouter(trailing_slash=False)
router.register("imports", ImportViewSet, basename="imports")
router.register("exports", ExportViewSet, basename="exports")

urlpatterns = router.urls
