from django.urls import path
from rest_framework.routers import SimpleRouter

from accounts import sign_in_views, views

router = SimpleRouter(trailing_slash=False)
router.register("users", views.UserViewSet)
router.register("devices", views.DeviceViewSet)

urlpatterns = [
    path("auth/request-code", sign_in_views.RequestCodeView.as_view()),
    path("auth/verify", sign_in_views.VerifyCodeView.as_view()),
    path("auth/sign-out", sign_in_views.SignOutView.as_view()),
    path("me", views.ProfileView.as_view()),
    path("company", views.OwnCompanyView.as_view()),
    *router.urls,
]
