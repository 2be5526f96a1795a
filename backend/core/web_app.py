from django.conf import settings
from django.http import Http404, HttpRequest, HttpResponse
from django.views.decorators.cache import cache_control
from django.views.decorators.http import require_safe


@require_safe
@cache_control(no_cache=True)
def serve_web_app(request: HttpRequest) -> HttpResponse:
    """Answer every screen's URL with the web export's entry page, which routes in the browser."""
    try:
        return HttpResponse((settings.WEB_ROOT / "index.html").read_bytes())
    except FileNotFoundError as error:
        raise Http404("WEB_ROOT contains no index.html.") from error
