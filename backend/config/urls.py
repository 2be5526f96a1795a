from django.urls import URLResolver, include, path, re_path

from core.web_app import serve_web_app

api_patterns: list[URLResolver] = [
    path("", include("core.urls")),
    path("", include("accounts.urls")),
    path("", include("notifications.urls")),
    path("", include("fleet.urls")),
    path("", include("expenses.urls")),
    path("", include("privacy.urls")),
    path("", include("planning.urls")),
    path("", include("bunker.urls")),
    path("", include("tasks.urls")),
    path("", include("tickets.urls")),
    path("", include("dashboard.urls")),
    path("", include("spreadsheets.urls")),
]

urlpatterns = [
    path("api/", include(api_patterns)),
    re_path(r"^(?!api(?:/|$)|_expo/|assets/)", serve_web_app),
]

handler400 = "core.error_handling.render_bad_request"
handler404 = "core.error_handling.render_not_found"
handler500 = "core.error_handling.render_server_error"
