from rest_framework.routers import SimpleRouter

from expenses.views import ExpenseViewSet

router = SimpleRouter(trailing_slash=False)
router.register("expenses", ExpenseViewSet, basename="expense")

urlpatterns = router.urls
