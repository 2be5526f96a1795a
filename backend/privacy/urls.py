from rest_framework.routers import SimpleRouter

from privacy.views import PersonalDataViewSet

router = SimpleRouter(trailing_slash=False)
router.register("users", PersonalDataViewSet, basename="personal-data")

urlpatterns = router.urls
